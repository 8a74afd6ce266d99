import {buildSamples} from '../../../test/support/builders';
import type {Scene} from '../types';

const CIRCLE = {
  letters: 'B',
  figure: {kind: 'circle', direction: 'right', diameterM: 30},
} as const;
const CIRCLE_STEP_INDEX = 7;
const PLAYBACK_DURATION_MS = 3000;

export const captureScene: Scene = async ({
  test,
  openPreview,
  captureScreen,
  captureWithKeyboard,
}) => {
  let preview = await openPreview();
  await preview.tapControl('Quick sketch');
  await captureScreen('quick-sketch-empty');
  await preview.tapControl('Animate', 'radio');
  await captureScreen('animate-empty');
  await preview.tapControl('Draw', 'radio');
  await preview.tapControl('How to draw');
  await captureScreen('draw-help');
  await preview.tapControl('Close');
  await preview.drawStroke(buildSamples(['AX', 'XCMB', CIRCLE, 'BFAK', 'KXM']));
  await preview.tapControl('Back');
  await captureScreen('quick-sketch-leave');
  await preview.tapControl('Save as test');
  await preview.fillField('Name', test.name);
  await captureWithKeyboard('quick-sketch-name');

  await preview.tapControl('Split into steps');
  await preview.tapControl('Step 5');
  await captureScreen('split');
  await preview.fillField('Step text', test.steps[CIRCLE_STEP_INDEX].text);
  await captureWithKeyboard('split');
  await preview.tapControl('Split');
  await captureScreen('split-at-letter');
  await preview.tapControl('Cancel');
  await preview.tapControl('More corrections');
  await captureScreen('split-menu');
  await preview.tapControl('Change figure');
  await preview.tapControl('20 m', 'radio');
  await captureScreen('split-figure');
  await preview.tapControl('Done');
  await preview.tapControl('Markers: B');
  await captureScreen('split-markers');
  await preview.tapControl('Cancel');
  await preview.tapControl('Back');
  await captureScreen('draw');
  await preview.tapControl('Step', 'radio');
  await captureScreen('step-empty');

  preview = await openPreview({tests: [test]});
  await preview.openTest(test.name);
  await preview.tapControl('Sketchboard');
  await captureScreen('draw-over-steps');
  await preview.tapControl('Step', 'radio');
  for (let stepIndex = 0; stepIndex < CIRCLE_STEP_INDEX; stepIndex++) {
    await preview.tapControl('Next');
  }
  await captureScreen('sketchboard-step');
  await preview.tapControl('Animate', 'radio');
  for (let stepIndex = 0; stepIndex < CIRCLE_STEP_INDEX; stepIndex++) {
    await preview.tapControl('Next step');
  }
  await preview.tapControl('2×', 'radio');
  await preview.tapControl('Play');
  await preview.page.waitForTimeout(PLAYBACK_DURATION_MS);
  await captureScreen('animate');
};
