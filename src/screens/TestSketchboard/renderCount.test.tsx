import {ArenaSvg} from 'components/arena/Arena/ArenaSvg';

import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import {startStroke} from '../../../test/support/canvasTouches';
import {
  advanceTime,
  pressControl,
  renderTestScreen,
} from '../../../test/support/renderApp';

// Every layer of the arena renders through ArenaSvg.
jest.mock('components/arena/Arena/ArenaSvg', () => ({
  ArenaSvg: jest.fn(
    jest.requireActual('components/arena/Arena/ArenaSvg').ArenaSvg,
  ),
}));

const SAMPLE_COUNT = 200;
const samples = buildSamples(['AKHCMFAKXM']).slice(0, SAMPLE_COUNT);

function countRenders(testId) {
  return ArenaSvg.mock.calls.filter(([props]) => props.testID === testId)
    .length;
}

beforeEach(() =>
  renderTestScreen(buildDressageTest({steps: ['AX', 'XC']}), 'Sketchboard'),
);

describe('while drawing 200 samples', () => {
  beforeEach(async () => {
    await pressControl('Draw', 'radio');
    ArenaSvg.mockClear();
    await startStroke(samples);
  });

  it('does not re-render the arena or the saved paths', () => {
    expect([
      countRenders('arena-ground'),
      countRenders('lines-history'),
    ]).toEqual([0, 0]);
  });

  it('renders the stroke once for each full batch of 50 samples after the first', () => {
    expect(countRenders('lines-trail')).toBe(3);
  });
});

it('does not redraw the covered Test Detail and Test List at a pause', async () => {
  await pressControl('Draw', 'radio');
  ArenaSvg.mockClear();

  await startStroke(buildSamples(['CM', 'MXK', 'KAF']));

  expect(['lines-diagram', 'thumbnail'].map(countRenders)).toEqual([0, 0]);
});

describe('while playing', () => {
  beforeEach(async () => {
    await pressControl('Animate', 'radio');
    await pressControl('Play');
    ArenaSvg.mockClear();
  });

  it('renders no layer during a step', async () => {
    await advanceTime(10000);

    expect(ArenaSvg).not.toHaveBeenCalled();
  });

  it('re-renders only the current step at a step boundary', async () => {
    await advanceTime(20000);

    expect(
      ['arena-ground', 'lines-background', 'lines-upcoming'].map(countRenders),
    ).toEqual([0, 0, 1]);
  });
});
