import type {ReactElement} from 'react';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import type {Step} from 'domain/dressageTest/types';
import {getStepLine} from 'domain/steps/stepPath';

/** The last path among `previousSteps`, faded. After a halt it shows how the carriage arrived. */
export function PreviousLine({
  previousSteps,
}: {
  previousSteps: Step[];
}): ReactElement {
  const lines = previousSteps
    .filter(({path}) => path)
    .slice(-1)
    .map(getStepLine);
  return <LineLayer lines={lines} variant="background" />;
}
