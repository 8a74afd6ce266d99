import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {StopSymbol} from 'components/steps/GaitSymbol';
import {
  isCurvedFigure,
  type CurvedFigure,
} from 'domain/figures/figureParameters';
import type {StepPart} from 'domain/steps/types';
import {colors, lineWidths, sizes} from 'theme';

const CURVE_PATHS: Record<CurvedFigure['kind'], string> = {
  circle: 'M12 4a8 8 0 0 0 0 16a8 8 0 0 0 0-16',
  halfCircle: 'M3 16a9 9 0 0 1 18 0',
  serpentine: 'M17 3H9a3 3 0 0 0 0 6h6a3 3 0 0 1 0 6H9a3 3 0 0 0 0 6h8',
  deviation: 'M8 3c0 5 8 5 8 9s-8 4-8 9',
};

/** The shape of a stop or a curved figure. Renders nothing for any other part. */
export function PartSymbol({part}: {part: StepPart}): ReactElement | null {
  if (part.kind !== 'travel') {
    return <StopSymbol kind={part.kind} color="highlight" />;
  }
  return isCurvedFigure(part.figure) ? (
    <Svg width={sizes.smallIcon} height={sizes.smallIcon} viewBox="0 0 24 24">
      <Path
        d={CURVE_PATHS[part.figure.kind]}
        fill="none"
        stroke={colors.highlight}
        strokeWidth={lineWidths.thin}
        strokeLinecap="round"
      />
    </Svg>
  ) : null;
}
