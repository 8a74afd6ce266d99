import {act, screen} from '@testing-library/react-native';
import dayjs from 'dayjs';

import {buildDressageTest} from '../../../test/support/builders';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  advanceTime,
  pressControl,
  pressElement,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/support/renderApp';

const olderTest = buildDressageTest({
  name: 'Épreuve',
  stage: 'learned',
  lastScorePct: 100,
  updatedAt: '2026-05-01T10:00:00.000Z',
});
const newerTest = buildDressageTest({
  name: 'Trial',
  updatedAt: '2026-06-01T10:00:00.000Z',
});
let services;

function listNames() {
  return screen
    .queryAllByLabelText(/^Options for/)
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
}

beforeEach(async () => {
  services = await renderApp({tests: [olderTest, newerTest]});
});

it('lists the most recently used test first', () => {
  expect(listNames()).toEqual(['Trial', 'Épreuve']);
});

it('updates the study date on a later day', async () => {
  await pressControl('Trial');
  await pressControl('Start review');
  await pressControl('Back');

  jest.setSystemTime(dayjs().add(3, 'day').valueOf());
  await pressControl('Back');

  expect(screen.getByText('Studied 3 days ago')).toBeOnTheScreen();
});

it('describes each test on its card', () => {
  expect(
    screen.getByLabelText(
      'Épreuve, Large arena · 3 steps, Not studied yet, Learned',
    ),
  ).toBeOnTheScreen();
});

it('filters by name', async () => {
  await typeText('Search by name', 'epr');

  expect(listNames()).toEqual(['Épreuve']);
});

it('says when no test matches', async () => {
  await typeText('Search by name', 'Championship');

  expect(screen.getByText('No matching tests')).toBeOnTheScreen();
});

describe('after a search for "trial"', () => {
  beforeEach(() => typeText('Search by name', 'trial'));

  it('lists a new test with another name', async () => {
    await pressControl('New test');
    await typeText('Name', 'Novice');
    await pressControl('Step by step');

    await pressControl('Back');
    await pressControl('Back');

    expect(listNames()).toEqual(['Novice', 'Trial', 'Épreuve']);
  });

  it('lists a test that is renamed to another name', async () => {
    await pressControl('Options for Trial');
    await pressControl('Edit details');
    await typeText('Name', 'Novice');

    await pressControl('Save');

    expect(listNames()).toEqual(['Novice', 'Épreuve']);
  });

  it('keeps the search while a test is studied', async () => {
    await pressControl(/^Trial, /);
    await pressControl('Start review');

    await pressControl('Back');
    await pressControl('Back');

    expect(listNames()).toEqual(['Trial']);
  });
});

it('duplicates a test without its study progress', async () => {
  await pressControl('Options for Épreuve');
  await pressControl('Duplicate');

  const copy = await readStoredTest(services);
  expect([copy.name, copy.stage, copy.lastScorePct, copy.steps.length]).toEqual(
    ['Épreuve (2)', 'written', undefined, 3],
  );
});

it('keeps a test when its deletion is cancelled', async () => {
  await pressControl('Options for Trial');
  await pressControl('Delete');
  await pressControl('Cancel');

  expect(listNames()).toContain('Trial');
});

it('creates one test for a double tap on Draw path', async () => {
  await pressControl('New test');
  await typeText('Name', 'Novice');
  const button = screen.getByRole('button', {name: 'Draw path'});

  // One act delivers both presses before the screen unmounts.
  act(() => {
    pressElement(button);
    pressElement(button);
  });
  await advanceTime();

  await restartApp(services);
  expect(listNames()).toEqual(['Novice', 'Trial', 'Épreuve']);
});
