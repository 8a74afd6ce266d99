import {fireEvent, screen} from '@testing-library/react-native';

import {EMPTY_DRAWING} from 'domain/drawing/drawing';

import {
  addStroke,
  buildDrawing,
  buildDressageTest,
  buildLongTest,
  buildSamples,
} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {buildCircle, listMarkers} from '../../../test/support/describeSteps';
import {pressControl} from '../../../test/support/renderApp';
import {setScreenSize} from '../../../test/support/setScreenSize';
import {
  openSplit,
  reopenSplitAfterRestart,
  saveSteps,
} from '../../../test/support/splitActions';

function expectSelectedStep(number) {
  expect(screen.getByRole('button', {name: `Step ${number}`})).toBeSelected();
}

describe('Save', () => {
  it('appends to the saved steps', async () => {
    await openSplit(buildDrawing(['XC']), buildDressageTest({steps: ['AX']}));

    expect(listMarkers(await saveSteps())).toEqual(['AX', 'XC']);
  });

  it('empties the drawing', async () => {
    await openSplit(buildDrawing(['AX']));

    await saveSteps();

    await pressControl('Draw', 'radio');
    expect(screen.queryByTestId('lines-drawing')).toBeNull();
  });

  it('names the limit instead of saving step 121', async () => {
    await openSplit(buildDrawing(['AX', 'XC']), buildLongTest(119));

    expect(await saveSteps()).toHaveLength(119);
    expect(screen.getByRole('alert')).toHaveTextContent(/at most 120 steps/);
  });
});

describe('grouping', () => {
  async function splitNextDrawing() {
    await saveSteps();
    await pressControl('Draw', 'radio');
    await drawStroke(buildSamples(['KE']));
    await pressControl('Split into steps');
  }

  beforeEach(() =>
    openSplit(addStroke(addStroke(EMPTY_DRAWING, ['AX', 'XC']), ['CM', 'MXK'])),
  );

  it('shows the step count of each grouping', () => {
    expect(screen.getByRole('radio', {name: 'At corners · 4'})).toBeChecked();
    expect(screen.getByRole('radio', {name: 'At lifts · 2'})).not.toBeChecked();
  });

  it('makes each stroke a step at lifts', async () => {
    await pressControl(/^At lifts/, 'radio');

    expect(listMarkers(await saveSteps())).toEqual(['AXC', 'CMXK']);
  });

  it('keeps the selected line selected', async () => {
    await pressControl('Step 4');

    await pressControl(/^At lifts/, 'radio');

    expectSelectedStep(2);
  });

  it('keeps a join that the user made', async () => {
    await pressControl('Step 3');
    await pressControl('Join previous');

    await pressControl(/^At lifts/, 'radio');
    await pressControl(/^At corners/, 'radio');

    expect(listMarkers(await saveSteps())).toEqual(['AX', 'XCM', 'MXK']);
  });

  it('can be undone', async () => {
    await pressControl(/^At lifts/, 'radio');

    await pressControl('Undo');

    expect(await saveSteps()).toHaveLength(4);
  });

  it('is the default for the next drawing', async () => {
    await pressControl(/^At lifts/, 'radio');

    await splitNextDrawing();

    expect(screen.getByRole('radio', {name: /^At lifts/})).toBeChecked();
  });

  it('is not the default once it is undone', async () => {
    await pressControl(/^At lifts/, 'radio');
    await pressControl('Undo');

    await splitNextDrawing();

    expect(screen.getByRole('radio', {name: /^At corners/})).toBeChecked();
  });
});

describe('Tidy', () => {
  const circle = buildCircle('B', 'right', 30);
  const drawing = buildDrawing([circle]);
  const {drawnPoints} = drawing.steps[0].parts[0];

  beforeEach(() => openSplit(drawing));

  it('is off by default', async () => {
    expect((await saveSteps())[0].parts[0].drawnPoints).toEqual(drawnPoints);
  });

  it('saves the exact figure', async () => {
    await pressControl('Tidy', 'switch');

    const [part] = (await saveSteps())[0].parts;

    expect(part.figure).toEqual(circle.figure);
    expect(part.drawnPoints).toBeUndefined();
  });

  it('keeps the drawn line through a correction, until Save', async () => {
    await pressControl('Tidy', 'switch');
    await pressControl('Walk', 'radio');
    await pressControl('Tidy', 'switch');

    expect((await saveSteps())[0].parts[0].drawnPoints).toEqual(drawnPoints);
  });

  it('persists across a restart', async () => {
    await pressControl('Tidy', 'switch');

    await reopenSplitAfterRestart();

    expect(screen.getByRole('switch', {name: 'Tidy'})).toBeChecked();
  });
});

describe('30 steps', () => {
  const drawing = {...EMPTY_DRAWING, steps: buildLongTest(30).steps};

  it('each have a number on the arena', async () => {
    await openSplit(drawing);

    expect(screen.getAllByLabelText(/^Step \d+$/)).toHaveLength(30);
  });

  it('can be selected from the list of all steps', async () => {
    await openSplit(drawing);

    await pressControl('All steps');
    await pressControl(/^Step 7, /);

    expectSelectedStep(7);
  });

  it('can be selected in the second pane of a tablet', async () => {
    setScreenSize('tabletLandscape');
    await openSplit(drawing);

    await pressControl(/^Step 7, /);

    expectSelectedStep(7);
  });
});

it('hides the rail while a keyboard leaves too little height for it', async () => {
  await openSplit(buildDrawing(['AX']));

  fireEvent(screen.getByLabelText('Step text'), 'focus');
  fireEvent(screen.getByTestId('step-view'), 'layout', {
    nativeEvent: {layout: {width: 336, height: 290}},
  });

  expect(screen.queryByRole('switch', {name: 'Halt'})).toBeNull();
});
