import type {ReactElement} from 'react';

import {Arena} from 'components/arena/Arena';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import type {DressageTest} from 'domain/dressageTest/types';
import {getStepLine} from 'domain/steps/stepPath';

interface Props {
  test: DressageTest;
  selectedStepId: string | undefined;
}

/** The whole test beside a tablet's list. It fades behind the selected step. */
export function TestArena({test, selectedStepId}: Props): ReactElement {
  const selectedSteps = test.steps.filter(({id}) => id === selectedStepId);
  return (
    <Arena arenaSize={test.arenaSize}>
      <LineLayer
        lines={test.steps.map(getStepLine)}
        variant={selectedSteps.length > 0 ? 'background' : 'diagram'}
      />
      <LineLayer lines={selectedSteps.map(getStepLine)} variant="current" />
    </Arena>
  );
}
