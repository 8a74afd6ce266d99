import {act, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {ROW_ANIMATION_MS} from 'screens/TestEditor/styles';

import {advanceTime, pressControl, renderTestScreen} from './renderApp';

/** Resolves to the services. */
export function renderTestEditor(test) {
  return renderTestScreen(test, /^Edit steps/);
}

/** Opens the step with `stepNumber`, or without it a new last step. Resolves to the services. */
export async function renderStepEditor(test, stepNumber = undefined) {
  const services = await renderTestEditor(test);
  await pressControl(
    stepNumber ? new RegExp(`^Step ${stepNumber},`) : 'Add step',
  );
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

export async function swipeStep({id}, translationX = -200) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [{translationX}]),
  );
  await advanceTime(2 * ROW_ANIMATION_MS);
}
