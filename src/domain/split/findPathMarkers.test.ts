import {buildMarkerPath} from '../path/buildMarkerPath';
import {findPathMarkers} from './findPathMarkers';

it('lists the marker between two figures once', () => {
  const markers = [...'CMXK'];

  expect(findPathMarkers(buildMarkerPath(markers, 'large'), 'large')).toEqual(
    markers,
  );
});

it('keeps the first 19 markers and the last of a longer path', () => {
  const markers = [...'MXKAFXHC'.repeat(3)];

  expect(findPathMarkers(buildMarkerPath(markers, 'large'), 'large')).toEqual([
    ...markers.slice(0, 19),
    'C',
  ]);
});

it('returns the nearest marker for a single point', () => {
  expect(findPathMarkers([{x: 21, y: 52}], 'large')).toEqual(['X']);
});

it('returns no markers for no points', () => {
  expect(findPathMarkers([], 'large')).toEqual([]);
});
