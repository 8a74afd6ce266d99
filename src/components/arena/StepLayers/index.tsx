import type {ReactElement} from 'react';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import type {ResolvedStep} from 'domain/steps/resolveSteps';

import {StepCarriage, type DriveProps} from './StepCarriage';
import {StepStart} from './StepStart';

interface Props extends DriveProps {
  steps: ResolvedStep[];
  stepIndex: number;
}

/** Arena layers for one step: the earlier steps faded, the step highlighted, its start, and the carriage. */
export function StepLayers({
  steps,
  stepIndex,
  ...driveProps
}: Props): ReactElement {
  const step = steps[stepIndex];
  return (
    <>
      <LineLayer steps={steps.slice(0, stepIndex)} variant="history" />
      <LineLayer steps={[step]} variant="current" />
      <StepStart step={step} />
      <StepCarriage {...driveProps} parts={step.parts} />
    </>
  );
}
