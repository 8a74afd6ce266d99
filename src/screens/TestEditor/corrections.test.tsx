import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {
  chooseStepOption,
  getStepRow,
  listShownSteps,
  renderTestEditor,
  swipeStep,
} from '../../../test/support/editorActions';
import {tapMarkers} from '../../../test/support/quizActions';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {pressControl} from '../../../test/support/renderApp';

const CIRCLE_AT_B = {
  letters: 'B',
  figure: {kind: 'circle', direction: 'right', diameterM: 40},
};

function renderSteps(steps) {
  return renderTestEditor(buildDressageTest({steps}));
}

async function drawStep(letters) {
  await drawStroke(buildSamples([letters]));
  await pressControl('Done');
}

it.each([
  [
    'a halt',
    ['BF', {letters: 'FAK', gait: 'halt'}],
    /B F A K, Working trot · Halt,/,
  ],
  [
    'both gaits',
    ['CM', {letters: 'MXK', gait: 'extendedTrot'}],
    /Working trot to M · Extended trot,/,
  ],
  [
    'a halt and its rein back',
    [
      {letters: 'X', gait: 'halt'},
      {letters: 'X', gait: 'reinBack'},
    ],
    /Halt · Rein back, Halt at X, rein back$/,
  ],
  [
    'two equal circles',
    [CIRCLE_AT_B, CIRCLE_AT_B],
    /Circle right 40 m at B, twice$/,
  ],
])('keeps %s in a join', async (_name, steps, expectedName) => {
  await renderSteps(steps);

  await chooseStepOption(2, 'Join previous');

  expect(getStepRow(1)).toHaveAccessibleName(expectedName);
});

it('leaves typed text with the first piece of a split', async () => {
  await renderSteps([{letters: 'AX', gait: 'halt', text: 'Enter'}]);

  await chooseStepOption(1, 'Split');
  await pressControl('Split before the halt at X');

  expect(getStepRow(1)).toHaveAccessibleName(
    'Step 1, A X, Working trot, Enter',
  );
  expect(getStepRow(2)).toHaveAccessibleName('Step 2, X, Halt, Halt at X');
});

describe('suggested text', () => {
  it('follows a delete of the step before', async () => {
    await renderSteps(['MC', 'XC', 'CH']);
    expect(getStepRow(3)).toHaveAccessibleName(/Track left/);

    await swipeStep(2);

    expect(getStepRow(2)).toHaveAccessibleName(/Follow the track$/);
  });

  it('follows a move', async () => {
    await renderSteps(['AX', 'KA']);

    await chooseStepOption(1, 'Move down');

    expect(getStepRow(2)).toHaveAccessibleName(/Down the centre line/);
  });

  it('follows an insertion', async () => {
    await renderSteps(['AX', 'CH']);

    await chooseStepOption(1, 'Add a step after');
    await tapMarkers('XC');
    await pressControl('Save');

    expect(getStepRow(3)).toHaveAccessibleName(/Track left/);
  });
});

describe('Redraw', () => {
  const diagonal = {letters: 'HF', gait: 'mediumTrot', text: 'Lengthen'};

  it('keeps the letters, gait and text of the same route', async () => {
    await renderSteps([diagonal]);

    await chooseStepOption(1, 'Redraw');
    await drawStep('HXF');

    expect(getStepRow(1)).toHaveAccessibleName(
      'Step 1, H F, Medium trot, Lengthen',
    );
  });

  it('changes no other step', async () => {
    const test = buildDressageTest({steps: ['CH', diagonal, 'FA']});
    const services = await renderTestEditor(test);

    await chooseStepOption(2, 'Redraw');
    await drawStep('HEK');

    const {steps} = await readStoredTest(services);
    expect(listShownSteps()[1]).toBe('2 H E K');
    expect([steps[0], steps[2]]).toEqual([test.steps[0], test.steps[2]]);
  });
});

it('inserts a step that is drawn after another, in the gait before it', async () => {
  await renderSteps([{letters: 'CH', gait: 'walk'}, 'FA']);

  await chooseStepOption(1, 'Draw a step after');
  await drawStep('HXF');

  expect(listShownSteps()).toEqual(['1 C H', '2 H X F', '3 F A']);
  expect(getStepRow(2)).toHaveAccessibleName(/, Walk,/);
});
