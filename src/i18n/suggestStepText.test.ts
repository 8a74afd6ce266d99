import {buildSteps} from '../../test/support/builders';
import {suggestStepText} from './suggestStepText';

it.each([
  [['AX'], 'Enter at A'],
  [['FA', 'AX'], 'Down the centre line'],
  [['AXC', 'CH'], 'Track left'],
  [['AXC', 'CM'], 'Track right'],
  [['EXB', 'BM'], 'Track left'],
  [['MXK', 'KAF'], 'Follow the track'],
  [['MXK'], 'Change rein'],
  [['KB'], 'Change rein'],
  [['EXB'], 'Across the arena'],
  [['XM'], 'Return to the track at M'],
  [['KX'], 'To the centre line at X'],
  [['CB'], 'From C to B'],
  [['AK', 'KVXRM'], 'Change rein'],
  [['AX', 'XCM'], 'Down the centre line. Track right'],
  [['MF', {letters: 'FAX', gait: 'halt'}], 'Down the centre line, halt at X'],
  [['KXH'], 'From K through X to H'],
  [[{letters: 'AX', gait: 'halt'}], 'Enter at A, halt at X'],
  [[{letters: 'X', gait: 'halt'}], 'Halt at X'],
  [['AX', {letters: 'X', gait: 'reinBack'}], 'Rein back'],
  [
    [
      {
        letters: 'B',
        figure: {kind: 'circle', direction: 'right', diameterM: 30},
      },
    ],
    'Circle right 30 m',
  ],
  [
    [
      {
        letters: 'VL',
        figure: {kind: 'halfCircle', direction: 'left', diameterM: 20},
      },
    ],
    'Half circle left 20 m',
  ],
  [
    [
      {
        letters: 'AC',
        figure: {kind: 'serpentine', direction: 'left', loopCount: 3},
      },
    ],
    'Serpentine, 3 loops',
  ],
  [
    [{letters: 'HK', figure: {kind: 'deviation', depthM: 10}}],
    '10 m deviation',
  ],
])('suggests for the last step of %j the text %j', (outlines, expectedText) => {
  const steps = buildSteps(outlines);

  expect(
    suggestStepText(steps.at(-1), {
      arenaSize: 'large',
      previousSteps: steps.slice(0, -1),
    }),
  ).toBe(expectedText);
});

it('suggests plain text for a drawn line that fits no figure', () => {
  const [step] = buildSteps(['KM']);

  expect(
    suggestStepText(
      {...step, path: {...step.path, source: 'drawn'}},
      {arenaSize: 'large', previousSteps: []},
    ),
  ).toBe('From K to M');
});
