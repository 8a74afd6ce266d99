import {screen} from '@testing-library/react-native';

import {buildDrawing, buildSamples} from '../../../../test/support/builders';
import {drawStroke} from '../../../../test/support/canvasTouches';
import {pressControl} from '../../../../test/support/renderApp';
import {openSplit} from '../../../../test/support/splitActions';

beforeEach(async () => {
  await openSplit(buildDrawing(['AX']));
  await pressControl('More corrections');
  await pressControl('Draw a step after');
});

it('captions several strokes as one step', async () => {
  await drawStroke(buildSamples(['XB']));
  await drawStroke(buildSamples(['BM']));

  expect(screen.getByTestId('drawing-caption')).toHaveTextContent(/2X B M/);
});

it('refuses Done without a line', async () => {
  await pressControl('Done');

  expect(screen.getByText('Draw a path first')).toBeOnTheScreen();
});

it('refuses Done past the marker limit, and names it', async () => {
  await drawStroke(
    buildSamples(Array(3).fill(['KXM', 'MCH', 'HXF', 'FAK']).flat()),
  );

  await pressControl('Done');

  expect(
    screen.getByText('A step can have at most 20 markers'),
  ).toBeOnTheScreen();
});

it('confirms before Back discards a stroke', async () => {
  await drawStroke(buildSamples(['XB']));

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes on Back without a stroke', async () => {
  await pressControl('Back');

  expect(screen.getByText('1 step found')).toBeOnTheScreen();
});
