import {screen} from '@testing-library/react-native';

import {EMPTY_DRAWING} from 'domain/drawing/drawing';
import {toggleEndStop} from 'domain/drawing/toggleEndStop';

import {buildDrawing, buildSteps} from '../../../test/support/builders';
import {
  buildCircle,
  getPlaybackDistance,
  LARGE_CONTEXT,
  listGaitSummaries,
  listMarkers,
  listTexts,
} from '../../../test/support/describeSteps';
import {
  changeStep,
  setStepGait,
  toggleHalt,
} from '../../../test/support/drawingActions';
import {pressControl, typeText} from '../../../test/support/renderApp';
import {openSplit, saveSteps} from '../../../test/support/splitActions';

const CIRCLE = buildCircle('B', 'right', 30);

async function joinSecondStep() {
  await pressControl('Step 2');
  await pressControl('Join previous');
}

describe('Join', () => {
  it('keeps the halt of the second step', async () => {
    await openSplit(toggleHalt(buildDrawing(['BF', 'FAK'])));

    await joinSecondStep();

    expect(listGaitSummaries(await saveSteps())).toEqual([
      'Working trot · Halt',
    ]);
  });

  it('keeps both gaits', async () => {
    await openSplit(
      setStepGait(buildDrawing(['FAK', 'KXM']), 1, 'extendedTrot'),
    );

    await joinSecondStep();

    expect(listGaitSummaries(await saveSteps())).toEqual([
      'Working trot to K · Extended trot',
    ]);
  });

  it('keeps the playback of a halt and its rein back', async () => {
    const {drawing} = toggleEndStop(
      toggleHalt(buildDrawing(['BX'])),
      'reinBack',
      LARGE_CONTEXT,
    );
    await openSplit(drawing);
    await pressControl('Split');
    await pressControl('Split before the rein back at X');

    await joinSecondStep();

    expect(getPlaybackDistance(await saveSteps(), drawing.steps)).toBe(0);
  });

  it('names both of two equal circles', async () => {
    await openSplit(buildDrawing([CIRCLE, CIRCLE]));

    await joinSecondStep();

    expect(listTexts(await saveSteps())).toEqual([
      'Circle right 30 m at B, twice',
    ]);
  });

  it('names the text limit and keeps both steps', async () => {
    await openSplit(
      changeStep(buildDrawing(['AX', 'XC']), 1, {typedText: 'b'.repeat(200)}),
    );
    await typeText('Step text', 'a'.repeat(200));

    await joinSecondStep();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /at most 300 characters/,
    );
    expect(await saveSteps()).toHaveLength(2);
  });
});

describe('Split', () => {
  beforeEach(async () => {
    await openSplit(changeStep(buildDrawing(['AX']), 0, {typedText: 'Enter'}));
    await pressControl('Split');
    await pressControl('Split at L');
  });

  it('cuts at a letter that the step passes', async () => {
    expect(listMarkers(await saveSteps())).toEqual(['AL', 'LX']);
  });

  it('leaves the typed text with the first piece', async () => {
    expect((await saveSteps()).map(step => step.typedText)).toEqual([
      'Enter',
      undefined,
    ]);
  });
});

describe('a step of 20 parts', () => {
  it.each([
    ['a join', joinSecondStep],
    ['a halt', () => pressControl('Halt', 'switch')],
  ])('refuses %s and names the limit', async (_name, correctStep) => {
    await openSplit({
      ...EMPTY_DRAWING,
      steps: buildSteps([Array(20).fill(CIRCLE), 'BF']),
    });

    await correctStep();

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 20 parts/);
    expect((await saveSteps()).map(step => step.parts.length)).toEqual([20, 1]);
  });
});
