import {
  buildDressageTest,
  buildSamples,
  markPathsAsDrawn,
} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {
  getStepRow,
  listShownSteps,
  renderStepEditor,
  replaceMarkers,
  saveAndReadSteps,
} from '../../../test/support/editorActions';
import {tapMarkers} from '../../../test/support/quizActions';
import {pressControl} from '../../../test/support/renderApp';

const CIRCLE_AT_B = {
  letters: 'B',
  figure: {kind: 'circle', direction: 'right', diameterM: 20},
};
const DEVIATION = {letters: 'HK', figure: {kind: 'deviation', depthM: 10}};

let services;

/** Resolves to the first part of the step. */
async function openDrawnStep(outline) {
  const test = markPathsAsDrawn(buildDressageTest({steps: [outline]}));
  services = await renderStepEditor(test, 1);
  return test.steps[0].parts[0];
}

async function saveAndReadPart() {
  return (await saveAndReadSteps(services))[0].parts[0];
}

async function redrawPath(outlines) {
  await pressControl('Redraw path');
  await drawStroke(buildSamples(outlines));
  await pressControl('Done');
}

describe('Redraw path', () => {
  it('gives a new step its markers and text, in the chosen gait', async () => {
    await renderStepEditor(buildDressageTest({steps: []}));
    await pressControl('Walk', 'radio');

    await redrawPath(['KXM']);
    await pressControl('Save');

    expect(getStepRow(1)).toHaveAccessibleName(
      'Step 1, K X M, Walk, Change rein',
    );
  });

  it('keeps the text of H F when it is drawn as the same diagonal', async () => {
    await renderStepEditor(buildDressageTest({steps: ['HF']}), 1);

    await redrawPath(['HXF']);
    await pressControl('Save');

    expect(getStepRow(1)).toHaveAccessibleName(
      'Step 1, H F, Working trot, Change rein',
    );
  });

  it('moves a halt to the end of another route', async () => {
    await renderStepEditor(
      buildDressageTest({steps: [{letters: 'AX', gait: 'halt'}]}),
      1,
    );

    await redrawPath(['AG']);
    await pressControl('Save');

    expect(getStepRow(1)).toHaveAccessibleName(/halt at G$/);
  });
});

describe('a drawn step', () => {
  it.each([
    ['B A', 'BFA'],
    ['B X B', CIRCLE_AT_B],
    ['H E K', DEVIATION],
  ])(
    'keeps its line and figure when it is respelled as %s',
    async (markers, outline) => {
      const {drawnPoints, figure} = await openDrawnStep(outline);

      await replaceMarkers(markers.replaceAll(' ', ''));

      expect(await saveAndReadPart()).toMatchObject({drawnPoints, figure});
      expect(listShownSteps()).toEqual([`1 ${markers}`]);
    },
  );

  it('keeps its line when a gait is chosen in the middle of respelling', async () => {
    const {drawnPoints} = await openDrawnStep(CIRCLE_AT_B);

    await tapMarkers('X');
    await pressControl('Walk', 'radio');
    await tapMarkers('B');

    expect(await saveAndReadPart()).toMatchObject({
      drawnPoints,
      chosenGait: 'walk',
    });
  });

  it('extends its line to a further letter', async () => {
    await openDrawnStep('MF');

    await tapMarkers('A');

    expect((await saveAndReadPart()).drawnPoints.at(-1)).toEqual({x: 20, y: 0});
  });

  it('returns to the marker path with its figure', async () => {
    await openDrawnStep(DEVIATION);

    await pressControl('Use marker path');

    expect(await saveAndReadPart()).toEqual(
      buildDressageTest({steps: [DEVIATION]}).steps[0].parts[0],
    );
  });
});
