import simplify from 'simplify-js';

import type {Point} from '../geometry/point.worklet';
import {memoizeByReference} from '../memoizeByReference';
import {mergeLines, type MergedLine} from '../path/mergeLines';
import {getStepLine} from '../steps/stepPath';
import type {DressageTest, Step, TestMetadata} from './types';

/** Under half a screen point in the list's thumbnail. */
const THUMBNAIL_TOLERANCE_M = 0.4;

/** What the list shows of a test, stored apart so that the list loads no steps. */
export interface TestSummary extends TestMetadata {
  stepCount: number;
  thumbnail: MergedLine[];
  /** The last time that the test was edited, drawn in or studied. */
  lastUsedAt: string;
}

const simplifyForThumbnail = memoizeByReference((points: Point[]) =>
  simplify(points, THUMBNAIL_TOLERANCE_M),
);

const buildThumbnail = memoizeByReference((steps: Step[]) =>
  mergeLines(
    steps
      .map(getStepLine)
      .map(line => ({...line, points: simplifyForThumbnail(line.points)})),
  ),
);

export function buildSummary(
  {steps, ...metadata}: DressageTest,
  lastUsedAt: string,
): TestSummary {
  return {
    ...metadata,
    stepCount: steps.length,
    thumbnail: buildThumbnail(steps),
    lastUsedAt,
  };
}
