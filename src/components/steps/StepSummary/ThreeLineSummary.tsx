import type {ReactElement} from 'react';

import type {ResolvedStep} from 'domain/steps/resolveSteps';

import {StepSummary} from './index';

const MAX_MARKERS_BESIDE_GAIT = 4;

interface Props {
  step: ResolvedStep;
  number: number;
}

/** A `StepSummary` of at most three lines. A long gait summary replaces the second line of the text. */
export function ThreeLineSummary({step, number}: Props): ReactElement {
  const hasGaitLine =
    step.gaitSpans.length > 1 || step.markers.length > MAX_MARKERS_BESIDE_GAIT;
  return (
    <StepSummary
      step={step}
      number={number}
      maxMarkerLines={1}
      maxTextLines={hasGaitLine ? 1 : 2}
      hasGaitLine={hasGaitLine}
    />
  );
}
