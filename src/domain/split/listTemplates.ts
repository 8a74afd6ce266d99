import type {ArenaLayout} from '../arena/arenaLayout';
import {getTrackOffset, isOnTrack} from '../figures/track';
import {getDistance} from '../geometry/point.worklet';
import {canBeArc, listArcTemplates} from './arcTemplates';
import {canBeCircle, listCircleTemplates} from './circleTemplates';
import {areLengthsSimilar} from './compareTemplate';
import {canBeCurve, listCurveTemplates} from './curveTemplates';
import {listLineTemplates, listTrackTemplates} from './routeTemplates';
import {listInnerPauses, type Span} from './span';
import type {Anchor, Template} from './types';

/** Longer than a rough line or track from one corner of the large arena to another. */
const MAX_ROUTE_LENGTH_M = 125;

const TEMPLATE_BUILDERS = {
  line: listLineTemplates,
  track: listTrackTemplates,
  curve: listCurveTemplates,
};

const templateCache = new Map<string, Template[]>();

function isInCorner({marker, position, isBetweenLetters}: Anchor): boolean {
  return !isBetweenLetters && position !== marker;
}

function getAnchorKey(anchor: Anchor): string {
  const {letter} = anchor.marker;
  return isInCorner(anchor) ? `${letter} corner` : letter;
}

/** Templates between two markers are built on first use and cached. */
function getTemplates(
  group: keyof typeof TEMPLATE_BUILDERS,
  start: Anchor,
  end: Anchor,
  layout: ArenaLayout,
): Template[] {
  if (group !== 'curve' && (start.isBetweenLetters || end.isBetweenLetters)) {
    return TEMPLATE_BUILDERS[group](start, end, layout);
  }
  const key = group + layout.size + getAnchorKey(start) + getAnchorKey(end);
  let templates = templateCache.get(key);
  if (!templates) {
    templates = TEMPLATE_BUILDERS[group](start, end, layout);
    templateCache.set(key, templates);
  }
  return templates;
}

/** A route at one letter needs an end between letters to give it a length and a direction. */
function hasDistinctEnds({start, end}: Span): boolean {
  return (
    start.marker !== end.marker ||
    (start.isBetweenLetters && !isInCorner(end)) ||
    (end.isBetweenLetters && !isInCorner(start))
  );
}

/** A pause ends a line or the track. */
function canBeRoute(span: Span): boolean {
  return (
    span.lengthM <= MAX_ROUTE_LENGTH_M &&
    hasDistinctEnds(span) &&
    listInnerPauses(span).length === 0
  );
}

function canBeLine({start, end, lengthM}: Span): boolean {
  return areLengthsSimilar(lengthM, getDistance(start.position, end.position));
}

function canBeTrack({start, end, lengthM}: Span, layout: ArenaLayout): boolean {
  return (
    isOnTrack(start.position, layout) &&
    isOnTrack(end.position, layout) &&
    areLengthsSimilar(
      lengthM,
      Math.abs(getTrackOffset(start.position, end.position, layout)),
    )
  );
}

/** Returns the templates of the figures that `span` may be, judging by its ends and its length. */
export function listTemplates(span: Span, layout: ArenaLayout): Template[] {
  const {start, end} = span;
  const templates = canBeCircle(span) ? listCircleTemplates(span, layout) : [];
  // A half circle, serpentine or deviation ends at a letter.
  if (!end.isBetweenLetters && canBeCurve(span, layout)) {
    templates.push(...getTemplates('curve', start, end, layout));
  }
  if (canBeArc(span, layout)) {
    templates.push(...listArcTemplates(span));
  }
  if (canBeRoute(span)) {
    if (canBeLine(span)) {
      templates.push(...getTemplates('line', start, end, layout));
    }
    if (canBeTrack(span, layout)) {
      templates.push(...getTemplates('track', start, end, layout));
    }
  }
  return templates;
}
