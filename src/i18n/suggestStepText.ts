import {describeMovement} from 'domain/steps/describeMovement';
import type {StepContext, StepRoute} from 'domain/steps/types';

import {formatMarkers} from './format';
import {translate} from './index';

/** Returns the words that a test sheet would use for `step`, or '' when it has no markers. */
export function suggestStepText(step: StepRoute, context: StepContext): string {
  const {markers} = step;
  if (markers.length === 0) {
    return '';
  }
  const {kind, ...parameters} = describeMovement(step, context);
  const last = markers[markers.length - 1];
  const movement = translate(`movement.${kind}`, {
    ...parameters,
    first: markers[0],
    middle: formatMarkers(markers.slice(1, -1)),
    last,
  });
  return step.gait === 'halt' && kind !== 'halt'
    ? translate('movement.thenHalt', {movement, last})
    : movement;
}
