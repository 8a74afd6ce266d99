import type {Point} from '../geometry/point.worklet';

export const ARENA_SIZES = ['large', 'small'] as const;
export type ArenaSize = (typeof ARENA_SIZES)[number];

export interface Marker extends Point {
  letter: string;
}

/** Metres, with the origin at the A-end left corner and y increasing toward C. */
export interface ArenaLayout {
  size: ArenaSize;
  widthM: number;
  lengthM: number;
  markers: Marker[];
}

const ARENA_WIDTH_M = 40;
export const CENTER_LINE_X = ARENA_WIDTH_M / 2;

/** Each key of `rows` holds the left, centre-line and right letter at that y. */
function buildLayout(
  size: ArenaSize,
  lengthM: number,
  rows: Record<string, number>,
): ArenaLayout {
  const rowMarkers = Object.entries(rows).flatMap(([letters, y]) =>
    [...letters].map((letter, columnIndex) => ({
      letter,
      x: columnIndex * CENTER_LINE_X,
      y,
    })),
  );
  return {
    size,
    widthM: ARENA_WIDTH_M,
    lengthM,
    markers: [
      {letter: 'A', x: CENTER_LINE_X, y: 0},
      ...rowMarkers,
      {letter: 'C', x: CENTER_LINE_X, y: lengthM},
    ],
  };
}

export const ARENA_LAYOUTS: Record<ArenaSize, ArenaLayout> = {
  large: buildLayout('large', 100, {
    KDF: 10,
    VLP: 30,
    EXB: 50,
    SIR: 70,
    HGM: 90,
  }),
  small: buildLayout('small', 80, {KDF: 10, EXB: 40, HGM: 70}),
};

export function hasMarker(letter: string, layout: ArenaLayout): boolean {
  return layout.markers.some(marker => marker.letter === letter);
}

export function getMarker(letter: string, layout: ArenaLayout): Marker {
  const marker = layout.markers.find(candidate => candidate.letter === letter);
  if (!marker) {
    throw new RangeError(
      `letter ${letter} is not a marker of the ${layout.size} arena`,
    );
  }
  return marker;
}
