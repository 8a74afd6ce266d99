import {screen} from '@testing-library/react-native';

import {EMPTY_DRAWING} from 'domain/drawing/drawing';

import {getRenderedLines} from '../../../test/support/arenaQueries';
import {
  addStroke,
  buildDrawing,
  buildSamples,
  buildSteps,
} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {
  buildCircle,
  buildSerpentine,
  listGaitSummaries,
  listLines,
  listMarkers,
  listTexts,
} from '../../../test/support/describeSteps';
import {pressControl, typeText} from '../../../test/support/renderApp';
import {
  chooseCorrection,
  openSplit,
  reopenSplitAfterRestart,
  runInDraw,
  saveSteps,
} from '../../../test/support/splitActions';

const AT_LIFTS = {...EMPTY_DRAWING, grouping: 'lifts'};
const CIRCLE = buildCircle('B', 'right', 20);

async function correctMarkers(letters) {
  await chooseCorrection('Correct markers');
  while (!screen.queryByText('Tap the letters')) {
    await pressControl('Remove the last marker');
  }
  for (const letter of letters) {
    await pressControl(`Marker ${letter}`);
  }
  await pressControl('Done');
}

async function drawStep(correctionName, outline) {
  await chooseCorrection(correctionName);
  await drawStroke(buildSamples([outline]));
  await pressControl('Done');
}

describe('Correct markers', () => {
  it('keeps a circle that is respelled as B X B', async () => {
    await openSplit(buildDrawing([CIRCLE]));

    await correctMarkers('BXB');

    const steps = await saveSteps();
    expect(listMarkers(steps)).toEqual(['BXB']);
    expect(listTexts(steps)).toEqual(['Circle right 20 m at B']);
  });

  it('keeps the tidy line on the track when B F A is respelled as B A', async () => {
    await openSplit(buildDrawing(['BFA']));
    await pressControl(/^At lifts/, 'radio');
    await pressControl('Tidy', 'switch');

    await correctMarkers('BA');

    const steps = await saveSteps();
    expect(listMarkers(steps)).toEqual(['BA']);
    expect(listLines(steps)).toEqual(listLines(buildSteps(['BFA'])));
  });

  it('moves the start of the next step with a changed end', async () => {
    await openSplit(buildDrawing(['AX', 'XC']));

    await correctMarkers('AI');

    expect(listMarkers(await saveSteps())).toEqual(['AI', 'IC']);
  });

  it('is restored after an undo and drawing the same line again', async () => {
    await openSplit(buildDrawing(['BFA']));
    await pressControl(/^At lifts/, 'radio');
    await correctMarkers('BA');

    await runInDraw(async () => {
      await pressControl('Undo');
      await drawStroke(buildSamples(['BFA']));
    });

    expect(listMarkers(await saveSteps())).toEqual(['BA']);
  });
});

describe('Change figure', () => {
  it.each(['left', 'right'])(
    'does not mirror a serpentine that was drawn to the %s',
    async direction => {
      const serpentine = buildSerpentine(direction);
      await openSplit(buildDrawing([serpentine]));

      await chooseCorrection('Change figure');
      await pressControl('None', 'radio');
      await pressControl('Serpentine', 'radio');
      await pressControl('Done');

      expect((await saveSteps())[0].parts[0].figure).toEqual(serpentine.figure);
    },
  );

  describe('in a step of three parts', () => {
    beforeEach(async () => {
      await openSplit(addStroke(AT_LIFTS, ['MB', CIRCLE, 'BF']));
      await chooseCorrection('Change figure');
    });

    it('starts with the curved part', async () => {
      await pressControl('25 m', 'radio');
      await pressControl('Done');

      expect((await saveSteps())[0].parts[1].figure.diameterM).toBe(25);
    });

    it('changes any other part', async () => {
      await pressControl('Part 3, B F');
      await pressControl('Deviation', 'radio');
      await pressControl('Done');

      expect(
        (await saveSteps())[0].parts.map(part => part.figure.kind),
      ).toEqual(['track', 'circle', 'deviation']);
    });
  });
});

describe('Redraw', () => {
  beforeEach(() => openSplit(buildDrawing(['HXF', 'FA'])));

  it('replaces only the selected step', async () => {
    await drawStep('Redraw', 'MBF');

    expect(listMarkers(await saveSteps())).toEqual(['MBF', 'FA']);
  });

  it('captions the new line with the halt that it keeps', async () => {
    await pressControl('Halt', 'switch');
    await chooseCorrection('Redraw');

    await drawStroke(buildSamples(['HXF']));

    expect(screen.getByTestId('drawing-caption')).toHaveTextContent(
      /Change rein, halt at F/,
    );
  });

  it('keeps the text and the gait of the same route', async () => {
    await typeText('Step text', 'Lengthen');
    await pressControl('Extended trot', 'radio');

    await drawStep('Redraw', 'HXF');

    expect((await saveSteps())[0]).toMatchObject({
      typedText: 'Lengthen',
      parts: [{chosenGait: 'extendedTrot'}],
    });
  });
});

describe('Draw a step after', () => {
  it('inserts a step after the selected one', async () => {
    await openSplit(buildDrawing(['MB', 'BF']));

    await drawStep('Draw a step after', CIRCLE);

    expect(listMarkers(await saveSteps())).toEqual(['MB', 'B', 'BF']);
  });

  it('names the limit of a full drawing and keeps the new stroke', async () => {
    await openSplit({
      ...EMPTY_DRAWING,
      steps: buildSteps(Array(12).fill(Array(20).fill(CIRCLE))),
    });

    await drawStep('Draw a step after', 'BF');

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 240/);
    expect(screen.getByText('B F')).toBeOnTheScreen();
  });
});

describe('Remove step', () => {
  beforeEach(() => openSplit(buildDrawing(['AX', 'XC'])));

  it('removes the line from the Sketchboard', async () => {
    await chooseCorrection('Remove step');

    await pressControl('Back');
    expect(getRenderedLines('drawing').map(line => line.d)).toEqual([
      'M20 50L20 100',
    ]);
  });

  it('leaves the next step its gait', async () => {
    await pressControl('Walk', 'radio');

    await chooseCorrection('Remove step');

    expect(listGaitSummaries(await saveSteps())).toEqual(['Walk']);
  });

  it('can be undone after the last step', async () => {
    await chooseCorrection('Remove step');
    await chooseCorrection('Remove step');

    await pressControl('Undo');

    expect(listMarkers(await saveSteps())).toEqual(['XC']);
  });
});

it('removes a step from a drawing that stays over the part limit', async () => {
  await openSplit({
    ...EMPTY_DRAWING,
    steps: buildSteps(Array(14).fill(Array(20).fill(CIRCLE))),
  });

  await chooseCorrection('Remove step');

  expect(screen.getByText('13 steps found')).toBeOnTheScreen();
});

describe.each([
  ['Correct markers', () => correctMarkers('MRB'), ['MRB', 'BF']],
  ['Redraw', () => drawStep('Redraw', 'XB'), ['XB', 'BF']],
  [
    'Draw a step after',
    () => drawStep('Draw a step after', CIRCLE),
    ['MB', 'B', 'BF'],
  ],
  ['Remove step', () => chooseCorrection('Remove step'), ['BF']],
])('the result of %s', (_name, correctStep, expectedMarkers) => {
  beforeEach(async () => {
    await openSplit(buildDrawing(['MB', 'BF']));
    await correctStep();
  });

  it('can be undone', async () => {
    await pressControl('Undo');

    expect(listMarkers(await saveSteps())).toEqual(['MB', 'BF']);
  });

  it('persists across a restart', async () => {
    await reopenSplitAfterRestart();

    expect(listMarkers(await saveSteps())).toEqual(expectedMarkers);
  });
});
