import {getMarker, type ArenaLayout} from '../arena/arenaLayout';
import type {Junction, PartLabel} from './types';

export function getStartJunction(
  {markers, figure, startPoint}: PartLabel,
  layout: ArenaLayout,
): Junction {
  const letter = markers[0];
  return {
    letter,
    position: startPoint ?? (figure && getMarker(letter, layout)),
  };
}

export function getEndJunction(part: PartLabel, layout: ArenaLayout): Junction {
  const {markers, figure, endPoint} = part;
  if (figure?.kind === 'circle') {
    return getStartJunction(part, layout);
  }
  const letter = markers[markers.length - 1];
  return {letter, position: endPoint ?? (figure && getMarker(letter, layout))};
}
