import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import type {Scene} from '../types';

export const captureScene: Scene = async ({
  test,
  openPreview,
  captureScreen,
  captureWithKeyboard,
}) => {
  let preview = await openPreview({tests: [{...test, stage: 'learned'}]});
  await preview.openTest(test.name);
  await preview.tapControl(/^Edit steps/);
  await captureScreen('editor');
  await preview.tapControl('Options for step 6');
  await captureScreen('editor-menu');
  await preview.tapControl('Split');
  await captureScreen('editor-split');
  await preview.tapControl('Split at X');
  await captureScreen('editor-undo');
  await preview.getControl('Undo').waitFor({state: 'detached'});

  await preview.tapControl(/^Step 4,/);
  await preview.tapControl(/^Part 2,/);
  await captureScreen('step');
  await preview.tapControl('Pen');
  await captureScreen('step-pen');
  await preview.tapControl('Done');
  await preview.tapControl('Redraw path');
  await captureScreen('step-redraw-empty');
  await preview.drawStroke(buildSamples(['KAFB']));
  await captureScreen('step-redraw');
  await preview.tapControl('Done');
  await preview.tapControl('Halt', 'switch');
  await captureScreen('step-drawn');

  const emptyTest = buildDressageTest({steps: []});
  preview = await openPreview({tests: [emptyTest]});
  await preview.openTest(emptyTest.name);
  await preview.tapControl(/^Edit steps/);
  await captureScreen('editor-empty');
  await preview.tapControl('Add step');
  await preview.tapControl('Save');
  await captureScreen('step-error');
  await preview.tapControl('Marker X');
  await preview.tapControl('Circle', 'radio');
  await captureScreen('step-figure');
  await preview.fillField(
    'Step text',
    'Circle at X with the reins in one hand, then carry on down the centre line',
  );
  await captureWithKeyboard('step');
};
