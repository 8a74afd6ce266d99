import type {ArenaLayout} from '../arena/arenaLayout';
import {getCircleArc} from '../figures/circle';
import {listCircles} from '../figures/listFigures';
import type {Figure} from '../figures/types';
import {
  buildArc,
  getArcCenter,
  getVertexAngle,
  type Arc,
} from '../geometry/curves';
import {
  getDistance,
  getHeading,
  getTurnAngle,
  type Point,
} from '../geometry/point.worklet';
import {LETTER_RADIUS_M} from './anchors';
import {countTemplateSegments, insetPoints} from './buildTemplate';
import type {Span} from './span';
import type {Template} from './types';

/** The turns that a circle makes when the finger stops short of its start or overshoots it. */
const MIN_TURN_COUNT = 0.77;
const MAX_TURN_COUNT = 1.35;

/** The lengths of a 10 m circle at `MIN_TURN_COUNT` and of a 40 m one at `MAX_TURN_COUNT`. */
const MIN_LENGTH_M = 22;
const MAX_LENGTH_M = 175;

/** Separates a circle at `MIN_TURN_COUNT` from an open curve, by its chord per metre of length. */
const MAX_CHORD_RATIO = 0.33;

/** Separates a rough circle from one of another size or position, by its radial error. */
const MAX_RADIAL_ERROR_M = 6;

interface Circle {
  figure: Figure;
  arc: Arc;
  center: Point;
}

/** Each key is a position in one arena. */
const circleCache = new WeakMap<Point, Circle[]>();

function getCircles(start: Point, layout: ArenaLayout): Circle[] {
  const circles =
    circleCache.get(start) ??
    listCircles(start, layout).map(figure => {
      const arc = getCircleArc(start, layout, figure);
      return {figure, arc, center: getArcCenter(arc)};
    });
  circleCache.set(start, circles);
  return circles;
}

function isNearCircle(point: Point, {arc, center}: Circle): boolean {
  return (
    Math.abs(getDistance(point, center) - arc.radiusM) <= MAX_RADIAL_ERROR_M
  );
}

/** Returns the turns, from 0.5 to 1.5, after which the circle is nearest to `end`. */
function countTurns({arc, center}: Circle, end: Point): number {
  return (
    1 +
    getTurnAngle(getHeading(center, arc.start), getHeading(center, end)) /
      arc.turnAngle
  );
}

function buildCircleTemplate(
  {figure, arc}: Circle,
  turnCount: number,
  layout: ArenaLayout,
): Template {
  const turnAngle = arc.turnAngle * turnCount;
  const lengthM = arc.radiusM * Math.abs(turnAngle);
  const points = buildArc({...arc, turnAngle}, countTemplateSegments(lengthM));
  return {
    figure,
    category: 'curve',
    points: insetPoints(points, layout),
    lengthM,
  };
}

/** Returns whether a span ends at the marker or the point at which it starts. */
export function isClosed({start, end}: Span): boolean {
  return getDistance(start.position, end.position) <= LETTER_RADIUS_M;
}

/** A circle is closed, except that at a pause or lift it may end before or after its start. */
export function canBeCircle(span: Span): boolean {
  const {line, start, end, lengthM} = span;
  return (
    lengthM >= MIN_LENGTH_M &&
    lengthM <= MAX_LENGTH_M &&
    (end.isPause || isClosed(span)) &&
    getDistance(line.samples[start.index], line.samples[end.index]) <=
      MAX_CHORD_RATIO * lengthM
  );
}

/** Returns the circles from the start of a span that pass near its line, in its direction. */
export function listCircleTemplates(
  {line: {samples}, start, end}: Span,
  layout: ArenaLayout,
): Template[] {
  const thirdCount = Math.round((end.index - start.index) / 3);
  const earlySample = samples[start.index + thirdCount];
  const lateSample = samples[end.index - thirdCount];
  const turnAngle = getVertexAngle(
    samples[start.index],
    earlySample,
    lateSample,
  );
  return getCircles(start.position, layout)
    .filter(
      circle =>
        circle.arc.turnAngle * turnAngle > 0 &&
        isNearCircle(earlySample, circle) &&
        isNearCircle(lateSample, circle),
    )
    .flatMap(circle => {
      const turnCount = end.isPause
        ? countTurns(circle, samples[end.index])
        : 1;
      return turnCount >= MIN_TURN_COUNT && turnCount <= MAX_TURN_COUNT
        ? [buildCircleTemplate(circle, turnCount, layout)]
        : [];
    });
}
