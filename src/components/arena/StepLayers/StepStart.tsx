import type {ReactElement} from 'react';

import {PositionDot} from 'components/arena/Arena/PositionDot';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {translate} from 'i18n';

export function StepStart({step}: {step: ResolvedStep}): ReactElement {
  const [{points, markers, gait}] = step.parts;
  return (
    <PositionDot
      point={points[0]}
      label={translate('sketchboard.stepStart', {letter: markers[0]})}
      isAtHalt={gait === 'halt'}
    />
  );
}
