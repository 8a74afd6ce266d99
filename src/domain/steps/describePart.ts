import {
  ARENA_LAYOUTS,
  CENTER_LINE_X,
  getMarker,
  type ArenaSize,
} from '../arena/arenaLayout';
import type {CurvedFigure} from '../figures/figureParameters';
import type {TurnDirection} from '../figures/types';
import {getVertexAngle} from '../geometry/curves';
import {getJointAngle} from '../geometry/joints';
import {getPolylineLength} from '../geometry/polyline';
import {getEndLetter} from './markers';
import {getFigureLine, getPartLine} from './partLine';
import type {StepPart, StopKind} from './types';

/** Separates a turn from a diagonal that leaves or joins the track. */
const MIN_TURN_ANGLE = Math.PI / 3;

/** Separates the smallest loop from a short line that stays near one marker. */
const MIN_LOOP_LENGTH_M = 15;

const QUARTER_LINE_XS = [10, 30];

/** A quarter line has no letters, so a line along it keeps the ends that were drawn. */
const MAX_QUARTER_LINE_OFFSET_M = 3;

export type PartDescription =
  | CurvedFigure
  | {kind: 'joinTrack' | 'turn'; direction: TurnDirection}
  | {kind: LineKind | PlainKind | StopKind | 'followTrack'};
type LineKind =
  | 'enter'
  | 'centerLine'
  | 'quarterLine'
  | 'returnToTrack'
  | 'toCenterLine'
  | 'across'
  | 'changeRein'
  | 'diagonal';
type PlainKind = 'atMarker' | 'loop' | 'betweenMarkers' | 'throughMarkers';

/** Returns the turn from `previous` into `part`, or undefined when there is none. */
function findTurn(
  part: StepPart,
  previous: StepPart | undefined,
  arenaSize: ArenaSize,
): TurnDirection | undefined {
  if (!previous?.figure || getEndLetter(previous) !== part.markers[0]) {
    return undefined;
  }
  const angle = getJointAngle(
    getFigureLine(previous, arenaSize),
    getFigureLine(part, arenaSize),
  );
  const direction = angle > 0 ? 'right' : 'left';
  return Math.abs(angle) > MIN_TURN_ANGLE ? direction : undefined;
}

function describeLine(
  part: StepPart,
  previous: StepPart | undefined,
  arenaSize: ArenaSize,
): PartDescription {
  const {widthM, lengthM} = ARENA_LAYOUTS[arenaSize];
  const line = getFigureLine(part, arenaSize);
  const [start, end] = [line[0], line[line.length - 1]];
  if (start.x === CENTER_LINE_X && end.x === CENTER_LINE_X) {
    return {kind: start.y === 0 && !previous ? 'enter' : 'centerLine'};
  }
  const followsQuarterLine = QUARTER_LINE_XS.some(lineX =>
    [start, end].every(
      ({x}) => Math.abs(x - lineX) <= MAX_QUARTER_LINE_OFFSET_M,
    ),
  );
  if (followsQuarterLine && start.y !== end.y) {
    return {kind: 'quarterLine'};
  }
  if ([start, end].some(({y}) => y === 0 || y === lengthM)) {
    return {kind: 'betweenMarkers'};
  }
  if (start.y === end.y) {
    const direction = findTurn(part, previous, arenaSize);
    return direction && Math.abs(end.x - start.x) < widthM
      ? {kind: 'turn', direction}
      : {kind: 'across'};
  }
  if ((start.x - CENTER_LINE_X) * (end.x - CENTER_LINE_X) < 0) {
    return {kind: 'changeRein'};
  }
  if (part.endPoint) {
    return {kind: 'diagonal'};
  }
  return {kind: end.x === CENTER_LINE_X ? 'toCenterLine' : 'returnToTrack'};
}

function describeTrack(
  part: StepPart,
  previous: StepPart | undefined,
  arenaSize: ArenaSize,
): PartDescription {
  const isTurnOntoTrack =
    previous?.figure?.kind === 'line' && findTurn(part, previous, arenaSize);
  if (!isTurnOntoTrack) {
    return {kind: 'followTrack'};
  }
  // On the right rein, the middle of the arena is to the right.
  const [start, next = start] = getFigureLine(part, arenaSize);
  const middle = getMarker('X', ARENA_LAYOUTS[arenaSize]);
  return {
    kind: 'joinTrack',
    direction: getVertexAngle(start, next, middle) > 0 ? 'right' : 'left',
  };
}

function getPlainKind(part: StepPart, arenaSize: ArenaSize): PlainKind {
  if (part.markers.length > 2) {
    return 'throughMarkers';
  }
  if (part.markers[0] !== getEndLetter(part)) {
    return 'betweenMarkers';
  }
  return getPolylineLength(getPartLine(part, arenaSize)) < MIN_LOOP_LENGTH_M
    ? 'atMarker'
    : 'loop';
}

/** Names what `part` does after the travelling part `previous`. */
export function describePart(
  part: StepPart,
  previous: StepPart | undefined,
  arenaSize: ArenaSize,
): PartDescription {
  const {kind, figure} = part;
  if (kind !== 'travel') {
    return {kind};
  }
  switch (figure?.kind) {
    case undefined:
      return {kind: getPlainKind(part, arenaSize)};
    case 'line':
      return describeLine(part, previous, arenaSize);
    case 'track':
      return describeTrack(part, previous, arenaSize);
    case 'circle':
    case 'halfCircle':
    case 'serpentine':
    case 'deviation':
      return figure;
  }
}
