import type {Point} from '../geometry/point.worklet';
import {dividePolyline} from '../geometry/polyline';
import {findCorners, type Corner} from './findCorners';

const SAMPLE_SPACING_M = 1;

/** Bounds the time for a scribble. A whole test in one stroke has about 1,500 samples. */
const MAX_SEGMENT_COUNT = 20000;

/** A corner within this many samples of a pause or lift may be where a slip rejoins the figure. */
const SLIP_SAMPLE_COUNT = 9;

/** A drawn line, resampled evenly. */
export interface SampledLine {
  samples: Point[];
  spacingM: number;
  /** The samples nearest to the pauses and lifts inside the line. */
  pauseIndices: number[];
  corners: Corner[];
  /** For each sample, the number of sharp corners up to and including it, except at slips. */
  sharpCornerCounts: number[];
}

/** No turn is measured across a pause, where a slip of the finger would resemble a corner. */
function findCornersBetweenPauses(
  samples: Point[],
  pauseIndices: number[],
): Corner[] {
  return [0, ...pauseIndices].flatMap((startIndex, index) =>
    findCorners(
      samples.slice(startIndex, (pauseIndices[index] ?? samples.length) + 1),
    ).map(corner => ({...corner, index: startIndex + corner.index})),
  );
}

/** Resamples two or more `points`, whose cumulative distances are `distancesM`, and finds their corners. */
export function sampleLine(
  points: Point[],
  distancesM: number[],
  pauseDistancesM: number[],
): SampledLine {
  const lengthM = distancesM[distancesM.length - 1];
  const segmentCount = Math.min(
    Math.floor(lengthM / SAMPLE_SPACING_M) + 1,
    MAX_SEGMENT_COUNT,
  );
  const samples = dividePolyline(points, segmentCount, distancesM);
  const spacingM = lengthM / segmentCount;
  const pauseIndices = pauseDistancesM.map(distanceM =>
    Math.round(distanceM / spacingM),
  );
  const corners = findCornersBetweenPauses(samples, pauseIndices);
  const sharpIndices = new Set(
    corners
      .filter(
        ({index, isSharp}) =>
          isSharp &&
          pauseIndices.every(
            pauseIndex => Math.abs(index - pauseIndex) > SLIP_SAMPLE_COUNT,
          ),
      )
      .map(corner => corner.index),
  );
  const sharpCornerCounts = [0];
  for (let index = 1; index < samples.length; index++) {
    sharpCornerCounts.push(
      sharpCornerCounts[index - 1] + (sharpIndices.has(index) ? 1 : 0),
    );
  }
  return {
    samples,
    spacingM,
    pauseIndices,
    corners,
    sharpCornerCounts,
  };
}

/** Counts the sharp corners after `fromIndex`, up to and including `toIndex`. */
export function countSharpCorners(
  {sharpCornerCounts}: SampledLine,
  fromIndex: number,
  toIndex: number,
): number {
  return fromIndex < toIndex
    ? sharpCornerCounts[toIndex] - sharpCornerCounts[fromIndex]
    : 0;
}
