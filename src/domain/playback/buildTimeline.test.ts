import {buildLongTest, buildSteps} from '../../../test/support/builders';
import {getDistance, getTurnAngle, roundPoint} from '../geometry/point.worklet';
import {listParts} from '../steps/parts';
import {resolveSteps} from '../steps/resolveSteps';
import {buildTimeline} from './buildTimeline';
import {getPoseAtTime, getTrail} from './timeline.worklet';

const FRAME_S = 1 / 60;

function buildTestTimeline(steps) {
  return buildTimeline(listParts(resolveSteps(steps, 'large')));
}

function getLargestFrameChange(timeline, getChange) {
  const changes = Array.from(
    {length: timeline.durationS / FRAME_S},
    (_, index) =>
      getChange(
        getPoseAtTime(timeline, index * FRAME_S),
        getPoseAtTime(timeline, (index + 1) * FRAME_S),
      ),
  );
  return Math.max(...changes.map(Math.abs));
}

it.each([
  ['travels at 3 m/s', ['AL'], 10],
  [
    'travels at the same speed in any gait',
    [{letters: 'AL', gait: 'walk'}],
    10,
  ],
  ['holds for 3 s at the end of a halt', [{letters: 'AL', gait: 'halt'}], 13],
  [
    'holds for 3 s in the middle of a step',
    [[{letters: 'AD', gait: 'halt'}, 'DL']],
    13,
  ],
  ['holds for 3 s for a step without a path', ['AL', 'L'], 13],
  [
    'holds once for a halt without a path',
    ['AL', {letters: 'L', gait: 'halt'}],
    13,
  ],
])('%s', (_name, outlines, expectedDurationS) => {
  expect(buildTestTimeline(buildSteps(outlines)).durationS).toBeCloseTo(
    expectedDurationS,
  );
});

it('crosses a gap in a straight line', () => {
  const timeline = buildTestTimeline(buildSteps(['AL', 'PB']));

  expect(roundPoint(getPoseAtTime(timeline, 13))).toEqual({x: 29, y: 30});
});

it('faces forward during a rein back', () => {
  const timeline = buildTestTimeline(
    buildSteps(['AL', {letters: 'L', gait: 'reinBack'}]),
  );

  expect(getPoseAtTime(timeline, 11)).toMatchObject({
    y: expect.closeTo(27),
    horseHeading: expect.closeTo(0),
  });
});

describe('a quarter of the way round a right circle at B', () => {
  const timeline = buildTestTimeline(
    buildSteps([
      {
        letters: 'B',
        figure: {kind: 'circle', direction: 'right', diameterM: 30},
      },
    ]),
  );
  const {horseHeading, carriageHeading} = getPoseAtTime(
    timeline,
    timeline.durationS / 4,
  );

  it('points the horse along the circle', () => {
    expect(Math.abs(getTurnAngle(horseHeading, -Math.PI / 2))).toBeLessThan(
      0.05,
    );
  });

  it('turns the carriage after the horse', () => {
    expect(horseHeading - carriageHeading).toBeGreaterThan(0.1);
  });
});

describe.each([
  ['a whole test', buildLongTest(16).steps],
  ['gaps and reversals', buildSteps(['XGX', 'KA', 'CX', 'XC'])],
])('between two frames of %s', (_name, steps) => {
  const timeline = buildTestTimeline(steps);

  it('never jumps', () => {
    expect(getLargestFrameChange(timeline, getDistance)).toBeLessThan(
      3.01 * FRAME_S,
    );
  });

  it('never spins', () => {
    expect(
      getLargestFrameChange(
        timeline,
        (from, to) => to.horseHeading - from.horseHeading,
      ),
    ).toBeLessThan(1.6 * FRAME_S);
  });
});

it('returns the driven length of the current part as the trail', () => {
  const trail = getTrail(buildTestTimeline(buildSteps(['AL', 'LX'])), 1, 37);

  expect([trail[0], trail.at(-1)]).toEqual([
    {x: 20, y: 30},
    {x: 20, y: 37},
  ]);
});
