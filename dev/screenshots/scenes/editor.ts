import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import type {Scene} from '../types';

export const captureScene: Scene = async ({
  test,
  openPreview,
  captureScreen,
  captureWithKeyboard,
}) => {
  let preview = await openPreview({tests: [test]});
  await preview.openTest(test.name);
  await preview.tapControl(/^Edit steps/);
  await preview.tapControl('Options for step 4');
  await captureScreen('editor-menu');
  await preview.tapControl('Split');
  await captureScreen('editor-split');
  await preview.tapControl('Split at X');
  await captureScreen('editor');

  await preview.tapControl(/^Step 3,/);
  await captureScreen('step');
  await preview.tapControl('Redraw path');
  await captureScreen('step-redraw-empty');
  await preview.drawStroke(buildSamples(['CMB']));
  await captureScreen('step-redraw');
  await preview.tapControl('Use these markers');
  await captureScreen('step-drawn');
  await preview.tapControl('Marker F');
  await captureScreen('step-replace-drawing');

  const emptyTest = buildDressageTest({steps: []});
  preview = await openPreview({tests: [emptyTest]});
  await preview.openTest(emptyTest.name);
  await preview.tapControl(/^Edit steps/);
  await captureScreen('editor-empty');
  await preview.tapControl('Add step');
  await preview.tapControl('Save');
  await captureScreen('step-error');
  await preview.tapControl('Marker B');
  await preview.tapControl('Circle', 'radio');
  await captureScreen('step-figure');
  await preview.fillField('Step text', test.steps[7].text);
  await captureWithKeyboard('step');
};
