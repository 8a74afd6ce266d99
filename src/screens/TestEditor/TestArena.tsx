import type {ReactElement} from 'react';

import {Arena} from 'components/arena/Arena';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {ResolvedStep} from 'domain/steps/resolveSteps';

interface Props {
  arenaSize: ArenaSize;
  steps: ResolvedStep[];
  selectedStepId: string | undefined;
}

/** The whole test beside a tablet's list. It fades behind the selected step. */
export function TestArena({
  arenaSize,
  steps,
  selectedStepId,
}: Props): ReactElement {
  const selectedSteps = steps.filter(({id}) => id === selectedStepId);
  return (
    <Arena arenaSize={arenaSize}>
      <LineLayer
        steps={steps}
        variant={selectedSteps.length > 0 ? 'background' : 'diagram'}
      />
      <LineLayer steps={selectedSteps} variant="current" />
    </Arena>
  );
}
