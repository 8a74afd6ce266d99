import {getMarker, type ArenaLayout, type Marker} from '../arena/arenaLayout';
import {isOnTrack, listTrackPointsBetween} from '../figures/track';
import {getDistance} from '../geometry/point.worklet';
import {projectOntoLine} from '../geometry/projectOntoLine';
import type {Anchor} from './types';

/** A test sheet names these letters when the track passes them. */
const TRACK_VIA_LETTERS = ['A', 'C', 'E', 'B'];

const CORNER_LETTERS = ['K', 'F', 'H', 'M'];

/** Separates a line through X from the nearest other line between two markers, at 5.5 m. */
const MAX_VIA_DISTANCE_M = 3;

/** Returns whether `marker` names a corner of the arena, where a part along the track ends. */
export function isCornerMarker(marker: Marker): boolean {
  return CORNER_LETTERS.includes(marker.letter);
}

/** Returns the markers along the track between two anchors on it, without their own markers. */
export function listPassedTrackMarkers(
  start: Anchor,
  end: Anchor,
  layout: ArenaLayout,
): Marker[] {
  const otherMarkers = layout.markers.filter(
    marker =>
      marker !== start.marker &&
      marker !== end.marker &&
      isOnTrack(marker, layout),
  );
  return listTrackPointsBetween(
    start.position,
    end.position,
    otherMarkers,
    layout,
  );
}

export function listTrackViaLetters(
  start: Anchor,
  end: Anchor,
  layout: ArenaLayout,
): string[] {
  return listPassedTrackMarkers(start, end, layout)
    .map(marker => marker.letter)
    .filter(letter => TRACK_VIA_LETTERS.includes(letter));
}

export function listLineViaLetters(
  start: Anchor,
  end: Anchor,
  layout: ArenaLayout,
): string[] {
  const center = getMarker('X', layout);
  const nearestPoint = projectOntoLine(center, start.position, end.position);
  return getDistance(center, nearestPoint) <= MAX_VIA_DISTANCE_M
    ? [center.letter]
    : [];
}
