import {getDistance, type Point} from 'domain/geometry/point.worklet';
import {getCumulativeDistances, slicePolyline} from 'domain/geometry/polyline';
import {simplifyPath} from 'domain/path/simplifyPath';

import {getSegmentLine, type Format1Segment} from './listSegments';

// Format 1 removed a segment's jitter, divided it into intervals of about 1 m, and cut between them.
const JITTER_DISTANCE_M = 0.6;
const MAX_INTERVAL_COUNT = 20000;

/** Twice the longest figure. It bounds the search for a proposal that ends inside its segment. */
const MAX_PROPOSAL_INTERVAL_COUNT = 600;

/** The piece of a segment that format 1 proposed as one step. */
export interface Proposal extends Format1Segment {
  startsSegment: boolean;
}

interface LocatedProposals {
  /** Up to the first that has changed. */
  proposals: Proposal[];
  /** Everything that is drawn after those. */
  newSegments: Format1Segment[];
}

/** A key is `<markers> <color> <dash> <point count> <sum of all coordinates>`. */
export function getKeyMarkers(key: string): string[] {
  return [...key.split(' ')[0]];
}

function matchesKey(
  key: string,
  line: Point[],
  {color, dash}: Format1Segment,
): boolean {
  const points = simplifyPath(line);
  const coordinateSum = points.reduce((sum, {x, y}) => sum + x + y, 0);
  return key.endsWith(
    ` ${color} ${dash} ${points.length} ${coordinateSum.toFixed(2)}`,
  );
}

function removeJitter(points: Point[]): Point[] {
  let lastPoint = points[0];
  const innerPoints = points.filter(point => {
    const hasMoved = getDistance(lastPoint, point) >= JITTER_DISTANCE_M;
    lastPoint = hasMoved ? point : lastPoint;
    return hasMoved;
  });
  return [points[0], ...innerPoints.slice(0, -1), points[points.length - 1]];
}

function divideSegment(
  segment: Format1Segment,
  keys: string[],
): LocatedProposals {
  const points = removeJitter(segment.points);
  const distancesM = getCumulativeDistances(points);
  const lengthM = distancesM[distancesM.length - 1];
  const intervalCount = Math.min(Math.floor(lengthM) + 1, MAX_INTERVAL_COUNT);
  const spacingM = lengthM / intervalCount;
  const sliceLine = (startIndex: number, endIndex: number): Point[] =>
    slicePolyline(
      points,
      startIndex * spacingM,
      endIndex * spacingM,
      distancesM,
    );

  function findEndIndex(key: string, startIndex: number): number | undefined {
    const maxIndex = Math.min(
      intervalCount - 1,
      startIndex + MAX_PROPOSAL_INTERVAL_COUNT,
    );
    for (let index = startIndex + 1; index <= maxIndex; index++) {
      if (matchesKey(key, sliceLine(startIndex, index), segment)) {
        return index;
      }
    }
    return undefined;
  }

  const buildPiece = (startIndex: number, endIndex: number): Proposal => ({
    ...segment,
    points: sliceLine(startIndex, endIndex),
    trailingPoints: endIndex === intervalCount ? segment.trailingPoints : [],
    startsStroke: segment.startsStroke && startIndex === 0,
    startsSegment: startIndex === 0,
  });

  const proposals: Proposal[] = [];
  let startIndex = 0;
  for (const key of keys) {
    const lastPiece = buildPiece(startIndex, intervalCount);
    if (matchesKey(key, getSegmentLine(lastPiece), segment)) {
      return {proposals: [...proposals, lastPiece], newSegments: []};
    }
    if (matchesKey(key, lastPiece.points, segment)) {
      const extension = {
        ...segment,
        points: segment.trailingPoints,
        trailingPoints: [],
      };
      return {
        proposals: [...proposals, {...lastPiece, trailingPoints: []}],
        newSegments: [extension],
      };
    }
    const endIndex = findEndIndex(key, startIndex);
    if (endIndex === undefined) {
      break;
    }
    proposals.push(buildPiece(startIndex, endIndex));
    startIndex = endIndex;
  }
  return {proposals, newSegments: [buildPiece(startIndex, intervalCount)]};
}

/** Searches `segments` for the cuts that reproduce the leading `proposalKeys`, so it needs no recognition. */
export function locateProposals(
  segments: Format1Segment[],
  proposalKeys: string[],
): LocatedProposals {
  const proposals: Proposal[] = [];
  for (const [index, segment] of segments.entries()) {
    const result = divideSegment(segment, proposalKeys.slice(proposals.length));
    proposals.push(...result.proposals);
    if (result.newSegments.length > 0) {
      return {
        proposals,
        newSegments: [...result.newSegments, ...segments.slice(index + 1)],
      };
    }
  }
  return {proposals, newSegments: []};
}
