import {getMarker, type ArenaLayout} from '../arena/arenaLayout';
import {getDistance} from '../geometry/point.worklet';
import {APPROACH_RADIUS_M} from '../path/findMarkerApproaches';
import {findCornerAnchor, findStopAnchor, listMarkerAnchors} from './anchors';
import {buildBoundary, type Boundary} from './boundary';
import type {SampledLine} from './sampleLine';
import type {Anchor, Junction} from './types';

/** Makes a line start at the marker of its junction, unless no figure fits from there. */
const UNSHARED_MARKER_COST = 3;

/** A stop in a corner keeps its position only where a part would otherwise have no length. */
const POINT_IN_CORNER_COST = 2.2;

function listPointAnchors(
  line: SampledLine,
  index: number,
  layout: ArenaLayout,
): Anchor[] {
  const anchor = findStopAnchor(line, index, layout);
  if (!anchor) {
    return [];
  }
  const cornerAnchor = findCornerAnchor(anchor, layout);
  return cornerAnchor
    ? [cornerAnchor, {...anchor, cost: POINT_IN_CORNER_COST}]
    : [anchor];
}

/** Returns each interpretation of the pause or lift at the sample `index`. */
export function listPauseBoundaries(
  line: SampledLine,
  index: number,
  layout: ArenaLayout,
): Boundary[] {
  return listMarkerAnchors(line.samples[index], layout)
    .concat(listPointAnchors(line, index, layout))
    .map(anchor => buildBoundary(anchor, index, true));
}

/** Returns each interpretation of the start of `line`, where it continues a part at `junction`. */
export function listStartBoundaries(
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
