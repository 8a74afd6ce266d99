import {getPoseAtMarker} from '../steps/stepContext';
import type {StepContext, StepRoute} from '../steps/types';
import {buildTimeline} from './buildTimeline';
import type {Timeline} from './types';

/** Returns the motion along one step. A step without a path stands at its marker. */
export function buildStepTimeline(
  {markers, gait, path}: StepRoute,
  context: StepContext,
): Timeline | undefined {
  const {point, heading} = getPoseAtMarker(markers[0], context);
  return buildTimeline([{points: path?.points ?? [point], gait}], heading);
}
