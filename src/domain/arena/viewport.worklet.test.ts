import {ARENA_LAYOUTS, getMarker} from './arenaLayout';
import {
  fitViewport,
  getAnchoredZoom,
  getFocusedZoom,
  toArenaPoint,
  toScreenPosition,
  zoomViewport,
} from './viewport.worklet';

const layout = ARENA_LAYOUTS.large;
const portrait = fitViewport({width: 300, height: 540}, layout, false, 20);
const landscape = fitViewport({width: 540, height: 300}, layout, true, 20);

function getPositions(letters, viewport) {
  return [...letters].map(letter =>
    toScreenPosition(getMarker(letter, layout), viewport),
  );
}

it('shows A at the bottom and K on the left in portrait', () => {
  expect(getPositions('AKC', portrait)).toEqual([
    {x: 150, y: 520},
    {x: 50, y: 470},
    {x: 150, y: 20},
  ]);
});

it('shows A on the left and K on top in landscape', () => {
  expect(getPositions('AKC', landscape)).toEqual([
    {x: 20, y: 150},
    {x: 70, y: 50},
    {x: 520, y: 150},
  ]);
});

it('keeps a positive scale in a view smaller than its margins', () => {
  expect(
    fitViewport({width: 10, height: 10}, layout, false, 20).pointsPerMeter,
  ).toBeGreaterThan(0);
});

describe.each([
  ['portrait', portrait],
  ['landscape', landscape],
])('zoom in %s', (_name, fitted) => {
  const anchor = {x: 10, y: 70};

  it('converts a screen position back to its arena point', () => {
    const viewport = zoomViewport(fitted, {scale: 4, offset: {x: -5, y: 20}});

    expect(toArenaPoint(toScreenPosition(anchor, viewport), viewport)).toEqual(
      anchor,
    );
  });

  it('keeps the anchor under the fingers', () => {
    const position = {x: 140, y: 160};

    const viewport = zoomViewport(
      fitted,
      getAnchoredZoom(fitted, 4, anchor, position),
    );

    expect(toScreenPosition(anchor, viewport)).toEqual(position);
  });

  it('limits the scale to 4', () => {
    expect(getAnchoredZoom(fitted, 9, anchor, {x: 0, y: 0}).scale).toBe(4);
  });

  it('returns to the fitted view when pinched below scale 1', () => {
    expect(
      zoomViewport(fitted, getAnchoredZoom(fitted, 0.5, anchor, {x: 0, y: 0})),
    ).toEqual(fitted);
  });
});

describe('a focused zoom', () => {
  const focusOn = letters =>
    getFocusedZoom(
      portrait,
      4,
      [...letters].map(letter => getMarker(letter, layout)),
    );

  it('centres a single point at the chosen scale', () => {
    const viewport = zoomViewport(portrait, focusOn('I'));

    expect(viewport).toMatchObject({
      center: {x: 20, y: 70},
      pointsPerMeter: 20,
    });
  });

  it('zooms out until a long line fits', () => {
    const viewport = zoomViewport(portrait, focusOn('LI'));

    expect(getPositions('IL', viewport)).toEqual([
      {x: 150, y: expect.closeTo(32)},
      {x: 150, y: expect.closeTo(508)},
    ]);
  });
});
