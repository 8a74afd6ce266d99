import {createStep} from 'domain/steps/parts';

import {buildSteps} from '../../test/support/builders';
import {
  buildCircle,
  buildHalfCircle,
  buildSerpentine,
  listGaitSummaries,
  listTexts,
} from '../../test/support/describeSteps';

const HALT_AT_X = {letters: 'X', gait: 'halt'};
const REIN_BACK_AT_X = {letters: 'X', gait: 'reinBack'};
const CIRCLE_AT_B = buildCircle('B', 'right', 40);
const WALK_HALT_TROT = [
  {letters: 'FB', gait: 'walk'},
  {letters: 'B', gait: 'halt'},
  {letters: 'BMCH', gait: 'workingTrot'},
];
const LINE_PAST_X = {
  kind: 'travel',
  markers: ['X'],
  figure: {kind: 'line'},
  endPoint: {x: 20, y: 53},
};
const WALK_SHORT_OF_E = {
  kind: 'travel',
  markers: ['K', 'E'],
  chosenGait: 'walk',
  figure: {kind: 'track'},
  endPoint: {x: 0, y: 29},
};

describe('suggested text', () => {
  it.each([
    ['Enter at A', ['AX']],
    ['Enter at A, halt at X', [['AX', HALT_AT_X]]],
    ['Down the centre line', ['FA', 'AX']],
    ['Down the centre line, track right at C', ['AX', 'XCMB']],
    ['Down the centre line at A', ['HE', 'EKAX']],
    ['Track left', ['AXC', 'CH']],
    ['Track right', ['AXC', 'CM']],
    ['Track left', ['EXB', 'BM']],
    ['Follow the track', ['MXK', 'KAF']],
    ['Follow the track', ['MB']],
    ['Circle right 40 m at B', [['MB', CIRCLE_AT_B]]],
    ['Follow the track, halt at B', ['AF', WALK_HALT_TROT]],
    ['Change rein', ['MXK']],
    ['Change rein', ['KB']],
    ['Change rein', [['KX', {letters: 'XM', gait: 'walk'}]]],
    ['Change rein at M', ['HC', 'CMXK']],
    ['Across the arena', ['BXE']],
    ['To the centre line at X, return to the track at H', ['KXH']],
    ['Turn right at X', ['AX', 'XB']],
    ['From C to B', ['CB']],
    ['Halt at X', [HALT_AT_X]],
    ['Rein back at X', ['AX', REIN_BACK_AT_X]],
    [
      'Turn left at B, halt at X, rein back',
      ['AF', ['FBX', HALT_AT_X, REIN_BACK_AT_X]],
    ],
    [
      'Circle left 30 m at A',
      ['MXK', ['KA', buildCircle('A', 'left', 30), 'AF']],
    ],
    ['Circle right 40 m at B, twice', [[CIRCLE_AT_B, CIRCLE_AT_B]]],
    ['Circle right 40 m at B, 3 times', [Array(3).fill(CIRCLE_AT_B)]],
    [
      'Circle left 20 m at X, circle right 20 m',
      [[buildCircle('X', 'left', 20), buildCircle('X', 'right', 20)]],
    ],
    [
      'Circle right 40 m at B',
      [
        [
          buildHalfCircle('BE', 'right', 40),
          buildHalfCircle('EB', 'right', 40),
        ],
      ],
    ],
    ['Half circle left 20 m', [buildHalfCircle('VL', 'left', 20)]],
    [
      'Half circle left 20 m at M, return to the track at B',
      ['FB', ['BM', buildHalfCircle('MG', 'left', 20), 'GB']],
    ],
    ['Serpentine of 3 loops, starting left', [buildSerpentine('left')]],
    [
      'Serpentine of 4 loops between the quarter lines, starting right',
      [
        {
          letters: 'CA',
          figure: {
            kind: 'serpentine',
            direction: 'right',
            loopCount: 4,
            widthM: 20,
          },
        },
      ],
    ],
    [
      '10 m deviation',
      [{letters: 'HK', figure: {kind: 'deviation', depthM: 10}}],
    ],
  ])('is %j for the last step of %j', (expectedText, outlines) => {
    expect(listTexts(buildSteps(outlines)).at(-1)).toBe(expectedText);
  });

  it.each([
    ['Down the centre line to between X and G', 'AX', [LINE_PAST_X]],
    [
      'Down the centre line, halt between X and G',
      'AX',
      [LINE_PAST_X, {kind: 'halt', markers: ['X']}],
    ],
    ['Follow the track to between K and E', 'AK', [WALK_SHORT_OF_E]],
  ])('names both letters in %j', (expectedText, previousLetters, parts) => {
    const steps = [...buildSteps([previousLetters]), createStep({parts})];

    expect(listTexts(steps, 'small')[1]).toBe(expectedText);
  });

  it.each([
    [
      'Along the diagonal to between K and X',
      {markers: ['K'], endPoint: {x: 10, y: 30}},
    ],
    [
      'Change rein to between X and M',
      {markers: [...'KXM'], endPoint: {x: 34, y: 78}},
    ],
    [
      'Down the quarter line to between H and C',
      {
        markers: [...'AC'],
        startPoint: {x: 11, y: 0},
        endPoint: {x: 10, y: 100},
      },
    ],
  ])('is %j for the line %j', (expectedText, ends) => {
    const parts = [{kind: 'travel', figure: {kind: 'line'}, ...ends}];

    expect(listTexts([createStep({parts})])).toEqual([expectedText]);
  });

  it('is cut to the limit of a step’s text', () => {
    const circles = Array.from({length: 20}, (_, index) =>
      buildCircle('X', index % 2 ? 'left' : 'right', 20),
    );

    expect(listTexts(buildSteps([circles]))[0]).toHaveLength(300);
  });

  it('follows a step that is moved', () => {
    const [enter, centerLine, trackLeft] = buildSteps(['AX', 'XC', 'CH']);

    expect(listTexts([trackLeft, enter, centerLine])).toEqual([
      'Follow the track',
      'Down the centre line',
      'Down the centre line',
    ]);
  });

  it('is overridden by typed text', () => {
    expect(listTexts(buildSteps([{letters: 'AX', text: 'Look up'}]))).toEqual([
      'Look up',
    ]);
  });
});

describe('the gait summary', () => {
  it.each([
    ['Working trot', ['KA', 'AF']],
    ['Working trot · Halt · Rein back', ['AX', HALT_AT_X, REIN_BACK_AT_X]],
    ['Walk to B · Halt · Working trot', WALK_HALT_TROT],
  ])('is %j', (expectedSummary, outline) => {
    expect(listGaitSummaries(buildSteps([outline]))).toEqual([expectedSummary]);
  });

  it('names both letters of a transition between them', () => {
    const trot = {
      kind: 'travel',
      markers: ['E', 'H'],
      chosenGait: 'workingTrot',
    };

    expect(
      listGaitSummaries(
        [createStep({parts: [WALK_SHORT_OF_E, trot]})],
        'small',
      ),
    ).toEqual(['Walk to between K and E · Working trot']);
  });
});
