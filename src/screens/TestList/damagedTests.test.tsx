import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../../../test/support/builders';
import {
  openTest,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/support/renderApp';

const CORRUPT_JSON = '{"schemaVersion":2,"na';
const NEWER_JSON = '{"schemaVersion":99}';
const TESTS = ['First', 'Second', 'Third'].map(name =>
  buildDressageTest({name, id: name}),
);

let services;

async function renderWithRecords(records) {
  services = await renderApp({tests: TESTS});
  await services.keyValueStore.setMany(records);
  await restartApp(services);
}

function listStoredTestIds() {
  const keys = [...services.keyValueStore.entries.keys()];
  return [...new Set(keys.map(key => key.split(':')[1]))];
}

describe('with a corrupt summary and one of a newer version', () => {
  beforeEach(async () => {
    await renderWithRecords({
      'test:First:summary': CORRUPT_JSON,
      'test:Second:summary': NEWER_JSON,
    });
    await pressControl('Delete');
  });

  it('keeps every test when the deletion is cancelled', async () => {
    await pressControl('Cancel');

    expect(listStoredTestIds()).toEqual(['First', 'Second', 'Third']);
  });

  it('deletes the records of the damaged test alone', async () => {
    await pressControl('Delete test');

    expect(listStoredTestIds()).toEqual(['Second', 'Third']);
  });

  it('removes the notice of the damaged test alone', async () => {
    await pressControl('Delete test');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Update the app/);
  });
});

it('deletes several damaged tests after one confirmation', async () => {
  await renderWithRecords({
    'test:First:summary': CORRUPT_JSON,
    'test:Third:summary': CORRUPT_JSON,
  });

  await pressControl('Delete');
  await pressControl('Delete 2 tests');

  expect(listStoredTestIds()).toEqual(['Second']);
});

describe('deleting a test whose steps are corrupt', () => {
  beforeEach(async () => {
    await renderWithRecords({'test:First:steps': CORRUPT_JSON});
    await openTest('First');
    await pressControl('Delete');
    await pressControl('Delete test');
  });

  it('removes its records', () => {
    expect(listStoredTestIds()).toEqual(['Second', 'Third']);
  });

  it('returns to the list', () => {
    expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(2);
  });
});

it('offers no deletion for a summary of a newer version', async () => {
  await renderWithRecords({'test:First:summary': NEWER_JSON});

  expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
});

it('offers no deletion for steps of a newer version', async () => {
  await renderWithRecords({'test:First:steps': NEWER_JSON});

  await openTest('First');

  expect(screen.getByText(/^Update the app/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
});
