import type {ArenaLayout} from '../arena/arenaLayout';
import {isOnTrack} from '../figures/track';
import {buildArc, getArcBetween, getVertexAngle} from '../geometry/curves';
import {getDistance} from '../geometry/point.worklet';
import {countTemplateSegments} from './buildTemplate';
import {getCornerCost} from './costs';
import type {Span} from './span';
import type {Template} from './types';

/** The lengths of a quarter of a 20 m circle and of three quarters of a 40 m one. */
const MIN_LENGTH_M = 15;
const MAX_LENGTH_M = 100;

/** The chords per metre of length of arcs of 280°, nearly a circle, and of 65°, more than a bowed line. */
const MIN_CHORD_RATIO = 0.26;
const MAX_CHORD_RATIO = 0.95;

/** Separates a rough 40 m circle from a bowed line. */
const MAX_RADIUS_M = 26;

/** An arc is what a change of gait or a halt leaves of a curved figure, so it is at an end of the line. */
export function canBeArc(
  {line: {samples}, start, end, lengthM}: Span,
  layout: ArenaLayout,
): boolean {
  return (
    (start.index === 0 || end.index === samples.length - 1) &&
    lengthM >= MIN_LENGTH_M &&
    lengthM <= MAX_LENGTH_M &&
    // From the track to the track, it would be a corner of the arena or a half circle.
    !(isOnTrack(start.position, layout) && isOnTrack(end.position, layout))
  );
}

/** Returns the arc through the ends and the middle of `span`, if it may be a section of a circle. It has no figure. */
export function listArcTemplates(span: Span): Template[] {
  const {line, start, end, lengthM} = span;
  const first = line.samples[start.index];
  const last = line.samples[end.index];
  const chordRatio = getDistance(first, last) / lengthM;
  if (
    chordRatio < MIN_CHORD_RATIO ||
    chordRatio > MAX_CHORD_RATIO ||
    getCornerCost(span) > 0
  ) {
    return [];
  }
  const middle = line.samples[Math.round((start.index + end.index) / 2)];
  const arc = getArcBetween(
    first,
    last,
    2 * getVertexAngle(first, middle, last),
  );
  if (arc.radiusM > MAX_RADIUS_M) {
    return [];
  }
  const points = buildArc(arc, countTemplateSegments(lengthM));
  return [{category: 'arc', points, lengthM}];
}
