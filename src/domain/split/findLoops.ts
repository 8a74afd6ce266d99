import {CENTER_LINE_X, type ArenaLayout} from '../arena/arenaLayout';
import {getDistanceToTrack} from '../figures/track';
import {getDistance, type Point} from '../geometry/point.worklet';
import {MAX_LINE_OFFSET_M} from './anchors';
import type {SampledLine} from './sampleLine';

/** The lengths of roughly drawn circles of 10 and 40 m. */
const MIN_LOOP_LENGTH_M = 25;
const MAX_LOOP_LENGTH_M = 135;

/** Separates a line that returns to an earlier point from one that passes beside it. */
const MAX_GAP_M = 3;

/** A loop overlaps its own line for several metres, so not every sample needs a test. */
const SAMPLE_STRIDE = 2;

interface Loop {
  startIndex: number;
  endIndex: number;
}

/** Returns the index at which the line first returns to the sample at `startIndex`. */
function findReturnIndex(
  {samples, spacingM}: SampledLine,
  startIndex: number,
): number | undefined {
  const start = samples[startIndex];
  const lastIndex = Math.min(
    samples.length - 1,
    startIndex + MAX_LOOP_LENGTH_M / spacingM,
  );
  let returnIndex: number | undefined;
  let minGapM = MAX_GAP_M;
  for (
    let index = startIndex + Math.ceil(MIN_LOOP_LENGTH_M / spacingM);
    index <= lastIndex;
    index++
  ) {
    const gapM = getDistance(start, samples[index]);
    if (gapM <= minGapM) {
      returnIndex = index;
      minGapM = gapM;
    } else if (returnIndex !== undefined) {
      break;
    } else {
      // The skipped samples cannot be within the gap.
      index += Math.floor((gapM - MAX_GAP_M) / spacingM);
    }
  }
  return returnIndex;
}

function getCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, {x}) => sum + x, 0) / points.length,
    y: points.reduce((sum, {y}) => sum + y, 0) / points.length,
  };
}

/** Returns the loop of `run` that starts level with its centre, where a circle touches a line. */
function findTangentLoop({samples}: SampledLine, run: Loop[]): Loop {
  const {startIndex, endIndex} = run[Math.floor(run.length / 2)];
  const center = getCentroid(samples.slice(startIndex, endIndex));
  const offsetsM = run
    .map(loop => samples[loop.startIndex])
    .map(({x, y}) => Math.min(Math.abs(x - center.x), Math.abs(y - center.y)));
  return run[offsetsM.indexOf(Math.min(...offsetsM))];
}

/**
 * Returns where `line` leaves the track or the centre line and returns to the same point, as a
 * circle does.
 */
export function findLoops(line: SampledLine, layout: ArenaLayout): Loop[] {
  const runs: Loop[][] = [];
  let run: Loop[] | undefined;
  const startCount = line.samples.length - MIN_LOOP_LENGTH_M / line.spacingM;
  for (
    let startIndex = 0;
    startIndex < startCount;
    startIndex += SAMPLE_STRIDE
  ) {
    const sample = line.samples[startIndex];
    const offsetM = Math.min(
      getDistanceToTrack(sample, layout),
      Math.abs(sample.x - CENTER_LINE_X),
    );
    const endIndex =
      offsetM <= MAX_LINE_OFFSET_M
        ? findReturnIndex(line, startIndex)
        : undefined;
    if (endIndex === undefined) {
      run = undefined;
    } else if (run) {
      run.push({startIndex, endIndex});
    } else {
      run = [{startIndex, endIndex}];
      runs.push(run);
    }
  }
  return runs.map(loops => findTangentLoop(line, loops));
}
