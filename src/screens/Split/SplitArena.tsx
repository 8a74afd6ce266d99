import type {ReactElement, ReactNode} from 'react';

import {Arena} from 'components/arena/Arena';
import {LineLayer, type StepLines} from 'components/arena/Arena/LineLayer';

import type {SplitViewModel} from './useSplitViewModel';

interface Props {
  viewModel: SplitViewModel;
  hidesLetters?: boolean;
  children?: ReactNode;
}

function getSelectedLines(viewModel: SplitViewModel): StepLines {
  const {steps, previewSteps, stepIndex, section, snapsToFigures} = viewModel;
  const step = previewSteps[stepIndex];
  if (!section) {
    return step;
  }
  return {
    parts: snapsToFigures
      ? [step.parts[steps[stepIndex].sections.indexOf(section)]]
      : step.parts.slice(section.startIndex, section.endIndex),
  };
}

/** The whole drawing faded, under the selected step or section. */
export function SplitArena({
  viewModel,
  hidesLetters,
  children,
}: Props): ReactElement {
  const {previewSteps, stepIndex, section, stepContext} = viewModel;
  return (
    <Arena arenaSize={stepContext.arenaSize} hidesLetters={hidesLetters}>
      <LineLayer steps={previewSteps} variant="background" />
      {section && (
        <LineLayer steps={[previewSteps[stepIndex]]} variant="upcoming" />
      )}
      <LineLayer steps={[getSelectedLines(viewModel)]} variant="current" />
      {children}
    </Arena>
  );
}
