import {ARENA_LAYOUTS, type ArenaSize} from 'domain/arena/arenaLayout';
import {EMPTY_DRAWING, type Drawing} from 'domain/drawing/drawing';
import {drawSegment} from 'domain/drawing/drawSegment';
import {isDrawnPart} from 'domain/drawing/drawnParts';
import {recordUndoneSteps} from 'domain/drawing/undoneSteps';
import {
  getDistance,
  roundPoint,
  type Point,
} from 'domain/geometry/point.worklet';
import {appendSegment} from 'domain/split/appendSegment';
import type {DrawnPart, SegmentStart} from 'domain/split/types';
import {listParts} from 'domain/steps/parts';
import type {Step, StepContext, StepPart} from 'domain/steps/types';

import {convertLineStyle, convertSplitStep} from './convertSplitStep';
import {
  getSegmentLine,
  isShort,
  listSegments,
  type Format1Segment,
} from './listSegments';
import {locateProposals, type Proposal} from './proposalKeys';
import {restoreChangedSteps} from './restoreChangedSteps';
import type {Format1Stroke, SplitRecord, SplitStep} from './schemas';

/** Returns how many of the first `drawnCount` proposals belong to no step that also has a later one. */
function countKeptProposals(steps: SplitStep[], drawnCount: number): number {
  return steps.reduceRight(
    (keptCount, step) =>
      step.lastProposalIndex >= keptCount
        ? Math.min(keptCount, step.firstProposalIndex)
        : keptCount,
    drawnCount,
  );
}

/** Records the pauses and lifts, which Undo needs, in the lines of the `step` that came from `proposals`. */
function markSegmentStarts(step: Step, proposals: Proposal[]): Step {
  const listStarts = (drawnPoints: Point[]): SegmentStart[] =>
    proposals.flatMap(({points, startsSegment, startsStroke}) => {
      const start = roundPoint(points[0]);
      const pointIndex = drawnPoints
        .slice(0, -1)
        .findIndex(point => getDistance(point, start) === 0);
      return startsSegment && pointIndex >= 0 ? {pointIndex, startsStroke} : [];
    });
  return {
    ...step,
    parts: step.parts.map(part => ({
      ...part,
      segmentStarts: part.drawnPoints && listStarts(part.drawnPoints),
    })),
  };
}

/** If the first of `segments` is short, it extends the last of `steps`, as it would on the Sketchboard. */
function extendLastStep(
  steps: Step[],
  segments: Format1Segment[],
  context: StepContext,
): {extendedSteps: Step[]; otherSegments: Format1Segment[]} {
  const [segment, ...otherSegments] = segments;
  if (!segment || !isShort(segment)) {
    return {extendedSteps: steps, otherSegments: segments};
  }
  const {drawing} = drawSegment(
    {...EMPTY_DRAWING, steps, lineStyle: convertLineStyle(segment)},
    {...segment, points: getSegmentLine(segment)},
    context,
  );
  return {extendedSteps: drawing.steps, otherSegments};
}

/** Unlike `drawSegment`, it applies no limit. Each segment starts a part, as it did in format 1. */
function recognizeSegments(
  segments: Format1Segment[],
  previousSteps: Step[],
  arenaSize: ArenaSize,
): StepPart[] {
  let lastParts: DrawnPart[] = listParts(previousSteps)
    .filter(isDrawnPart)
    .slice(-1);
  return segments.flatMap(segment => {
    const points = getSegmentLine(segment);
    const parts = appendSegment(
      lastParts,
      {...segment, points},
      arenaSize,
      true,
    );
    const newParts = parts.slice(lastParts.length);
    const lineStyle = convertLineStyle(segment);
    lastParts = parts.slice(-1);
    return newParts.map(part => ({...part, kind: 'travel', lineStyle}));
  });
}

/**
 * Converts an unfinished drawing of format 1. The steps of `split` stay as stored as far as the
 * strokes are unchanged, and the strokes after that are recognised.
 */
export function convertDrawing(
  strokes: Format1Stroke[],
  split: SplitRecord,
  context: StepContext,
): Drawing {
  const {arenaSize} = context;
  const segments = listSegments(strokes, ARENA_LAYOUTS[arenaSize]);
  const {proposals, newSegments} = locateProposals(
    segments,
    split.proposalKeys,
  );
  const keptCount = countKeptProposals(split.steps, proposals.length);
  const keptSteps = split.steps
    .filter(step => step.lastProposalIndex < keptCount)
    .map((step, index) =>
      markSegmentStarts(
        convertSplitStep(step, split.steps[index - 1], arenaSize),
        proposals.slice(step.firstProposalIndex, step.lastProposalIndex + 1),
      ),
    );
  const {extendedSteps, otherSegments} = extendLastStep(
    keptSteps,
    [...proposals.slice(keptCount), ...newSegments],
    context,
  );
  const restored = restoreChangedSteps(
    recognizeSegments(otherSegments, extendedSteps, arenaSize),
    {...split, steps: split.steps.slice(keptSteps.length)},
    arenaSize,
  );
  const steps = [...extendedSteps, ...restored.steps];
  const undoneSteps = recordUndoneSteps(
    {...EMPTY_DRAWING, steps: [...steps, ...restored.undoneSteps]},
    steps.length,
    context,
  );
  return {...EMPTY_DRAWING, steps, undoneSteps};
}
