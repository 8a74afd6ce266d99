import {MAX_POINTS_PER_PATH} from '../limits';
import {simplifyPath} from '../path/simplifyPath';
import {joinLines} from './drawnLine';
import type {DrawnPart} from './types';

/**
 * Returns `part` with its line as it is stored. Each segment is simplified to its share of the
 * point limit, so that every pause and lift remains a point of the line.
 */
export function simplifyPart(part: DrawnPart): DrawnPart {
  const {drawnPoints, segmentStarts} = part;
  const startIndices = [
    ...new Set([0, ...segmentStarts.map(({pointIndex}) => pointIndex)]),
  ];
  const innerPointLimit = MAX_POINTS_PER_PATH - startIndices.length - 1;
  const segments = startIndices.map((startIndex, index) => {
    const endIndex = startIndices[index + 1] ?? drawnPoints.length - 1;
    const share = (endIndex - startIndex) / drawnPoints.length;
    return {
      drawnPoints: simplifyPath(
        drawnPoints.slice(startIndex, endIndex + 1),
        2 + Math.floor(innerPointLimit * share),
      ),
      segmentStarts: segmentStarts
        .filter(({pointIndex}) => pointIndex === startIndex)
        .map(({startsStroke}) => ({pointIndex: 0, startsStroke})),
    };
  });
  return {...part, ...joinLines(segments)};
}
