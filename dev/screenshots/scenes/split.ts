import {EMPTY_DRAWING, type Drawing} from 'domain/drawing/drawing';
import {choosePenGait} from 'domain/drawing/pen';
import {toggleEndStop} from 'domain/drawing/toggleEndStop';
import {MAX_STEP_TEXT_LENGTH} from 'domain/limits';
import type {StepContext, TravelGait} from 'domain/steps/types';

import {addStroke, buildDrawing} from '../../../test/support/builders';
import type {PreviewPage} from '../../browser/PreviewPage';
import type {StepOutline} from '../../buildSteps';
import type {Scene} from '../types';

const CIRCLE = {
  letters: 'A',
  figure: {kind: 'circle', direction: 'left', diameterM: 30},
} as const;
const LAP = ['AX', 'XC', 'CM', 'MXK', 'KA', CIRCLE, 'AF', 'FXH', 'HEK', 'KA'];
const LONG_TEXT = 'Walk to B, halt and stand for five seconds, then trot on. ';

const STROKES: {route: StepOutline; gait: TravelGait; halts?: boolean}[] = [
  {route: 'AX', gait: 'workingTrot', halts: true},
  {route: 'XCM', gait: 'workingTrot'},
  {route: 'MXK', gait: 'extendedTrot'},
  {route: ['KA', CIRCLE, 'AF'], gait: 'collectedTrot'},
  {route: 'FB', gait: 'walk', halts: true},
  {route: 'BMCH', gait: 'workingTrot'},
  {route: 'HXF', gait: 'mediumTrot'},
];

function buildSceneDrawing(): Drawing {
  const context: StepContext = {arenaSize: 'large', previousSteps: []};
  let drawing: Drawing = {...EMPTY_DRAWING, grouping: 'lifts'};
  for (const {route, gait, halts} of STROKES) {
    drawing = addStroke(choosePenGait(drawing, gait, context), [route]);
    if (halts) {
      drawing = toggleEndStop(drawing, 'halt', context).drawing;
    }
  }
  return drawing;
}

export const captureScene: Scene = async ({
  test,
  openPreview,
  captureScreen,
  captureWithKeyboard,
}) => {
  async function openSplit(drawing: Drawing): Promise<PreviewPage> {
    const device = await openPreview({tests: [{...test, steps: [], drawing}]});
    await device.openTest(test.name);
    await device.tapControl('Sketchboard');
    await device.tapControl('Split into steps');
    return device;
  }

  let preview = await openSplit(buildSceneDrawing());

  async function chooseCorrection(name: string): Promise<void> {
    await preview.tapControl('More corrections');
    await preview.tapControl(name);
  }

  await preview.tapControl('Step 6');
  await preview.tapControl('Join previous');
  await captureScreen('split-gaits');
  await preview.tapControl('Previous step');
  await captureScreen('split');
  await preview.tapControl('Split');
  await captureScreen('split-at-letter');
  await preview.tapControl('Cancel');
  await preview.tapControl('More corrections');
  await captureScreen('split-menu');
  await preview.tapControl('Change figure');
  await preview.tapControl('20 m', 'radio');
  await captureScreen('split-figure');
  await preview.tapControl('Done');
  await preview.tapControl('Tidy', 'switch');
  await captureScreen('split-part');
  await chooseCorrection('Pen');
  await captureScreen('split-pen');
  await preview.tapControl('Done');
  await chooseCorrection('Correct markers');
  await captureScreen('split-markers');
  await preview.tapControl('Cancel');
  await chooseCorrection('Redraw');
  await captureScreen('split-redraw');
  await preview.tapControl('Back');
  await chooseCorrection('Draw a step after');
  await captureScreen('split-draw-after');
  await preview.tapControl('Back');
  await preview.tapControl('Next step');
  await preview.tapControl('Step text', 'textbox');
  await captureWithKeyboard('split');
  await preview.fillField('Step text', LONG_TEXT.repeat(2));
  await captureWithKeyboard('split-long-text');
  await preview.fillField(
    'Step text',
    LONG_TEXT.repeat(MAX_STEP_TEXT_LENGTH / LONG_TEXT.length + 1),
  );
  await captureWithKeyboard('split-text-limit');

  preview = await openSplit(buildDrawing([...LAP, ...LAP, ...LAP]));
  await preview.tapControl('Step 4');
  await captureScreen('split-30-steps');
  await preview.tapControl('All steps');
  await captureScreen('split-all-steps');

  preview = await openSplit(buildDrawing(['AX']));
  await chooseCorrection('Remove step');
  await captureScreen('split-empty');
};
