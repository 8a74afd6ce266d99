import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  renderTestScreen,
  typeText,
} from './renderApp';

/** Starts the app and a quiz on `test`. `modeName` is 'Tap' or 'Type'. Resolves to the services. */
export async function startQuiz(test, modeName) {
  const services = await renderTestScreen(test, /^Quiz, /);
  await pressControl(modeName, 'radio');
  await pressControl('Start quiz');
  return services;
}

export async function tapMarkers(letters) {
  for (const letter of letters) {
    await pressControl(`Marker ${letter}`);
  }
}

export async function pressEnter() {
  fireEvent(screen.getByLabelText('Your answer'), 'submitEditing');
  await advanceTime();
}

export async function submitTypedAnswer(text) {
  await typeText('Your answer', text);
  await pressEnter();
}

/** In tap mode, checks each of `answers` and opens the next question. */
export async function answerSteps(answers) {
  for (const letters of answers) {
    await tapMarkers(letters);
    await pressControl('Check');
    await pressControl(/^(Next step|See score)$/);
  }
}

export function readAttempts({keyValueStore}) {
  return [...keyValueStore.entries]
    .filter(([key]) => key.includes(':attempt:'))
    .map(([, json]) => JSON.parse(json));
}
