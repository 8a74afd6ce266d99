import type {ArenaLayout} from '../arena/arenaLayout';
import {getCumulativeDistances} from '../geometry/polyline';
import {sliceLine} from './drawnLine';
import type {Boundary} from './boundary';
import {findBoundaries} from './findBoundaries';
import {findCheapestChain} from './findCheapestChain';
import {labelLink} from './labelLink';
import {listPauseIndices} from './listPauseIndices';
import {sampleLine} from './sampleLine';
import type {DrawnLine, DrawnPart, Junction} from './types';

/**
 * Splits `drawnLine`, which has at least two points, at pauses, corners and changes of figure.
 * `junction` is where it continues another part. The lines of the parts are not simplified yet.
 */
export function recognizeParts(
  drawnLine: DrawnLine,
  layout: ArenaLayout,
  junction?: Junction,
): DrawnPart[] {
  const distancesM = getCumulativeDistances(drawnLine.drawnPoints);
  const pauseDistancesM = listPauseIndices(drawnLine, layout).map(
    pointIndex => distancesM[pointIndex],
  );
  const line = sampleLine(drawnLine.drawnPoints, distancesM, pauseDistancesM);
  // A part ends exactly at a pause, which lies between two samples.
  const getCutDistance = ({index}: Boundary): number =>
    pauseDistancesM[line.pauseIndices.indexOf(index)] ?? index * line.spacingM;
  const boundaries = findBoundaries(line, layout, junction);
  return findCheapestChain(line, boundaries, layout).map(link => ({
    ...labelLink(link, layout),
    ...sliceLine(
      drawnLine,
      getCutDistance(link.start),
      getCutDistance(link.end),
      distancesM,
    ),
  }));
}
