import {buildDrawing, buildDressageTest} from '../../../test/support/builders';
import {failStorageWrites} from '../../browser/pageScripts';
import type {Scene} from '../types';

export const captureScene: Scene = async ({
  test,
  openPreview,
  captureScreen,
  captureWithKeyboard,
}) => {
  let preview = await openPreview();
  await captureScreen('list-empty');
  await preview.tapControl('New test');
  await preview.tapControl('Draw path');
  await captureScreen('new-test-error');
  await preview.fillField('Name', test.name);
  await captureScreen('new-test');
  await captureWithKeyboard('new-test');
  await preview.tapControl('Back');
  await captureScreen('new-test-discard');

  const learnedTest = buildDressageTest({
    name: 'Club evening',
    arenaSize: 'small',
    stage: 'learned',
    lastStudiedAt: new Date().toISOString(),
  });
  const testInProgress = {
    ...test,
    reviewedStepIds: test.steps.slice(0, 4).map(step => step.id),
    drawing: buildDrawing(['GC', 'CHE', 'EXB']),
  };
  const draftTest = {
    ...buildDressageTest({steps: []}),
    drawing: buildDrawing(['AC', 'CM', 'MXK']),
  };
  preview = await openPreview({
    tests: [testInProgress, learnedTest, draftTest],
  });
  await captureScreen('list');
  await preview.fillField('Search by name', 'Championship');
  await captureWithKeyboard('list-no-match');
  await preview.tapControl('Clear search');
  await preview.openTest(test.name);
  await captureScreen('detail');
  await preview.tapControl('Test options');
  await captureScreen('detail-menu');
  await preview.tapControl('Delete');
  await captureScreen('detail-delete');
  await preview.tapControl('Cancel');
  await preview.tapControl('Test options');
  await preview.tapControl('Edit details');
  await captureScreen('edit-details');
  await preview.page.evaluate(failStorageWrites);
  await preview.fillField('Name', 'Novice');
  await preview.tapControl('Save');
  await preview.getControl('Try again').waitFor();
  await captureScreen('detail-write-failed');

  const largeArenaTest = buildDressageTest({
    name: test.name,
    steps: ['AKV', 'VXR', 'RM'],
  });
  preview = await openPreview({tests: [largeArenaTest]});
  await preview.tapControl(/^Options for/);
  await preview.tapControl('Edit details');
  await preview.tapControl('Small', 'radio');
  await captureScreen('edit-details-blocked');

  preview = await openPreview({
    tests: [test, learnedTest],
    records: {
      'test:damaged:summary': '{',
      'test:newer:summary': '{"schemaVersion":99}',
      [`test:${test.id}:steps`]: '{',
      [`test:${learnedTest.id}:drawing`]: '{',
    },
  });
  await captureScreen('list-error');
  await preview.tapControl('Delete');
  await captureScreen('list-delete-damaged');
  await preview.tapControl('Cancel');
  await preview.openTest(test.name);
  await captureScreen('detail-error');
  await preview.tapControl('Back');
  await preview.openTest(learnedTest.name);
  await preview.tapControl('Sketchboard');
  await captureScreen('sketchboard-error');
};
