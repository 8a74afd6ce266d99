import {act, fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {tapMarkers} from './quizActions';
import {readStoredTest} from './readStoredTest';
import {advanceTime, pressControl, renderTestScreen} from './renderApp';

function buildRowPattern(stepNumber) {
  return new RegExp(`^Step ${stepNumber},`);
}

export function getStepRow(stepNumber) {
  return screen.getByRole('button', {name: buildRowPattern(stepNumber)});
}

/** Resolves to the services. */
export function renderTestEditor(test) {
  return renderTestScreen(test, /^Edit steps/);
}

/** Opens the step with `stepNumber`, or without it a new last step. Resolves to the services. */
export async function renderStepEditor(test, stepNumber = undefined) {
  const services = await renderTestEditor(test);
  await pressControl(stepNumber ? buildRowPattern(stepNumber) : 'Add step');
  return services;
}

/** Returns each visible step's number and markers, as in '1 A X'. */
export function listShownSteps() {
  return screen.queryAllByLabelText(/^Step \d+,/).map(({props}) => {
    const [title, markers] = (
      props.accessibilityLabel ?? props['aria-label']
    ).split(', ');
    return `${title.replace('Step ', '')} ${markers}`;
  });
}

export async function chooseStepOption(stepNumber, optionName) {
  await pressControl(`Options for step ${stepNumber}`);
  await pressControl(optionName);
}

/** Jest has no row width to swipe across. The browser tests swipe with touches. */
export async function swipeStep(stepNumber) {
  const row = screen.UNSAFE_getAllByType(ReanimatedSwipeable)[stepNumber - 1];
  act(() => row.props.onSwipeableWillOpen());
  await advanceTime();
}

/** Gives the Test Editor's list a height of `rowCount` rows. Returns the distance between two rows. */
export function layOutStepList(rowCount) {
  const {data, getItemLayout} = screen
    .UNSAFE_getAllByType(FlatList)
    .at(-1).props;
  const {length} = getItemLayout(data, 0);
  fireEvent(screen.getByTestId('step-list'), 'layout', {
    nativeEvent: {layout: {width: 366, height: rowCount * length}},
  });
  return length;
}

export async function dragStep(fromNumber, toNumber) {
  const rowInterval = layOutStepList(8);
  const [from, to] = [fromNumber, toNumber].map(number => ({
    y: (number - 0.5) * rowInterval,
  }));
  act(() =>
    fireGestureHandler(getByGestureTestId('row-drag'), [from, from, to]),
  );
  await advanceTime();
}

/** Empties the Step Editor's marker field, then taps `letters`. */
export async function replaceMarkers(letters) {
  while (!screen.queryByLabelText('Markers: Tap the letters')) {
    await pressControl('Remove the last marker');
  }
  await tapMarkers(letters);
}

/** Saves in the Step Editor. Resolves to the stored steps. */
export async function saveAndReadSteps(services) {
  await pressControl('Save');
  return (await readStoredTest(services)).steps;
}
