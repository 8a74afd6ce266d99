import {memo, type ReactElement} from 'react';
import {G} from 'react-native-svg';

import {mergeLines} from 'domain/path/mergeLines';
import type {Line} from 'domain/path/types';
import {lineWidths} from 'theme';

import {ArenaSvg} from './ArenaSvg';
import {Arrowhead} from './Arrowhead';
import {MergedPaths} from './MergedPaths';
import {useViewport} from './viewportContext';

const ARROWHEAD_OVERHANG = 4.5;

/** `opacities` run from the last line backwards; the final one applies to every older line. */
const VARIANTS = {
  diagram: {opacities: [1], width: lineWidths.thin, hasArrowheads: false},
  drawing: {
    opacities: [1, 1, 0.85, 0.7, 0.55, 0.4, 0.25],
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

interface Props {
  /** In driving order. */
  lines: Line[];
  variant: keyof typeof VARIANTS;
}

function isSameLine(first: Line, second: Line): boolean {
  return (
    first.points === second.points &&
    first.color === second.color &&
    first.dash === second.dash
  );
}

function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.variant === next.variant &&
    previous.lines.length === next.lines.length &&
    previous.lines.every((line, index) => isSameLine(line, next.lines[index]))
  );
}

/** Re-renders only when a line's style or its `points` array changes. */
export const LineLayer = memo(
  ({lines, variant}: Props): ReactElement | null => {
    const {pointsPerMeter} = useViewport();
    const {opacities, width, hasArrowheads} = VARIANTS[variant];
    const drawnLines = lines.filter(line => line.points.length > 1);
    if (drawnLines.length === 0) {
      return null;
    }
    const olderCount = Math.max(0, drawnLines.length - (opacities.length - 1));
    const recentLines = drawnLines.slice(olderCount);

    return (
      <ArenaSvg testID={`lines-${variant}`}>
        {olderCount > 0 && (
          // A group's opacity does not add up where its lines overlap.
          <G opacity={opacities[opacities.length - 1]}>
            <MergedPaths
              lines={mergeLines(drawnLines.slice(0, olderCount))}
              width={width}
            />
          </G>
        )}
        {recentLines.map((line, index) => {
          const opacity = opacities[recentLines.length - 1 - index];
          return (
            // Unlike `opacity`, these two need no offscreen bitmap.
            <G
              key={olderCount + index}
              strokeOpacity={opacity}
              fillOpacity={opacity}>
              <MergedPaths lines={mergeLines([line])} width={width} />
              {hasArrowheads && (
                <Arrowhead
                  points={line.points}
                  color={line.color}
                  radiusM={(width + ARROWHEAD_OVERHANG) / pointsPerMeter}
                />
              )}
            </G>
          );
        })}
      </ArenaSvg>
    );
  },
  arePropsEqual,
);
