import {listFigures} from './listFigures';

function listValues(letters, property) {
  const figures = listFigures([...letters], 'large');
  return [...new Set(figures.map(figure => figure[property]))];
}

it('offers circles of 10 to 40 m at B', () => {
  expect(listValues('B', 'diameterM')).toEqual([10, 15, 20, 25, 30, 35, 40]);
});

it('offers only the circles that fit the arena', () => {
  expect(listValues('K', 'diameterM')).toEqual([10, 15, 20]);
});

it('offers only the circles that fit between the centre line and a long side', () => {
  const circles = listFigures(['X'], 'large').filter(
    ({side}) => side === 'E' || side === 'B',
  );

  expect([...new Set(circles.map(({diameterM}) => diameterM))]).toEqual([
    10, 15, 20,
  ]);
});

it('offers four sides for a circle on the centre line', () => {
  expect(listValues('X', 'side')).toEqual(['E', 'B', 'A', 'C']);
});

it('sizes a half circle by the distance between its markers', () => {
  expect(listValues('VL', 'diameterM')).toEqual([20]);
});

it('offers serpentines of 3 to 5 loops from A to C', () => {
  expect(listValues('AC', 'loopCount')).toEqual([3, 4, 5]);
});

it('offers serpentines of the full width and between the quarter lines', () => {
  expect(listValues('AC', 'widthM')).toEqual([undefined, 20]);
});

it('limits the depth of a deviation to half its length', () => {
  expect(listValues('HS', 'depthM')).toEqual([5, 10]);
});

it.each(['KM', 'AXC'])('offers nothing for %s', letters => {
  expect(listFigures([...letters], 'large')).toEqual([]);
});
