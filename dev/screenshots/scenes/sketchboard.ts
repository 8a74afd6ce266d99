import {serializeRecord} from 'repositories/recordFormat';

import {buildSamples} from '../../../test/support/builders';
import type {PreviewPage} from '../../browser/PreviewPage';
import type {Scene} from '../types';

const CIRCLE = {
  letters: 'A',
  figure: {kind: 'circle', direction: 'left', diameterM: 30},
} as const;
const PLAYBACK_DURATION_MS = 3000;

/** A short screen has the gaits in a dialog. */
async function chooseGait(
  preview: PreviewPage,
  gaitName: string,
  onDialogOpen?: () => Promise<void>,
): Promise<void> {
  if (await preview.getControl(/^Gait, /).isVisible()) {
    await preview.tapControl(/^Gait, /);
    await onDialogOpen?.();
  }
  await preview.tapControl(gaitName, 'radio');
}

export const captureScene: Scene = async ({
  test,
  openPreview,
  captureScreen,
  captureWithKeyboard,
}) => {
  let preview = await openPreview({
    records: {'setting:grouping': serializeRecord({value: 'lifts'})},
  });
  await preview.tapControl('Quick sketch');
  await captureScreen('quick-sketch-empty');
  await preview.tapControl('Step', 'radio');
  await captureScreen('step-empty');
  await preview.tapControl('Animate', 'radio');
  await captureScreen('animate-empty');
  await preview.tapControl('Draw', 'radio');
  await preview.tapControl('How to draw');
  await captureScreen('draw-help');
  await preview.tapControl('Close');
  if (await preview.getControl('Pen').isVisible()) {
    await preview.tapControl('Pen');
    await captureScreen('draw-pen');
    await preview.tapControl('Done');
  }

  await preview.drawStroke(buildSamples(['AX']));
  await preview.tapControl('Halt', 'switch');
  await captureScreen('quick-sketch-halt');
  await preview.drawStroke(buildSamples(['XCM']));
  await chooseGait(preview, 'Extended trot', () => captureScreen('draw-gaits'));
  await preview.drawStroke(buildSamples(['MXK']));
  await chooseGait(preview, 'Collected trot');
  await preview.drawStroke(buildSamples([['KA', CIRCLE, 'AF']]));
  await preview.tapControl('Back');
  await captureScreen('quick-sketch-leave');
  await preview.tapControl('Save as test');
  await preview.fillField('Name', test.name);
  await captureWithKeyboard('quick-sketch-name');
  await preview.tapControl('Split into steps');
  await preview.getControl(/^Save \d/).waitFor();
  await preview.tapControl('Back');
  await captureScreen('draw');

  preview = await openPreview({tests: [test]});
  await preview.openTest(test.name);
  await preview.tapControl('Sketchboard');
  await captureScreen('sketchboard-first-step');
  if (await preview.getControl(/^Step 1 of/).isVisible()) {
    await preview.tapControl(/^Step 1 of/);
    await captureScreen('sketchboard-step-list');
  }
  await preview.tapControl(/^Step 5, /);
  await captureScreen('sketchboard-step');
  await preview.tapControl('Animate', 'radio');
  await preview.tapControl('2×', 'radio');
  await preview.tapControl('Play');
  await preview.page.waitForTimeout(PLAYBACK_DURATION_MS);
  await captureScreen('animate');
  await preview.tapControl('Draw', 'radio');
  await captureScreen('draw-over-steps');
};
