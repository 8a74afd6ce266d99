import type {PathProps} from 'react-native-svg';

import type {Dash, LineStyle} from 'domain/path/types';

/** In line widths. Round caps add one width to each dash. */
const DASH_PATTERNS: Record<Dash, number[] | undefined> = {
  solid: undefined,
  dashed: [2.2, 2.6],
  dotted: [0.05, 2],
};

/** The element's `key` must include `dash`: on iOS a dashed line that changes to solid stays dashed. */
export function getStrokeProps(
  {color, dash}: LineStyle,
  width: number,
): PathProps {
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeDasharray: DASH_PATTERNS[dash]?.map(length => length * width),
  };
}
