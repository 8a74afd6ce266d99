import {findDrawingProblem} from 'domain/drawing/drawing';
import {regroupSteps} from 'domain/drawing/grouping';
import {undoInput} from 'domain/drawing/history';
import {listParts} from 'domain/steps/parts';

import records from '../../../test/fixtures/format-1/drawing.json';
import {addStroke, buildSamples} from '../../../test/support/builders';
import {
  listGaitSummaries,
  listMarkers,
} from '../../../test/support/describeSteps';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  changeRecord,
  createDevice,
  getRecord,
} from '../../../test/support/storedRecords';

// The fixture's strokes: A X C with a pause at X; C to A with a circle at B; E X; A K; K X M; M C H; H X F.
// In Split, E X and H X F were removed, X C was split at G, and K X M was joined with M C H.
const STORED_MARKERS = 'AX XG GC CM MB B BF FDA A A AK KXMCH'.split(' ');

const CONTEXT = {arenaSize: 'small', previousSteps: []};

function buildStroke(letters) {
  return {
    color: '#C91D24',
    dash: 'solid',
    points: buildSamples([letters], 'small'),
  };
}

/** `mutateStrokes` simulates what the user did on the Sketchboard after the last visit to Split. */
async function openDrawing(mutateStrokes = () => {}) {
  const changedRecords = changeRecord(records, 'drawing', ({strokes}) =>
    mutateStrokes(strokes),
  );
  return (await readStoredTest(createDevice(changedRecords))).drawing;
}

describe('a drawing whose strokes are unchanged since Split', () => {
  it('has its splits, joins, added stops and corrected markers, and no removed step', async () => {
    const {steps} = await openDrawing();

    expect(listMarkers(steps, 'small')).toEqual(STORED_MARKERS);
  });

  it('has its names', async () => {
    const {steps} = await openDrawing();

    expect(steps.map(step => step.typedText)).toEqual([
      'Enter and salute',
      ...Array(10),
      'Lengthen',
    ]);
  });

  it('has its gaits', async () => {
    const {steps} = await openDrawing();

    expect(listGaitSummaries(steps, 'small')).toEqual([
      'Working trot · Halt',
      ...Array(7).fill('Walk'),
      'Halt',
      'Rein back',
      'Walk',
      'Extended trot',
    ]);
  });

  it('has its lines and figures', async () => {
    const paths = getRecord(records, 'split')
      .steps.flatMap(step => step.parts ?? step)
      .flatMap(route => route.path ?? []);

    const {steps} = await openDrawing();

    expect(
      listParts(steps)
        .filter(part => part.drawnPoints)
        .map(({drawnPoints, figure}) => [drawnPoints, figure]),
    ).toEqual(paths.map(({points, figure}) => [points, figure]));
  });

  it('has a line style only where the default pen was changed', async () => {
    const {steps} = await openDrawing();

    expect(listParts(steps).filter(part => part.lineStyle)).toMatchObject([
      {markers: ['A', 'K'], lineStyle: {color: '#1459B8', dash: 'dotted'}},
    ]);
  });

  it('is undone back to each pause and lift', async () => {
    let drawing = await openDrawing();
    const lastMarkers = [];

    while (drawing.steps.length > 0) {
      lastMarkers.push(listMarkers(drawing.steps, 'small').at(-1));
      drawing = undoInput(drawing, CONTEXT).drawing;
    }

    expect(lastMarkers).toEqual([
      'KXMCH',
      'KXM',
      'AK',
      'A',
      'A',
      'FDA',
      'GC',
      'AX',
      'AX',
    ]);
  });

  it('keeps its joins and splits through a change of grouping', async () => {
    const {steps} = await openDrawing();

    const regroupedSteps = regroupSteps(
      regroupSteps(steps, 'lifts'),
      'corners',
    );

    expect(listMarkers(regroupedSteps, 'small')).toEqual(STORED_MARKERS);
  });
});

describe('a drawing whose strokes have changed since Split', () => {
  it('has a later stroke after the stored steps', async () => {
    const {steps} = await openDrawing(strokes =>
      strokes.push(buildStroke('FAK')),
    );

    expect(listMarkers(steps, 'small')).toEqual([...STORED_MARKERS, 'FAK']);
  });

  it('has a removed step that was undone and drawn again', async () => {
    const {steps} = await openDrawing(strokes =>
      strokes.splice(-1, 1, buildStroke('HXF')),
    );

    expect(listMarkers(steps, 'small')).toEqual([...STORED_MARKERS, 'HXF']);
  });

  it('keeps the corrections of a step that was extended by 2 m', async () => {
    const {steps} = await openDrawing(strokes => {
      strokes.at(-1).points = [70, 68].map(y => ({x: 0, y, timeMs: 70 - y}));
    });

    expect(listMarkers(steps, 'small')).toEqual(STORED_MARKERS);
    expect(listParts(steps).at(-1).drawnPoints.at(-1)).toEqual({x: 0, y: 68});
  });

  it.each([
    ['half undone', strokes => strokes.splice(-2)],
    ['drawn again', strokes => strokes.splice(-3, 3, buildStroke('KXM'))],
  ])(
    'keeps the name and gait of a join that was %s',
    async (_change, mutateStrokes) => {
      const {steps} = await openDrawing(mutateStrokes);

      expect(steps.at(-1)).toMatchObject({
        typedText: 'Lengthen',
        parts: [{markers: [...'KXM'], chosenGait: 'extendedTrot'}],
      });
    },
  );

  it('has no step whose stroke was undone', async () => {
    const {steps} = await openDrawing(strokes => strokes.splice(1));

    expect(listMarkers(steps, 'small')).toEqual(['AX', 'XG', 'GC']);
  });

  it('restores the name of an undone step when it is drawn again', async () => {
    const drawing = await openDrawing(strokes => strokes.splice(-3));

    const {steps} = addStroke(drawing, ['KXM', 'MCH'], 'small');

    expect(steps.at(-1).typedText).toBe('Lengthen');
  });

  it('keeps every part when it has more parts than the limit', async () => {
    const newStrokes = Array(250).fill(buildStroke('AX'));

    const {steps} = await openDrawing(strokes => strokes.push(...newStrokes));

    expect(steps).toHaveLength(STORED_MARKERS.length + 250);
    expect(findDrawingProblem(steps)).toBe('tooManyParts');
  });
});

it('recognises every stroke of a drawing that has no split record', async () => {
  const entries = Object.entries(records).filter(
    ([key]) => !key.endsWith(':split'),
  );

  const {drawing} = await readStoredTest(
    createDevice(Object.fromEntries(entries)),
  );

  expect(listMarkers(drawing.steps, 'small')).toEqual(
    expect.arrayContaining(['AX', 'XC', 'B', 'EX', 'AK', 'KXM', 'MCH', 'HXF']),
  );
});

it('reports a split record with a letter that the arena lacks as corrupt', async () => {
  const damagedRecords = changeRecord(records, 'split', ({steps}) => {
    steps.at(-1).parts[0].markers = ['V'];
  });

  const {drawingProblem} = await readStoredTest(createDevice(damagedRecords));

  expect(drawingProblem).toBe('corrupt');
});

it('does not apply a remaining split record to a format 2 drawing', async () => {
  const newRecords = changeRecord(records, 'drawing', record => {
    Object.assign(record, {
      schemaVersion: 2,
      steps: [],
      grouping: 'lifts',
      strokes: undefined,
    });
  });

  const {drawing} = await readStoredTest(createDevice(newRecords));

  expect(drawing).toEqual({steps: [], grouping: 'lifts', undoneSteps: []});
});
