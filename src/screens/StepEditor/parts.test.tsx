import {screen} from '@testing-library/react-native';

import {STROKE_COLORS} from 'domain/steps/pens';

import {buildDressageTest} from '../../../test/support/builders';
import {
  getStepRow,
  renderStepEditor,
  saveAndReadSteps,
} from '../../../test/support/editorActions';
import {tapMarkers} from '../../../test/support/quizActions';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {pressControl} from '../../../test/support/renderApp';

const CIRCLE = {kind: 'circle', direction: 'left', diameterM: 30};
const HALT = {letters: 'X', gait: 'halt'};
const REIN_BACK = {letters: 'X', gait: 'reinBack'};

let services;

async function saveAndReadParts() {
  return (await saveAndReadSteps(services))[0].parts;
}

function listPartLabels() {
  return screen
    .getAllByLabelText(/^Part \d+/)
    .map(({props}) => props.accessibilityLabel);
}

describe('a new step', () => {
  beforeEach(async () => {
    services = await renderStepEditor(buildDressageTest({steps: []}));
  });

  it('starts each further part at the last letter', async () => {
    await tapMarkers('KA');
    await pressControl('Then');
    await pressControl('Circle', 'radio');
    await pressControl('30 m', 'radio');
    await pressControl('Then');
    await tapMarkers('F');

    expect(await saveAndReadParts()).toMatchObject([
      {markers: ['K', 'A']},
      {markers: ['A'], figure: CIRCLE},
      {markers: ['A', 'F']},
    ]);
  });

  it('ignores a tap on the letter that a further part starts at', async () => {
    await tapMarkers('KA');
    await pressControl('Then');

    await tapMarkers('AF');

    expect(listPartLabels()).toEqual(['Part 1, K A', 'Part 2, A F']);
  });

  it('omits a further part that was left empty', async () => {
    await tapMarkers('KA');

    await pressControl('Then');

    expect(await saveAndReadParts()).toHaveLength(1);
  });

  it('says where its line breaks off once a middle part is removed', async () => {
    for (const letters of ['KA', 'F', 'B']) {
      await tapMarkers(letters);
      await pressControl('Then');
    }
    await pressControl('Part 2, A F');

    await pressControl('Remove part 2');

    expect(
      screen.getByText('The line breaks off at A and goes on from F'),
    ).toBeOnTheScreen();
  });

  it('has a gait for each part', async () => {
    await tapMarkers('FB');
    await pressControl('Walk', 'radio');
    await pressControl('Halt', 'switch');
    await pressControl('Then');
    await tapMarkers('M');
    await pressControl('Working trot', 'radio');

    await pressControl('Save');

    expect(getStepRow(1)).toHaveAccessibleName(
      /Walk to B · Halt · Working trot/,
    );
  });

  it('keeps its gait when Halt is switched on', async () => {
    await tapMarkers('AX');
    await pressControl('Collected trot', 'radio');

    await pressControl('Halt', 'switch');

    expect(await saveAndReadParts()).toMatchObject([
      {chosenGait: 'collectedTrot'},
      {kind: 'halt'},
    ]);
  });

  it('halts at its last letter when Halt comes before the letters', async () => {
    await pressControl('Halt', 'switch');

    await tapMarkers('AX');

    expect((await saveAndReadParts())[1]).toEqual({
      kind: 'halt',
      markers: ['X'],
    });
  });

  it.each([
    ['Halt', 'halt'],
    ['Rein back', 'reinBack'],
  ])('is a stop alone with one letter and %s', async (name, kind) => {
    await tapMarkers('X');

    await pressControl(name, 'switch');

    expect(await saveAndReadParts()).toEqual([{kind, markers: ['X']}]);
  });

  it.each([
    ['EBE', /E B E, .*Circle \w+ 40 m at E/],
    ['BXB', /B X B, .*Circle \w+ 20 m at B/],
  ])('offers the circle through %s', async (letters, expectedName) => {
    await tapMarkers(letters);
    await pressControl('Circle', 'radio');

    await pressControl('Save');

    expect(getStepRow(1)).toHaveAccessibleName(expectedName);
  });

  it('can be a serpentine between the quarter lines', async () => {
    await tapMarkers('AC');
    await pressControl('Serpentine', 'radio');

    await pressControl('Quarter lines', 'radio');
    await pressControl('4 loops', 'radio');

    expect((await saveAndReadParts())[0].figure).toMatchObject({
      loopCount: 4,
      widthM: 20,
    });
  });

  it('keeps a chosen pen when its gait changes', async () => {
    await tapMarkers('AX');
    await pressControl('Pen');
    await pressControl('Blue', 'radio');
    await pressControl('Done');

    await pressControl('Walk', 'radio');

    expect((await saveAndReadParts())[0].lineStyle).toEqual({
      color: STROKE_COLORS.blue,
      dash: 'solid',
    });
  });

  it('returns to the pen of its gait on request', async () => {
    await tapMarkers('AX');
    await pressControl('Walk', 'radio');
    await pressControl('Pen');
    await pressControl('Blue', 'radio');

    await pressControl('Use the gait’s pen');

    expect((await saveAndReadParts())[0].lineStyle).toBeUndefined();
  });

  it('names the limit of markers across all its parts', async () => {
    await tapMarkers('EB'.repeat(10));
    await pressControl('Then');

    await tapMarkers('M');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A step can have at most 20 markers',
    );
  });
});

describe('a saved step with three parts', () => {
  beforeEach(async () => {
    services = await renderStepEditor(
      buildDressageTest({
        steps: [['EK', 'KA', {letters: 'A', figure: CIRCLE}, 'AF']],
      }),
      1,
    );
  });

  it('shows two stretches of track as one part', () => {
    expect(listPartLabels()).toEqual([
      'Part 1, E K A',
      'Part 2, A, Circle',
      'Part 3, A F',
    ]);
  });

  it('changes the gait of the selected part only', async () => {
    await pressControl(/^Part 2/);

    await pressControl('Walk', 'radio');

    expect((await saveAndReadParts()).map(part => part.chosenGait)).toEqual([
      'workingTrot',
      'walk',
      'workingTrot',
    ]);
  });

  it('adds a halt after the selected part', async () => {
    await pressControl(/^Part 2/);

    await pressControl('Halt', 'switch');

    expect((await saveAndReadParts())[2]).toEqual({
      kind: 'halt',
      markers: ['A'],
    });
  });

  it('removes the selected part', async () => {
    await pressControl(/^Part 2/);

    await pressControl('Remove part 2');

    expect(listPartLabels()).toEqual(['Part 1, E K A', 'Part 2, A F']);
  });
});

it('removes a halt when its switch is turned off', async () => {
  services = await renderStepEditor(
    buildDressageTest({steps: [['AX', HALT, REIN_BACK]]}),
    1,
  );

  await pressControl('Halt', 'switch');

  expect(await saveAndReadParts()).toMatchObject([
    {kind: 'travel'},
    {kind: 'reinBack'},
  ]);
});

it.each([
  ['parts that are shown as one', ['BF', 'FAK']],
  ['a halt alone', [HALT]],
  ['a halt before its line', [HALT, 'XC']],
  ['two halts around a rein back', ['AX', HALT, REIN_BACK, HALT]],
])(
  'makes no edit when a step with %s is saved unchanged',
  async (_name, parts) => {
    const test = buildDressageTest({stage: 'learned', steps: [parts]});
    services = await renderStepEditor(test, 1);

    await pressControl('Save');

    const {stage, steps} = await readStoredTest(services);
    expect({stage, steps}).toEqual({stage: 'learned', steps: test.steps});
  },
);
