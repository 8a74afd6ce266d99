import {
  ARENA_LAYOUTS,
  CENTER_LINE_X,
  getMarker,
  type ArenaSize,
  type Marker,
} from '../arena/arenaLayout';
import {classifyRoute} from '../figures/classifyRoute';
import {getTrackOffset} from '../figures/track';
import type {Figure, TurnDirection} from '../figures/types';
import {getHeading, getTurnAngle} from '../geometry/point.worklet';
import {getPolylineLength} from '../geometry/polyline';
import {buildMarkerPath} from '../path/buildMarkerPath';
import type {StepContext, StepRoute} from './types';

/** Separates a turn onto the track from a diagonal that merges into it. */
const MIN_TRACK_TURN_ANGLE = Math.PI / 3;

/** Separates the smallest loop from a short line that stays near one marker. */
const MIN_LOOP_LENGTH_M = 15;

export type Movement =
  | Exclude<Figure, {kind: 'line' | 'track'}>
  | {kind: 'joinTrack'; direction: TurnDirection}
  | {kind: LineKind | PlainKind | 'followTrack' | 'reinBack'};
type LineKind =
  | 'enter'
  | 'centerLine'
  | 'returnToTrack'
  | 'toCenterLine'
  | 'across'
  | 'changeRein';
type PlainKind =
  'halt' | 'atMarker' | 'loop' | 'betweenMarkers' | 'throughMarkers';

function findFigure(
  {markers, path}: StepRoute,
  arenaSize: ArenaSize,
): Figure | undefined {
  return path?.source === 'drawn'
    ? path.figure
    : (path?.figure ?? classifyRoute(markers, arenaSize));
}

function getEndMarkers(
  {markers}: StepRoute,
  arenaSize: ArenaSize,
): [Marker, Marker] {
  const layout = ARENA_LAYOUTS[arenaSize];
  return [
    getMarker(markers[0], layout),
    getMarker(markers[markers.length - 1], layout),
  ];
}

function isOnShortSide({letter}: Marker): boolean {
  return letter === 'A' || letter === 'C';
}

function getLineKind(
  step: StepRoute,
  {arenaSize, previousSteps}: StepContext,
): LineKind | 'betweenMarkers' {
  const [start, end] = getEndMarkers(step, arenaSize);
  if (start.x === end.x) {
    return start.letter === 'A' && previousSteps.every(({path}) => !path)
      ? 'enter'
      : 'centerLine';
  }
  if (isOnShortSide(start) || isOnShortSide(end)) {
    return 'betweenMarkers';
  }
  if (start.x === CENTER_LINE_X) {
    return 'returnToTrack';
  }
  if (end.x === CENTER_LINE_X) {
    return 'toCenterLine';
  }
  return start.y === end.y ? 'across' : 'changeRein';
}

function isTurnOntoTrack(
  step: StepRoute,
  {arenaSize, previousSteps}: StepContext,
): boolean {
  const previousStep = previousSteps
    .filter(({path, gait}) => path && gait !== 'reinBack')
    .at(-1);
  if (!previousStep) {
    return true;
  }
  if (findFigure(previousStep, arenaSize)?.kind !== 'line') {
    return false;
  }
  const [start, next] = buildMarkerPath(step.markers, arenaSize, {
    kind: 'track',
  });
  const previousHeading = getHeading(...getEndMarkers(previousStep, arenaSize));
  return (
    Math.abs(getTurnAngle(previousHeading, getHeading(start, next))) >
    MIN_TRACK_TURN_ANGLE
  );
}

function getRein({markers}: StepRoute, arenaSize: ArenaSize): TurnDirection {
  const layout = ARENA_LAYOUTS[arenaSize];
  const [start, next] = [...new Set(markers)].map(letter =>
    getMarker(letter, layout),
  );
  return getTrackOffset(start, next, layout) > 0 ? 'right' : 'left';
}

function getPlainKind({markers, gait, path}: StepRoute): PlainKind {
  if (!path) {
    return gait === 'halt' ? 'halt' : 'atMarker';
  }
  if (markers.length > 2) {
    return 'throughMarkers';
  }
  if (markers[0] !== markers.at(-1)) {
    return 'betweenMarkers';
  }
  return getPolylineLength(path.points) < MIN_LOOP_LENGTH_M
    ? 'atMarker'
    : 'loop';
}

/** Names what `step`, which has at least one marker, does after the steps before it. */
export function describeMovement(
  step: StepRoute,
  context: StepContext,
): Movement {
  if (step.gait === 'reinBack') {
    return {kind: 'reinBack'};
  }
  const figure = findFigure(step, context.arenaSize);
  if (!figure) {
    return {kind: getPlainKind(step)};
  }
  switch (figure.kind) {
    case 'line':
      return {kind: getLineKind(step, context)};
    case 'track':
      return isTurnOntoTrack(step, context)
        ? {kind: 'joinTrack', direction: getRein(step, context.arenaSize)}
        : {kind: 'followTrack'};
    default:
      return figure;
  }
}
