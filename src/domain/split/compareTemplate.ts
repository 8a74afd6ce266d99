import {getDistance} from '../geometry/point.worklet';
import type {SampledLine} from './sampleLine';
import type {Template} from './types';

/** A line is not compared with a template that is longer or shorter by more than this factor. */
const MAX_LENGTH_RATIO = 1.4;

/** Allows for ends that miss their markers, which changes a short part's length the most. */
const LENGTH_TOLERANCE_M = 6;

/** Separates a rough figure from another line, which Tidy must not replace with that figure. */
const MAX_OFFSET_M = 8;

/** Allows for a long figure running ahead of or behind its template. */
const OFFSET_TOLERANCE_PER_M = 0.025;

interface TemplateErrors {
  /** The squared heading error in radians, integrated over the length in metres. */
  shapeError: number;
  /** The squared offset in metres, integrated over the length in metres. */
  positionError: number;
}

export function areLengthsSimilar(firstM: number, secondM: number): boolean {
  return (
    firstM <= secondM * MAX_LENGTH_RATIO + LENGTH_TOLERANCE_M &&
    secondM <= firstM * MAX_LENGTH_RATIO + LENGTH_TOLERANCE_M
  );
}

/**
 * Compares a line from `startIndex` to `endIndex` with a template, at equal fractions of their
 * lengths. The change of the offset between them measures the shape, and the offset itself the
 * position. Returns undefined when they differ too much to be the same figure.
 */
export function compareTemplate(
  {samples, spacingM}: SampledLine,
  startIndex: number,
  endIndex: number,
  {points, lengthM: templateLengthM}: Template,
): TemplateErrors | undefined {
  const lengthM = (endIndex - startIndex) * spacingM;
  if (!areLengthsSimilar(lengthM, templateLengthM)) {
    return undefined;
  }
  const segmentCount = points.length - 1;
  const samplesPerSegment = (endIndex - startIndex) / segmentCount;
  const maxOffsetM = MAX_OFFSET_M + OFFSET_TOLERANCE_PER_M * templateLengthM;
  // Figures between the same markers differ most in the middle, so one test there rejects most.
  const middleIndex = Math.floor(segmentCount / 2);
  const middleSample =
    samples[Math.round(startIndex + middleIndex * samplesPerSegment)];
  if (getDistance(middleSample, points[middleIndex]) > maxOffsetM) {
    return undefined;
  }
  let squaredOffsetSum = 0;
  let squaredChangeSum = 0;
  let previousX = 0;
  let previousY = 0;
  // This loop dominates the running time, so it interpolates without allocating points.
  for (let index = 0; index <= segmentCount; index++) {
    const position = startIndex + index * samplesPerSegment;
    const fraction = position % 1;
    const before = samples[position - fraction];
    const after = samples[position - fraction + 1] ?? before;
    const point = points[index];
    const offsetX = before.x + (after.x - before.x) * fraction - point.x;
    const offsetY = before.y + (after.y - before.y) * fraction - point.y;
    const squaredOffset = offsetX * offsetX + offsetY * offsetY;
    if (squaredOffset > maxOffsetM * maxOffsetM) {
      return undefined;
    }
    squaredOffsetSum += squaredOffset;
    if (index > 0) {
      const changeX = offsetX - previousX;
      const changeY = offsetY - previousY;
      squaredChangeSum += changeX * changeX + changeY * changeY;
    }
    previousX = offsetX;
    previousY = offsetY;
  }
  return {
    shapeError: (squaredChangeSum * segmentCount) / lengthM,
    positionError: (squaredOffsetSum * lengthM) / points.length,
  };
}
