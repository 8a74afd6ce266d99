import {screen} from '@testing-library/react-native';

import {
  buildDressageTest,
  markPathsAsDrawn,
} from '../../../test/support/builders';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  pressControl,
  renderTestScreen,
  typeText,
} from '../../../test/support/renderApp';

async function openEditDetails(test) {
  const services = await renderTestScreen(test, 'Test options');
  await pressControl('Edit details');
  return services;
}

it('keeps the stage when the name, notes and arena change', async () => {
  const services = await openEditDetails(buildDressageTest({stage: 'learned'}));

  await typeText('Name', '  Novice   B ');
  await typeText('Level or notes (optional)', 'Grass');
  await pressControl('Small', 'radio');
  await pressControl('Save');

  expect(await readStoredTest(services)).toMatchObject({
    name: 'Novice B',
    notes: 'Grass',
    arenaSize: 'small',
    stage: 'learned',
  });
});

it('shrinks a drawing that reaches beyond 80 m on request', async () => {
  const services = await openEditDetails(
    markPathsAsDrawn(buildDressageTest({steps: ['XC']})),
  );

  await pressControl('Small', 'radio');
  await pressControl('Shrink the drawing to fit');

  expect(
    (await readStoredTest(services)).steps[0].parts[0].drawnPoints,
  ).toEqual([
    {x: 20, y: 40},
    {x: 20, y: 80},
  ]);
});

it.each([
  ['Uses V, which the small arena doesn’t have', 'KV'],
  ['Is drawn beyond 80 m', 'XC'],
  [
    '20 m deviation doesn’t fit here in the small arena',
    {letters: 'KE', figure: {kind: 'deviation', depthM: 20}},
  ],
])('lists a blocking step with the reason "%s"', async (reason, step) => {
  await openEditDetails(markPathsAsDrawn(buildDressageTest({steps: [step]})));

  await pressControl('Small', 'radio');

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it('blocks the large arena for a half circle that fits only the small one', async () => {
  const figure = {kind: 'halfCircle', direction: 'left', diameterM: 40};
  await openEditDetails(
    buildDressageTest({arenaSize: 'small', steps: [{letters: 'AX', figure}]}),
  );

  await pressControl('Large', 'radio');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This step doesn’t fit the large arena',
  );
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it('does not offer to shrink when a marker also blocks the change', async () => {
  await openEditDetails(
    markPathsAsDrawn(buildDressageTest({steps: ['VX', 'XC']})),
  );

  await pressControl('Small', 'radio');

  expect(
    screen.queryByRole('button', {name: 'Shrink the drawing to fit'}),
  ).toBeNull();
});

it('confirms before leaving with changes', async () => {
  await openEditDetails(buildDressageTest());
  await typeText('Name', 'Novice B');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
