import {buildDressageTest} from './builders';
import {readStoredTest} from './readStoredTest';
import {
  openTest,
  pressControl,
  renderTestScreen,
  restartApp,
} from './renderApp';

let services;

/** Opens Split into steps for a `test` whose unfinished drawing is `drawing`. */
export async function openSplit(
  drawing,
  test = buildDressageTest({steps: []}),
) {
  services = await renderTestScreen({...test, drawing}, 'Sketchboard');
  await pressControl('Split into steps');
}

export async function reopenSplitAfterRestart() {
  const {name} = await readStoredTest(services);
  await restartApp(services);
  await openTest(name);
  await pressControl('Sketchboard');
  await pressControl('Split into steps');
}

/** Goes back to Draw, runs `action` there and returns. */
export async function runInDraw(action) {
  await pressControl('Back');
  await action();
  await pressControl('Split into steps');
}

export async function chooseCorrection(name) {
  await pressControl('More corrections');
  await pressControl(name);
}

/** Resolves to the stored steps after a press of Save. */
export async function saveSteps() {
  await pressControl(/^Save \d/);
  return (await readStoredTest(services)).steps;
}
