import {EMPTY_DRAWING} from 'domain/drawing/drawing';
import {parseSnapshot} from 'domain/snapshot/convertSnapshot';
import {listParts} from 'domain/steps/parts';

import clearedRecords from '../../test/fixtures/format-2/cleared.json';
import snapshot from '../../test/fixtures/format-2/snapshot.json';
import records from '../../test/fixtures/format-2/storage.json';
import {
  addStroke,
  buildDressageTest,
  buildDrawing,
} from '../../test/support/builders';
import {listGaitSummaries, listMarkers} from '../../test/support/describeSteps';
import {changeStep} from '../../test/support/drawingActions';
import {readStoredTest} from '../../test/support/readStoredTest';
import {
  buildRecords,
  changeRecord,
  createDevice,
} from '../../test/support/storedRecords';

// The fixtures are what devices hold. A format change needs a conversion, never an edit to a fixture.

function openTest(recordsByKey = records) {
  return readStoredTest(createDevice(recordsByKey));
}

it('opens the details and the study progress', async () => {
  const test = await openTest();

  expect(test).toMatchObject({
    name: 'Épreuve 2',
    arenaSize: 'large',
    notes: 'Novice',
    stage: 'reviewed',
    lastScorePct: 80,
    reviewedStepIds: test.steps.map(step => step.id),
    resumeStepId: test.steps[1].id,
    drawnStepCount: 2,
  });
});

describe.each([
  ['stored', openTest],
  ['shared', async () => parseSnapshot(snapshot, 2).content],
])('the %s steps', (_source, readTest) => {
  it('have their markers', async () => {
    const {steps} = await readTest();

    expect(listMarkers(steps)).toEqual(['AX', 'XG', 'GC', 'CMBXB', 'HX', 'XK']);
  });

  it('have their gaits, halts and rein backs', async () => {
    const {steps} = await readTest();

    expect(listGaitSummaries(steps)).toEqual([
      'Walk · Halt',
      'Rein back · Collected trot',
      ...Array(4).fill('Collected trot'),
    ]);
  });

  it('have typed text only where it was typed', async () => {
    const {steps} = await readTest();

    expect(steps.filter(step => step.typedText)).toMatchObject([
      {typedText: 'Trot on', notes: 'Look up'},
    ]);
  });

  it('have the lines, figures and line styles of their parts', async () => {
    const {steps} = await readTest();

    expect(listParts(steps)).toMatchObject([
      {drawnPoints: snapshot.paths[0].points},
      {kind: 'halt'},
      {kind: 'reinBack'},
      {endPoint: {x: 20, y: 82}},
      {startPoint: {x: 20, y: 82}},
      {drawnPoints: undefined},
      {
        figure: {kind: 'circle', direction: 'right', diameterM: 20},
        lineStyle: {color: '#1459B8', dash: 'dotted'},
      },
      {drawnPoints: snapshot.paths[4].points, isTidy: true},
      {drawnPoints: snapshot.paths[5].points, isTidy: true},
    ]);
  });
});

describe('the unfinished drawing', () => {
  it('has its steps, pauses, grouping and pen', async () => {
    const {drawing} = await openTest();

    expect(drawing).toMatchObject({
      grouping: 'lifts',
      gaitChoice: {gait: 'extendedTrot', travelIndex: 3},
      lineStyle: {color: '#1B1B1F', dash: 'dashed'},
      steps: [
        {
          typedText: 'Across',
          parts: [
            {isCorrected: true, segmentStarts: [{startsStroke: true}]},
            {ownsTypedText: true, segmentStarts: [{startsStroke: false}]},
            {kind: 'halt'},
          ],
        },
        {parts: [{markers: ['H', 'C', 'M']}]},
      ],
    });
  });

  it('restores the text of its undone step when that is drawn again', async () => {
    const {drawing} = await openTest();

    expect(addStroke(drawing, ['MXK']).steps.at(-1).typedText).toBe('Lengthen');
  });

  it('has its cleared steps', async () => {
    const {drawing} = await openTest(clearedRecords);

    expect(listGaitSummaries(drawing.clearedSteps)).toEqual(['Walk · Halt']);
  });

  it('opens with a text that is over its limit', async () => {
    const drawing = changeStep(buildDrawing(['AX']), 0, {
      typedText: 'x'.repeat(5000),
    });

    const test = await openTest(
      await buildRecords({...buildDressageTest(), drawing}),
    );

    expect(test.drawing).toEqual(drawing);
  });

  it.each([
    ['markers', 'steps', records],
    ['typedMarkers', 'steps', records],
    ['markers', 'clearedSteps', clearedRecords],
  ])(
    'is corrupt with an unknown letter in the %s of its %s',
    async (field, list, recordsByKey) => {
      const damagedRecords = changeRecord(recordsByKey, 'drawing', drawing => {
        drawing[list][0].parts[0][field] = ['Z'];
      });

      expect(await openTest(damagedRecords)).toMatchObject({
        drawing: EMPTY_DRAWING,
        drawingProblem: 'corrupt',
      });
    },
  );
});
