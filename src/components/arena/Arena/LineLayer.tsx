import {memo, type ReactElement} from 'react';
import {G} from 'react-native-svg';
import {shallowEqual} from 'react-redux';

import {mergeLines} from 'domain/path/mergeLines';
import {listParts} from 'domain/steps/parts';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {lineWidths, opacities} from 'theme';

import {ArenaSvg} from './ArenaSvg';
import {Arrowheads} from './Arrowheads';
import {MergedPaths} from './MergedPaths';
import {StopMarks} from './StopMarks';

/** `stepOpacities` run from the last step backwards; the final one applies to every older step. */
const VARIANTS = {
  diagram: {stepOpacities: [1], width: lineWidths.thin, hasArrowheads: false},
  drawing: {
    stepOpacities: opacities.drawnLines,
    width: lineWidths.regular,
    hasArrowheads: true,
  },
  history: {
    stepOpacities: [0.45, 0.35, 0.27, 0.18],
    width: lineWidths.regular,
    hasArrowheads: false,
  },
  background: {
    stepOpacities: [0.28],
    width: lineWidths.regular,
    hasArrowheads: false,
  },
  upcoming: {
    stepOpacities: [0.45, 0],
    width: lineWidths.bold,
    hasArrowheads: true,
  },
  driven: {stepOpacities: [1, 0], width: lineWidths.bold, hasArrowheads: false},
  current: {stepOpacities: [1, 0], width: lineWidths.bold, hasArrowheads: true},
};

export type StepLines = Pick<ResolvedStep, 'parts'>;

interface Props {
  /** In driving order. */
  steps: StepLines[];
  variant: keyof typeof VARIANTS;
}

function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.variant === next.variant &&
    shallowEqual(previous.steps, next.steps)
  );
}

/** The lines, halts and rein backs of `steps`. It re-renders only when one of them changes. */
export const LineLayer = memo(
  ({steps, variant}: Props): ReactElement | null => {
    if (steps.length === 0) {
      return null;
    }
    const {stepOpacities, width, hasArrowheads} = VARIANTS[variant];
    const olderCount = Math.max(0, steps.length - (stepOpacities.length - 1));
    const olderParts = listParts(steps.slice(0, olderCount));
    const recentSteps = steps.slice(olderCount);

    return (
      <ArenaSvg testID={`lines-${variant}`}>
        {olderCount > 0 && (
          // A group's opacity does not add up where its lines overlap.
          <G opacity={stepOpacities[stepOpacities.length - 1]}>
            <MergedPaths lines={mergeLines(olderParts)} width={width} />
            <StopMarks parts={olderParts} />
          </G>
        )}
        {recentSteps.map(({parts}, index) => {
          const opacity = stepOpacities[recentSteps.length - 1 - index];
          return (
            // Unlike `opacity`, these two need no offscreen bitmap.
            <G
              key={olderCount + index}
              strokeOpacity={opacity}
              fillOpacity={opacity}>
              <MergedPaths lines={mergeLines(parts)} width={width} />
              {hasArrowheads && <Arrowheads parts={parts} lineWidth={width} />}
              <StopMarks parts={parts} />
            </G>
          );
        })}
      </ArenaSvg>
    );
  },
  arePropsEqual,
);
