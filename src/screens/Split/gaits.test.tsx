import {screen} from '@testing-library/react-native';

import {EMPTY_DRAWING} from 'domain/drawing/drawing';
import {STROKE_COLORS} from 'domain/steps/pens';

import {addStroke, buildDrawing} from '../../../test/support/builders';
import {
  listGaitSummaries,
  listMarkers,
} from '../../../test/support/describeSteps';
import {chooseGait, toggleHalt} from '../../../test/support/drawingActions';
import {pressControl} from '../../../test/support/renderApp';
import {
  chooseCorrection,
  openSplit,
  saveSteps,
} from '../../../test/support/splitActions';

async function saveGaitSummaries() {
  return listGaitSummaries(await saveSteps());
}

describe('the steps A X, X C and C M', () => {
  beforeEach(() => openSplit(buildDrawing(['AX', 'XC', 'CM'])));

  it('keep Collected trot when Halt is chosen after it', async () => {
    await pressControl('Collected trot', 'radio');
    await pressControl('Halt', 'switch');

    expect(await saveGaitSummaries()).toEqual([
      'Collected trot · Halt',
      'Collected trot',
      'Collected trot',
    ]);
  });

  it('carry a gait on up to the next chosen one', async () => {
    await pressControl('Step 3');
    await pressControl('Medium trot', 'radio');
    await pressControl('Step 1');
    await pressControl('Walk', 'radio');

    expect(await saveGaitSummaries()).toEqual(['Walk', 'Walk', 'Medium trot']);
  });

  it('take a halt and then a rein back', async () => {
    await pressControl('Halt', 'switch');
    await pressControl('Rein back', 'switch');

    expect((await saveGaitSummaries())[0]).toBe(
      'Working trot · Halt · Rein back',
    );
  });

  it('have no halt after a second tap', async () => {
    await pressControl('Halt', 'switch');
    await pressControl('Halt', 'switch');

    expect((await saveGaitSummaries())[0]).toBe('Working trot');
  });
});

describe('a step with the parts X C and C M', () => {
  beforeEach(() =>
    openSplit(addStroke({...EMPTY_DRAWING, grouping: 'lifts'}, ['XC', 'CM'])),
  );

  it('takes a gait for its selected part', async () => {
    await pressControl('Part 2, C M');
    await pressControl('Walk', 'radio');

    expect(screen.getByText(/Working trot to C · Walk$/)).toBeOnTheScreen();
  });

  it('takes a gait as a whole after a second tap on the part', async () => {
    await pressControl('Part 2, C M');
    await pressControl('Part 2, C M');
    await pressControl('Walk', 'radio');

    expect(await saveGaitSummaries()).toEqual(['Walk']);
  });

  it('checks no gait while its parts differ', async () => {
    await pressControl('Part 2, C M');
    await pressControl('Walk', 'radio');
    await pressControl('Part 2, C M');

    expect(
      screen.queryByRole('radio', {name: /Walk|trot/, checked: true}),
    ).toBeNull();
  });

  it('halts after its selected part', async () => {
    await pressControl('Part 1, X C');
    await pressControl('Halt', 'switch');

    expect(await saveGaitSummaries()).toEqual([
      'Working trot to C · Halt · Working trot',
    ]);
  });

  it('is selected as a whole once its selected halt is removed', async () => {
    await pressControl('Part 1, X C');
    await pressControl('Halt', 'switch');
    await pressControl('Part 2, C, Halt');

    await pressControl('Halt', 'switch');

    expect(screen.getByLabelText('Part 2, C M')).not.toBeSelected();
  });

  it('takes a pen for its selected part', async () => {
    await pressControl('Part 2, C M');
    await chooseCorrection('Pen');
    await pressControl('Blue', 'radio');
    await pressControl('Dotted', 'radio');
    await pressControl('Done');

    expect((await saveSteps())[0].parts.map(part => part.lineStyle)).toEqual([
      undefined,
      {color: STROKE_COLORS.blue, dash: 'dotted'},
    ]);
  });

  it('returns to the pen of its gait', async () => {
    await chooseCorrection('Pen');
    await pressControl('Blue', 'radio');

    await pressControl('Use the gait’s pen');

    expect((await saveSteps())[0].parts[0].lineStyle).toBeUndefined();
  });
});

describe('a halt that is split off', () => {
  beforeEach(async () => {
    await openSplit(toggleHalt(buildDrawing(['AX'])));
    await pressControl('Split');
    await pressControl('Split before the halt at X');
    await pressControl('Next step');
  });

  it('takes no gait', () => {
    expect(screen.getByRole('radio', {name: 'Walk'})).toBeDisabled();
  });

  it('is removed as a step by its switch', async () => {
    await pressControl('Halt', 'switch');

    expect(listMarkers(await saveSteps())).toEqual(['AX']);
  });
});

it('keeps the gait chosen for the next stroke when a step is removed', async () => {
  await openSplit(chooseGait(buildDrawing(['AX', 'XC']), 'walk'));

  await chooseCorrection('Remove step');

  await pressControl('Back');
  expect(screen.getByRole('radio', {name: 'Walk'})).toBeChecked();
});
