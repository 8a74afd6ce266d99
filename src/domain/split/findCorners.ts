import {
  clampNumber,
  getHeading,
  getTurnAngle,
  type Point,
} from '../geometry/point.worklet';

/** A turn is measured between two chords of this many samples: longer than a wobble or a hook. */
const CHORD_SAMPLE_COUNT = 5;

/** At this offset a corner has straightened out, while a curve is still turning. */
const FLANK_SAMPLE_COUNT = 8;

/** A turn that exceeds its flanks by less than this angle is a wobble or part of a curve. */
const MIN_CORNER_DEGREES = 15;

/** A turn that exceeds its flanks by this angle is certainly a corner. */
const FULL_CORNER_DEGREES = 45;

interface Corner {
  index: number;
  /** From 0, a smooth line, to 1, a certain corner. */
  strength: number;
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

function isLocalMaximum(turns: number[], index: number): boolean {
  const magnitudes = turns
    .slice(index - CHORD_SAMPLE_COUNT, index + CHORD_SAMPLE_COUNT + 1)
    .map(Math.abs);
  return magnitudes.indexOf(Math.max(...magnitudes)) === CHORD_SAMPLE_COUNT;
}

function getCornerStrength(turns: number[], index: number): number {
  const [turnBefore, turnAfter] = [
    index - FLANK_SAMPLE_COUNT,
    index + FLANK_SAMPLE_COUNT,
  ].map(flankIndex =>
    Math.max(
      0,
      Math.sign(turns[index]) *
        turns[
          clampNumber(
            flankIndex,
            CHORD_SAMPLE_COUNT,
            turns.length - 1 - CHORD_SAMPLE_COUNT,
          )
        ],
    ),
  );
  const excessDegrees = Math.abs(turns[index]) - (turnBefore + turnAfter) / 2;
  return clampNumber(
    (excessDegrees - MIN_CORNER_DEGREES) /
      (FULL_CORNER_DEGREES - MIN_CORNER_DEGREES),
    0,
    1,
  );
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
      corners.push({index, strength: getCornerStrength(turns, index)});
    }
  }
  return corners.filter(corner => corner.strength > 0);
}
