import {weakMapMemoize} from 'reselect';

import {listParts} from '../steps/parts';
import type {ResolvedStep} from '../steps/resolveSteps';
import {buildTimeline, hasPath} from './buildTimeline';
import type {TestTimeline} from './types';

/** Returns undefined when `steps` have no path. The same steps give the same object, since a new one stops playback. */
export const getTestTimeline = weakMapMemoize(
  (...steps: ResolvedStep[]): TestTimeline | undefined => {
    const parts = listParts(steps);
    if (!hasPath(parts)) {
      return undefined;
    }
    const timeline = buildTimeline(parts);
    const startsStep = steps.flatMap(step =>
      step.parts.map((_, index) => index === 0),
    );
    return {
      ...timeline,
      stepStartsS: timeline.pathStartsS.filter((_, index) => startsStep[index]),
    };
  },
);
