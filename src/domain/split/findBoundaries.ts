import {getMarker, type ArenaLayout} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import {clampNumber, getDistance} from '../geometry/point.worklet';
import {
  APPROACH_RADIUS_M,
  findMarkerApproaches,
} from '../path/findMarkerApproaches';
import {
  buildMarkerAnchor,
  findLineAnchor,
  LETTER_RADIUS_M,
  listMarkerAnchors,
  listPointAnchors,
} from './anchors';
import type {Corner} from './findCorners';
import {findLoops} from './findLoops';
import type {SampledLine} from './sampleLine';
import type {Anchor, Junction} from './types';

/** Within this length of a pause, a turn at the same marker is an artefact of touch-down or lift. */
const MAX_END_TURN_LENGTH_M = 7;

/** Larger than `LETTER_RADIUS_M`, since a rounded turn passes inside its letter. */
const TURN_LETTER_RADIUS_M = 7;

/** The line's direction at a stop or turn is taken over this many samples. */
const DIRECTION_SAMPLE_COUNT = 20;

/** Makes a line start at the marker of its junction, unless no figure fits from there. */
const UNSHARED_MARKER_COST = 3;

/** A sample at which a part may start or end, with one interpretation of its position. */
export interface Boundary extends Anchor {
  index: number;
  /** True at a pause or lift, and at both ends of the line. */
  isPause: boolean;
  corner?: Corner;
}

function buildBoundary(
  {marker, position, isBetweenLetters, cost}: Anchor,
  index: number,
  isPause: boolean,
  corner?: Corner,
): Boundary {
  return {marker, position, isBetweenLetters, cost, index, isPause, corner};
}

function listPointAnchorsAt(
  {samples}: SampledLine,
  index: number,
  radiusM: number,
  layout: ArenaLayout,
): Anchor[] {
  const otherIndex = clampNumber(
    index === 0 ? DIRECTION_SAMPLE_COUNT : index - DIRECTION_SAMPLE_COUNT,
    0,
    samples.length - 1,
  );
  return listPointAnchors(samples[index], samples[otherIndex], radiusM, layout);
}

function listPauseBoundaries(
  line: SampledLine,
  index: number,
  layout: ArenaLayout,
): Boundary[] {
  return listMarkerAnchors(line.samples[index], layout)
    .concat(listPointAnchorsAt(line, index, LETTER_RADIUS_M, layout))
    .map(anchor => buildBoundary(anchor, index, true));
}

function listStartBoundaries(
  line: SampledLine,
  layout: ArenaLayout,
  junction?: Junction,
): Boundary[] {
  const boundaries = listPauseBoundaries(line, 0, layout);
  if (!junction) {
    return boundaries;
  }
  const marker = getMarker(junction.letter, layout);
  const weightedBoundaries = boundaries.map(boundary =>
    boundary.marker === marker
      ? boundary
      : {...boundary, cost: boundary.cost + UNSHARED_MARKER_COST},
  );
  const {position} = junction;
  if (!position || getDistance(position, line.samples[0]) > APPROACH_RADIUS_M) {
    return weightedBoundaries;
  }
  return getDistance(position, marker) > 0
    ? [
        buildBoundary(
          {marker, position, isBetweenLetters: true, cost: 0},
          0,
          true,
        ),
      ]
    : weightedBoundaries.filter(boundary => !boundary.isBetweenLetters);
}

function listCornerBoundaries(
  line: SampledLine,
  layout: ArenaLayout,
): Boundary[] {
  return line.corners.flatMap(corner => {
    const sample = line.samples[corner.index];
    const anchor = buildMarkerAnchor(findNearestMarker(sample, layout), sample);
    // A certain corner ends a part at any distance from its marker.
    const markerAnchor = {...anchor, cost: anchor.cost * (1 - corner.strength)};
    const pointAnchors = corner.isSharp
      ? listPointAnchorsAt(line, corner.index, TURN_LETTER_RADIUS_M, layout)
      : [];
    return [markerAnchor, ...pointAnchors].map(each =>
      buildBoundary(each, corner.index, false, corner),
    );
  });
}

function listApproachBoundaries(
  {samples, spacingM}: SampledLine,
  layout: ArenaLayout,
): Boundary[] {
  return findMarkerApproaches(samples, spacingM, layout).map(
    ({closestIndex, marker}) =>
      buildBoundary(
        buildMarkerAnchor(marker, samples[closestIndex]),
        closestIndex,
        false,
      ),
  );
}

/** Returns both ends of each loop that starts between letters. */
function listLoopBoundaries(
  line: SampledLine,
  layout: ArenaLayout,
): Boundary[] {
  return findLoops(line, layout).flatMap(({startIndex, endIndex}) => {
    const anchor = findLineAnchor(line.samples[startIndex], layout);
    return anchor?.isBetweenLetters &&
      getDistance(anchor.position, anchor.marker) > TURN_LETTER_RADIUS_M
      ? [startIndex, endIndex].map(index => buildBoundary(anchor, index, false))
      : [];
  });
}

/**
 * Returns, in order, the ends and pauses of `line`, its corners, its closest approaches to markers
 * and the ends of its loops. `junction` is where it continues another part.
 */
export function findBoundaries(
  line: SampledLine,
  layout: ArenaLayout,
  junction?: Junction,
): Boundary[] {
  const pauses = [
    ...listStartBoundaries(line, layout, junction),
    ...[...line.pauseIndices, line.samples.length - 1].flatMap(index =>
      listPauseBoundaries(line, index, layout),
    ),
  ];
  const belongsToPause = ({index, marker}: Boundary): boolean =>
    pauses.some(
      pause =>
        index === pause.index ||
        (marker === pause.marker &&
          Math.abs(index - pause.index) * line.spacingM <
            MAX_END_TURN_LENGTH_M),
    );
  return listCornerBoundaries(line, layout)
    .concat(
      listApproachBoundaries(line, layout),
      listLoopBoundaries(line, layout),
    )
    .filter(boundary => !belongsToPause(boundary))
    .concat(pauses)
    .sort((left, right) => left.index - right.index);
}
