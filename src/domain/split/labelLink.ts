import type {ArenaLayout} from '../arena/arenaLayout';
import {getDistance} from '../geometry/point.worklet';
import {APPROACH_RADIUS_M} from '../path/findMarkerApproaches';
import type {ChainLink} from './findCheapestChain';
import {listLineViaLetters, listTrackViaLetters} from './routeMarkers';
import type {Anchor, PartLabel} from './types';

function listLetters(
  start: Anchor,
  {end, figure}: ChainLink,
  layout: ArenaLayout,
): string[] {
  const first = start.marker.letter;
  const last = end.marker.letter;
  switch (figure?.kind) {
    case 'line':
      return [first, ...listLineViaLetters(start, end, layout), last];
    case 'track':
      return [first, ...listTrackViaLetters(start, end, layout), last];
    case 'circle':
      return [first];
    case 'halfCircle':
    case 'serpentine':
    case 'deviation':
    case undefined:
      return [first, last];
  }
}

/** A circle ends where it starts, so the next part starts there, even if the finger missed that point. */
function getStartAnchor({start, previous}: ChainLink): Anchor {
  const followsCircle =
    previous?.figure?.kind === 'circle' &&
    (start.isBetweenLetters || previous.start.isBetweenLetters) &&
    getDistance(previous.start.position, start.position) <= APPROACH_RADIUS_M;
  return followsCircle ? getStartAnchor(previous) : start;
}

/** Returns the markers, the figure and the ends between letters of the last part of `link`. */
export function labelLink(link: ChainLink, layout: ArenaLayout): PartLabel {
  const {end, figure, category} = link;
  const start = getStartAnchor(link);
  const keepsEnd =
    figure?.kind === 'line' || figure?.kind === 'track' || category === 'arc';
  return {
    markers: [...new Set(listLetters(start, link, layout))],
    // The figure is copied because its template is cached.
    ...(figure && {figure: {...figure}}),
    ...(start.isBetweenLetters && {startPoint: start.position}),
    ...(keepsEnd && end.isBetweenLetters && {endPoint: end.position}),
  };
}
