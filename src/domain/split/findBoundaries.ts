import type {ArenaLayout} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import {getDistance} from '../geometry/point.worklet';
import {findMarkerApproaches} from '../path/findMarkerApproaches';
import {
  buildMarkerAnchor,
  findCornerAnchor,
  findLineAnchor,
  findTurnAnchor,
  LETTER_RADIUS_M,
} from './anchors';
import {buildBoundary, type Boundary} from './boundary';
import {findLoops} from './findLoops';
import {listPauseBoundaries, listStartBoundaries} from './pauseBoundaries';
import type {SampledLine} from './sampleLine';
import type {Junction} from './types';

/** Within this length of a pause, a turn at the same marker is an artefact of touch-down or lift. */
const MAX_END_TURN_LENGTH_M = 7;

function listCornerBoundaries(
  line: SampledLine,
  layout: ArenaLayout,
): Boundary[] {
  return line.corners.flatMap(corner => {
    const sample = line.samples[corner.index];
    const markerAnchor = buildMarkerAnchor(
      findNearestMarker(sample, layout),
      sample,
    );
    // A certain corner ends a part at any distance from its marker.
    const anchors = [
      {...markerAnchor, cost: markerAnchor.cost * (1 - corner.strength)},
    ];
    const pointAnchor = corner.isSharp && findTurnAnchor(sample, layout);
    if (pointAnchor) {
      anchors.push(findCornerAnchor(pointAnchor, layout) ?? pointAnchor);
    }
    return anchors.map(anchor =>
      buildBoundary(anchor, corner.index, false, corner),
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
    return anchor &&
      !findCornerAnchor(anchor, layout) &&
      getDistance(anchor.position, anchor.marker) > LETTER_RADIUS_M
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
