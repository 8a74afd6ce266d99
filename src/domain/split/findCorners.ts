import {
  clampNumber,
  getHeading,
  getTurnAngle,
  type Point,
} from '../geometry/point.worklet';

/** A turn is measured between two chords of this many samples: longer than noise or a slip. */
const CHORD_SAMPLE_COUNT = 5;

/** At this offset a corner has straightened out, while a curve is still turning. */
const FLANK_SAMPLE_COUNT = 8;

/** A turn that exceeds its flanks by less than this angle is noise or part of a curve. */
const MIN_CORNER_DEGREES = 10;

/** A turn that exceeds its flanks by this angle is certainly a corner. */
const FULL_CORNER_DEGREES = 45;

/** A turn of 45° measures about this much between chords, since a finger rounds it. */
const SHARP_CORNER_DEGREES = 40;

/** The turn of the smallest circle, 10 m. A flank that turns more is another corner, not a curve. */
const MAX_CURVE_DEGREES = 57;

export interface Corner {
  index: number;
  /** From 0, a smooth line, to 1, a certain corner. */
  strength: number;
  /** A sharp corner ends a part. Any other does so only where figures fit on both sides. */
  isSharp: boolean;
}

/** Returns the signed turn at each sample in degrees, or 0 within one chord of an end. */
function getTurnsInDegrees(samples: Point[]): number[] {
  const headings = samples
    .slice(CHORD_SAMPLE_COUNT)
    .map((chordEnd, index) => getHeading(samples[index], chordEnd));
  return samples.map((_, index) =>
    index >= CHORD_SAMPLE_COUNT && index < headings.length
      ? (getTurnAngle(headings[index - CHORD_SAMPLE_COUNT], headings[index]) *
          180) /
        Math.PI
      : 0,
  );
}

/** Of equal turns within one chord, the first is the maximum. */
function isLocalMaximum(turns: number[], index: number): boolean {
  const magnitude = Math.abs(turns[index]);
  for (let offset = 1; offset <= CHORD_SAMPLE_COUNT; offset++) {
    if (
      Math.abs(turns[index - offset]) >= magnitude ||
      Math.abs(turns[index + offset]) > magnitude
    ) {
      return false;
    }
  }
  return true;
}

/** Returns by how many degrees the turn at `index` exceeds the mean turn of its two flanks. */
function getExcessDegrees(turns: number[], index: number): number {
  const lastTurnIndex = turns.length - 1 - CHORD_SAMPLE_COUNT;
  const getFlankDegrees = (offset: number): number => {
    const flankIndex = clampNumber(
      index + offset,
      CHORD_SAMPLE_COUNT,
      lastTurnIndex,
    );
    return clampNumber(
      Math.sign(turns[index]) * turns[flankIndex],
      0,
      MAX_CURVE_DEGREES,
    );
  };
  const flankSum =
    getFlankDegrees(-FLANK_SAMPLE_COUNT) + getFlankDegrees(FLANK_SAMPLE_COUNT);
  return Math.abs(turns[index]) - flankSum / 2;
}

function buildCorner(index: number, excessDegrees: number): Corner {
  const strength =
    (excessDegrees - MIN_CORNER_DEGREES) /
    (FULL_CORNER_DEGREES - MIN_CORNER_DEGREES);
  return {
    index,
    strength: clampNumber(strength, 0, 1),
    isSharp: excessDegrees >= SHARP_CORNER_DEGREES,
  };
}

/** Returns where the evenly spaced `samples` turn more tightly than just before and after. */
export function findCorners(samples: Point[]): Corner[] {
  const turns = getTurnsInDegrees(samples);
  const corners: Corner[] = [];
  for (let index = 0; index < turns.length; index++) {
    if (
      Math.abs(turns[index]) > MIN_CORNER_DEGREES &&
      isLocalMaximum(turns, index)
    ) {
      corners.push(buildCorner(index, getExcessDegrees(turns, index)));
    }
  }
  return corners.filter(corner => corner.strength > 0);
}
