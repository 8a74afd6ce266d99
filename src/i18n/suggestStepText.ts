import {listMovements} from 'domain/steps/listMovements';
import type {StepContext, StepRoute} from 'domain/steps/types';

import {formatMarkers} from './format';
import {translate} from './index';

/** Returns the words that a test sheet would use for `step`, or '' when it has no markers. */
export function suggestStepText(step: StepRoute, context: StepContext): string {
  const {markers} = step;
  if (markers.length === 0) {
    return '';
  }
  const movements = listMovements(step, context);
  const movement = movements
    .map(({kind, markers: letters, ...parameters}) =>
      translate(`movement.${kind}`, {
        ...parameters,
        first: letters[0],
        middle: formatMarkers(letters.slice(1, -1)),
        last: letters[letters.length - 1],
      }),
    )
    .join('. ');
  const last = markers[markers.length - 1];
  return step.gait === 'halt' && movements[0].kind !== 'halt'
    ? translate('movement.thenHalt', {movement, last})
    : movement;
}
