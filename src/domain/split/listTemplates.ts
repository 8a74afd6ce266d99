import type {ArenaLayout} from '../arena/arenaLayout';
import {getTrackOffset, isOnTrack} from '../figures/track';
import {getDistance} from '../geometry/point.worklet';
import {listCircleTemplates} from './circleTemplates';
import {areLengthsSimilar} from './compareTemplate';
import {listCurveTemplates} from './curveTemplates';
import {listLineTemplates, listTrackTemplates} from './routeTemplates';
import {listInnerPauses, type Span} from './span';
import type {Template} from './types';

type TemplateCache = Map<string, Template[]>;

const routeCache: TemplateCache = new Map();
const curveCache: TemplateCache = new Map();

function getCachedTemplates(
  cache: TemplateCache,
  {start, end}: Span,
  layout: ArenaLayout,
  buildTemplates: () => Template[],
): Template[] {
  const key = layout.size + start.marker.letter + end.marker.letter;
  let templates = cache.get(key);
  if (!templates) {
    templates = buildTemplates();
    cache.set(key, templates);
  }
  return templates;
}

/** A route between two markers is cached. Any other is built only if its length suits `span`. */
function listRouteTemplates(span: Span, layout: ArenaLayout): Template[] {
  const {start, end, lengthM} = span;
  if (
    start.marker === end.marker &&
    !start.isBetweenLetters &&
    !end.isBetweenLetters
  ) {
    return [];
  }
  if (start.position === start.marker && end.position === end.marker) {
    return getCachedTemplates(routeCache, span, layout, () => [
      ...listLineTemplates(start, end, layout),
      ...listTrackTemplates(start, end, layout),
    ]);
  }
  const canBeLine = areLengthsSimilar(
    lengthM,
    getDistance(start.position, end.position),
  );
  const canBeTrack =
    isOnTrack(start.position, layout) &&
    areLengthsSimilar(
      lengthM,
      Math.abs(getTrackOffset(start.position, end.position, layout)),
    );
  return [
    ...(canBeLine ? listLineTemplates(start, end, layout) : []),
    ...(canBeTrack ? listTrackTemplates(start, end, layout) : []),
  ];
}

/** Returns the templates of the figures that `span` may be. A pause ends a line or the track. */
export function listTemplates(span: Span, layout: ArenaLayout): Template[] {
  const routes =
    listInnerPauses(span).length === 0 ? listRouteTemplates(span, layout) : [];
  const curves = getCachedTemplates(curveCache, span, layout, () =>
    listCurveTemplates(span.start.marker, span.end.marker, layout),
  );
  return routes.concat(curves, listCircleTemplates(span, layout));
}
