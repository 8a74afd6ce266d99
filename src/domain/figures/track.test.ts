import {ARENA_LAYOUTS, getMarker} from '../arena/arenaLayout';
import {getTrackOffset, listRouteVertices} from './track';

const layout = ARENA_LAYOUTS.large;

function getMarkers(letters) {
  return [...letters].map(letter => getMarker(letter, layout));
}

it.each([
  ['AK', 30],
  ['AF', -30],
  ['HM', 60],
])('measures %s as %d m clockwise', (letters, expectedOffsetM) => {
  const [from, to] = getMarkers(letters);

  expect(getTrackOffset(from, to, layout)).toBe(expectedOffsetM);
});

it('inserts the corner of the arena between C and M', () => {
  const [from, to] = getMarkers('CM');

  expect(listRouteVertices([from, to], layout)).toEqual([
    from,
    {x: 40, y: 100},
    to,
  ]);
});

it('inserts no corner in a diagonal', () => {
  const markers = getMarkers('KB');

  expect(listRouteVertices(markers, layout)).toEqual(markers);
});
