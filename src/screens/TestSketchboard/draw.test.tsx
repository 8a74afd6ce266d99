import {fireEvent, screen, within} from '@testing-library/react-native';

import {colors} from 'theme';

import {queryPathEnd} from '../../../test/support/arenaQueries';
import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import {drawStroke, startStroke} from '../../../test/support/canvasTouches';
import {
  listGaitSummaries,
  listMarkers,
} from '../../../test/support/describeSteps';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  advanceTime,
  pressControl,
  renderTestScreen,
} from '../../../test/support/renderApp';
import {setScreenSize} from '../../../test/support/setScreenSize';

const emptyTest = buildDressageTest({steps: []});
let services;

async function readDrawnSteps() {
  return (await readStoredTest(services)).drawing.steps;
}

function getCaption() {
  return screen.getByTestId('drawing-caption');
}

describe('on an empty test', () => {
  beforeEach(async () => {
    services = await renderTestScreen(emptyTest, 'Sketchboard');
  });

  it('explains pausing on the empty board', () => {
    expect(
      screen.getByText(/Pause or lift where a step ends/),
    ).toBeOnTheScreen();
  });

  it('says to draw first when there is nothing to split', async () => {
    await pressControl('Split into steps');

    expect(screen.getByText('Draw a path first')).toBeOnTheScreen();
  });

  it('captions the step just drawn, with its gait', async () => {
    await pressControl('Extended trot', 'radio');

    await drawStroke(buildSamples(['KXM']));

    expect(getCaption()).toHaveTextContent(/K X M.*Extended trot.*Change rein/);
  });

  it('applies a gait only to what is drawn next', async () => {
    await drawStroke(buildSamples(['AX']));

    await pressControl('Walk', 'radio');
    await drawStroke(buildSamples(['XB']));

    expect(listGaitSummaries(await readDrawnSteps())).toEqual([
      'Working trot',
      'Walk',
    ]);
  });

  it('offers the gaits in a dialog when the rail is short', async () => {
    fireEvent(screen.getByTestId('gait-rail'), 'layout', {
      nativeEvent: {layout: {width: 94, height: 330}},
    });

    await pressControl('Gait, Working trot');
    await pressControl('Walk', 'radio');

    expect(screen.getByRole('button', {name: 'Gait, Walk'})).toBeOnTheScreen();
  });

  describe.each(['Halt', 'Rein back'])('%s', name => {
    it('is disabled without a path', () => {
      expect(screen.getByRole('switch', {name})).toBeDisabled();
    });

    it('is added at the end of the path', async () => {
      await drawStroke(buildSamples(['AX']));

      await pressControl(name, 'switch');

      expect(listGaitSummaries(await readDrawnSteps())).toEqual([
        `Working trot · ${name}`,
      ]);
    });

    it('is removed by a second tap', async () => {
      await drawStroke(buildSamples(['AX']));
      await pressControl(name, 'switch');

      await pressControl(name, 'switch');

      expect(listGaitSummaries(await readDrawnSteps())).toEqual([
        'Working trot',
      ]);
    });
  });

  describe('while a finger rests at M without sending events', () => {
    beforeEach(async () => {
      await startStroke(buildSamples(['KXM']));
      await advanceTime(2000);
    });

    it('marks the pause', () => {
      expect(screen.getByLabelText('Paused at M')).toBeOnTheScreen();
    });

    it('highlights the only M on the arena', () => {
      expect(within(screen.getByTestId('arena')).getByText('M')).toHaveStyle({
        color: colors.highlight,
      });
    });

    it('plays one haptic tick', () => {
      expect(services.haptics.playTick).toHaveBeenCalledTimes(1);
    });
  });

  it('has stored a stroke with five pauses before the finger lifts', async () => {
    const routes = ['AX', 'XB', 'BM', 'MXK', 'KE'];

    await startStroke(buildSamples([...routes, 'EX']));

    expect(listMarkers(await readDrawnSteps())).toEqual(routes);
  });

  describe('after two strokes', () => {
    beforeEach(async () => {
      await drawStroke(buildSamples(['AX']));
      await drawStroke(buildSamples(['XB']));
    });

    it('offers no Join previous under At corners', () => {
      expect(screen.queryByRole('button', {name: 'Join previous'})).toBeNull();
    });

    it('joins them under At lifts', async () => {
      await pressControl('Split into steps');
      await pressControl(/^At lifts/, 'radio');
      await pressControl('Back');

      await pressControl('Join previous');

      expect(listMarkers(await readDrawnSteps())).toEqual(['AXB']);
    });
  });
});

describe('on a tablet', () => {
  beforeEach(async () => {
    setScreenSize('tabletLandscape');
    services = await renderTestScreen(emptyTest, 'Sketchboard');
  });

  it('lists every step drawn so far', async () => {
    await drawStroke(buildSamples(['AX', 'XB', 'BM']));

    expect(screen.getAllByRole('button', {name: /^Step \d, /})).toHaveLength(3);
  });

  it('offers the colours without a dialog', async () => {
    await pressControl('Blue', 'radio');

    expect(screen.getByRole('radio', {name: 'Blue'})).toBeChecked();
  });
});

describe('on a test with steps', () => {
  const test = buildDressageTest({steps: [{letters: 'AX', gait: 'walk'}]});

  beforeEach(async () => {
    services = await renderTestScreen(test, 'Sketchboard');
    await pressControl('Draw', 'radio');
  });

  it('marks the end of the last step', () => {
    expect(queryPathEnd('X')).toBeOnTheScreen();
  });

  it('starts in the gait of the last step', () => {
    expect(screen.getByRole('radio', {name: 'Walk'})).toBeChecked();
  });

  it('never clears saved steps', async () => {
    await drawStroke(buildSamples(['XB']));

    await pressControl('Clear');

    expect((await readStoredTest(services)).steps).toEqual(test.steps);
  });
});
