import {weakMapMemoize} from 'reselect';
import simplify from 'simplify-js';

import type {ArenaSize} from '../arena/arenaLayout';
import type {Point} from '../geometry/point.worklet';
import {mergeLines, type MergedLine} from '../path/mergeLines';
import {listParts} from '../steps/parts';
import {resolveParts} from '../steps/resolveParts';
import type {Step} from '../steps/types';
import type {DressageTest, TestMetadata} from './types';

/** Under half a screen point in the list's thumbnail. */
const THUMBNAIL_TOLERANCE_M = 0.4;

/** What the list shows of a test, stored apart so that the list loads no steps. */
export interface TestSummary extends TestMetadata {
  stepCount: number;
  /** The steps of the unfinished drawing. */
  drawnStepCount: number;
  /** The lines of the steps and of the unfinished drawing. */
  thumbnail: MergedLine[];
  /** The last time that the test was edited, drawn in or studied. */
  lastUsedAt: string;
}

const simplifyForThumbnail = weakMapMemoize((points: Point[]) =>
  simplify(points, THUMBNAIL_TOLERANCE_M),
);

const buildThumbnail = weakMapMemoize(
  (steps: Step[], drawnSteps: Step[], arenaSize: ArenaSize) =>
    mergeLines(
      resolveParts(listParts([...steps, ...drawnSteps]), arenaSize).map(
        part => ({
          ...part,
          points: simplifyForThumbnail(part.points),
        }),
      ),
    ),
);

export function buildSummary(
  {steps, ...metadata}: DressageTest,
  drawnSteps: Step[],
  lastUsedAt: string,
): TestSummary {
  return {
    ...metadata,
    stepCount: steps.length,
    drawnStepCount: drawnSteps.length,
    thumbnail: buildThumbnail(steps, drawnSteps, metadata.arenaSize),
    lastUsedAt,
  };
}
