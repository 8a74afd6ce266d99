import {weakMapMemoize} from 'reselect';

import {formatPathData} from './pathData.worklet';
import type {Line, LineStyle} from './types';

/** Every line of one style as one SVG path. */
export interface MergedLine extends LineStyle {
  pathData: string;
}

const getPathData = weakMapMemoize(formatPathData);

/** Merges `lines` by style, so that the number of SVG elements does not grow with a test's length. */
export function mergeLines(lines: Line[]): MergedLine[] {
  const linesByStyle = new Map<string, MergedLine>();
  for (const {points, color, dash} of lines) {
    if (points.length > 1) {
      const earlierData = linesByStyle.get(color + dash)?.pathData ?? '';
      linesByStyle.set(color + dash, {
        color,
        dash,
        pathData: earlierData + getPathData(points),
      });
    }
  }
  return [...linesByStyle.values()];
}
