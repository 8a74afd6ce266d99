import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';

import {buildDrawing, buildSamples} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {
  buildCircle,
  listGaitSummaries,
  listTexts,
} from '../../../test/support/describeSteps';
import {pressControl, typeText} from '../../../test/support/renderApp';
import {
  openSplit,
  reopenSplitAfterRestart,
  runInDraw,
  saveSteps,
} from '../../../test/support/splitActions';

function getTextField() {
  return screen.getByLabelText('Step text');
}

function focusTextField() {
  // React Native's mock lacks this method.
  screen.UNSAFE_getAllByType(TextInput).at(-1).instance.setSelection =
    jest.fn();
  fireEvent(getTextField(), 'focus');
}

describe('suggested text', () => {
  beforeEach(() => openSplit(buildDrawing(['AX', 'XC'])));

  it('is selected on focus', () => {
    expect(getTextField()).toHaveProp('selectTextOnFocus', true);
  });

  it('is selected when Next is pressed with the keyboard open', async () => {
    focusTextField();

    await pressControl('Next step');

    expect(getTextField()).toHaveProp('selection', {
      start: 0,
      end: 'Down the centre line'.length,
    });
  });

  it('releases that selection at a touch, so that the caret can be positioned', async () => {
    focusTextField();
    await pressControl('Next step');

    fireEvent(getTextField(), 'touchStart');

    expect(getTextField().props.selection).toBeUndefined();
  });

  it('stays suggested when the field is only focused', async () => {
    focusTextField();
    fireEvent(getTextField(), 'blur');

    expect((await saveSteps())[0].typedText).toBeUndefined();
  });

  it.each(['Enter at A', 'Enter at A ', ' '])(
    'stays suggested when an edit ends as "%s"',
    async text => {
      await typeText('Step text', 'Enter at');
      await typeText('Step text', text);

      await pressControl('Halt', 'switch');

      expect(getTextField()).toHaveDisplayValue('Enter at A, halt at X');
    },
  );

  it('does not refill the field while the user clears it', async () => {
    await typeText('Step text', '');

    expect(getTextField()).toHaveDisplayValue('');
  });

  it('returns when a run of keystrokes is undone', async () => {
    await typeText('Step text', 'S');
    await typeText('Step text', 'Salute');

    await pressControl('Undo');

    expect(getTextField()).toHaveDisplayValue('Enter at A');
  });
});

describe('a text of 301 characters', () => {
  const text = 'x'.repeat(301);

  beforeEach(async () => {
    await openSplit(buildDrawing(['AX', 'XC']));
    await typeText('Step text', text);
  });

  it('is shown again with its limit instead of being saved', async () => {
    await pressControl('Next step');

    expect(await saveSteps()).toEqual([]);
    expect(screen.getByText('301/300')).toBeOnTheScreen();
  });

  it('is not truncated by a restart', async () => {
    await reopenSplitAfterRestart();

    expect(getTextField()).toHaveDisplayValue(text);
  });
});

describe('the names and the gait of M B and B F', () => {
  async function expectSavedSteps(texts, gaitSummaries) {
    const steps = await saveSteps();
    expect(listTexts(steps)).toEqual(texts);
    expect(listGaitSummaries(steps)).toEqual(gaitSummaries);
  }

  beforeEach(async () => {
    await openSplit(buildDrawing(['MB', 'BF']));
    await typeText('Step text', 'First');
    await pressControl('Next step');
    await typeText('Step text', 'Second');
    await pressControl('Walk', 'radio');
  });

  it('persist across a restart', async () => {
    await reopenSplitAfterRestart();

    await expectSavedSteps(['First', 'Second'], ['Working trot', 'Walk']);
  });

  it('are kept after drawing 2 m more', async () => {
    await runInDraw(() =>
      drawStroke(
        [10, 9, 8].map((y, index) => ({x: 40, y, timeMs: 33 * index})),
      ),
    );

    await expectSavedSteps(['First', 'Second'], ['Working trot', 'Walk']);
  });

  it('are kept after an undo and a redo of half of their join', async () => {
    await pressControl('Join previous');

    await runInDraw(() => pressControl('Undo'));
    expect(getTextField()).toHaveDisplayValue('First. Second');
    await runInDraw(() => pressControl('Redo'));

    await expectSavedSteps(['First. Second'], ['Working trot to B · Walk']);
  });

  it('are kept after an undo, a correction of the other step and a redo', async () => {
    await runInDraw(() => pressControl('Undo'));
    await pressControl('Medium trot', 'radio');
    await runInDraw(() => pressControl('Redo'));

    await expectSavedSteps(['First', 'Second'], ['Medium trot', 'Walk']);
  });

  it('are kept after an undo, an inserted circle and drawing the rest again', async () => {
    await runInDraw(async () => {
      await pressControl('Undo');
      await drawStroke(buildSamples([buildCircle('B', 'right', 20)]));
      await drawStroke(buildSamples(['BF']));
    });

    await expectSavedSteps(
      ['First', 'Circle right 20 m at B', 'Second'],
      ['Working trot', 'Working trot', 'Walk'],
    );
  });
});
