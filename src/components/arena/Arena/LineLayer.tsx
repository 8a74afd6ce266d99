import {memo, type ReactElement} from 'react';
import {G} from 'react-native-svg';
import {shallowEqual} from 'react-redux';

import {mergeLines} from 'domain/path/mergeLines';
import {listParts} from 'domain/steps/parts';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {lineWidths} from 'theme';

import {ArenaSvg} from './ArenaSvg';
import {Arrowheads} from './Arrowheads';
import {MergedPaths} from './MergedPaths';
import {StopMarks} from './StopMarks';

/** `opacities` run from the last step backwards; the final one applies to every older step. */
const VARIANTS = {
  diagram: {opacities: [1], width: lineWidths.thin, hasArrowheads: false},
  drawing: {
    opacities: [1, 0.7, 0.55, 0.4, 0.25],
    width: lineWidths.regular,
    hasArrowheads: true,
  },
  history: {
    opacities: [0.45, 0.35, 0.27, 0.18],
    width: lineWidths.regular,
    hasArrowheads: false,
  },
  background: {
    opacities: [0.28],
    width: lineWidths.regular,
    hasArrowheads: false,
  },
  upcoming: {opacities: [0.45, 0], width: lineWidths.bold, hasArrowheads: true},
  current: {opacities: [1, 0], width: lineWidths.bold, hasArrowheads: true},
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
    const {opacities, width, hasArrowheads} = VARIANTS[variant];
    const olderCount = Math.max(0, steps.length - (opacities.length - 1));
    const olderParts = listParts(steps.slice(0, olderCount));
    const recentSteps = steps.slice(olderCount);

    return (
      <ArenaSvg testID={`lines-${variant}`}>
        {olderCount > 0 && (
          // A group's opacity does not add up where its lines overlap.
          <G opacity={opacities[opacities.length - 1]}>
            <MergedPaths lines={mergeLines(olderParts)} width={width} />
            <StopMarks parts={olderParts} />
          </G>
        )}
        {recentSteps.map(({parts}, index) => {
          const opacity = opacities[recentSteps.length - 1 - index];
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
