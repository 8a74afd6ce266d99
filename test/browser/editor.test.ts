import {buildDressageTest, buildLongTest} from '../support/builders';
import {openPreview} from './support/openPreview';

async function openEditor(test) {
  const preview = await openPreview({tests: [test]});
  await preview.openTest(test.name);
  await preview.tapControl(/^Edit steps/);
  await preview.getControl(/^Step 3,/).waitFor();
  return preview;
}

function listStepLabels(preview) {
  return preview.page
    .getByRole('button', {name: /^Step \d+,/})
    .evaluateAll(rows =>
      rows.map(row => row.ariaLabel.split(', ').slice(0, 2).join(', ')),
    );
}

/** Puts a finger on the handle of step `number`. Resolves to its position once the row is lifted. */
async function startDrag(preview, number) {
  const {page, touchscreen} = preview;
  const handle = page.getByTestId('drag-handle').nth(number - 1);
  const position = await preview.getCenter(handle);
  await touchscreen.sendEvent('touchStart', [position]);
  await page.getByTestId('dragged-step').waitFor();
  return position;
}

async function swipeLeft(preview, number, distance) {
  const {y} = await preview.getCenter(
    preview.getControl(new RegExp(`^Step ${number},`)),
  );
  await preview.touchscreen.dragFingers(
    [{x: 260, y}],
    [{x: 260 - distance, y}],
  );
}

it('moves a step that is dragged by its handle', async () => {
  const preview = await openEditor(buildDressageTest());
  const {y} = await preview.getCenter(preview.getControl(/^Step 1,/));
  const start = await startDrag(preview, 3);

  await preview.touchscreen.moveFingers([start], [{...start, y: y - 20}]);
  await preview.touchscreen.sendEvent('touchEnd');

  await preview.getControl(/^Step 1, C M B/).waitFor();
  expect(await listStepLabels(preview)).toEqual([
    'Step 1, C M B',
    'Step 2, A X',
    'Step 3, X C',
  ]);
});

it('scrolls to the end while a dragged step is held at the bottom edge', async () => {
  const preview = await openEditor(buildLongTest(30));
  const list = preview.page.getByTestId('step-list');
  const {y, height} = await list.boundingBox();
  const start = await startDrag(preview, 2);

  await preview.touchscreen.moveFingers([start], [{...start, y: y + height}]);
  await preview.page
    .getByTestId('dragged-step')
    .getByText('30', {exact: true})
    .waitFor();
  await preview.touchscreen.sendEvent('touchEnd');

  await preview.getControl(/^Step 30, X C/).waitFor();
  expect((await listStepLabels(preview)).slice(-2)).toEqual([
    'Step 29, X G',
    'Step 30, X C M',
  ]);
});

it('scrolls the list when a row is dragged outside its handle', async () => {
  const preview = await openEditor(buildLongTest(30));

  await preview.touchscreen.dragFingers([{x: 150, y: 700}], [{x: 150, y: 100}]);

  await preview.getControl(/^Step 15,/).waitFor();
  expect(await listStepLabels(preview)).toContain('Step 15, F B M C H');
});

it('deletes a step that is swiped to the left', async () => {
  const preview = await openEditor(buildDressageTest());

  await swipeLeft(preview, 2, 200);

  await preview.getControl(/^Step 2, C M B/).waitFor();
  expect(await listStepLabels(preview)).toEqual([
    'Step 1, A X',
    'Step 2, C M B',
  ]);
});

it('keeps a step after a short swipe', async () => {
  const preview = await openEditor(buildDressageTest());

  await swipeLeft(preview, 2, 50);
  await preview.tapControl('Options for step 2');

  expect(await listStepLabels(preview)).toHaveLength(3);
});

it('shows a step that is added to a long test', async () => {
  const preview = await openEditor(buildLongTest(119));
  await preview.tapControl('Add step');
  await preview.tapControl('Marker B');

  await preview.tapControl('Save');

  const list = await preview.page.getByTestId('step-list').boundingBox();
  const row = await preview.getControl(/^Step 120,/).boundingBox();
  expect(row.y).toBeGreaterThan(list.y);
  expect(row.y + row.height).toBeLessThan(list.y + list.height);
});

it('keeps a menu open that a double tap opened', async () => {
  const preview = await openEditor(buildDressageTest());
  const center = await preview.getCenter(
    preview.getControl('Options for step 1'),
  );
  const startMs = Date.now();

  for (const timeMs of [startMs, startMs + 150]) {
    await preview.touchscreen.sendEvent('touchStart', [center], timeMs);
    await preview.touchscreen.sendEvent('touchEnd', [], timeMs + 50);
    await preview.getControl('Move down').waitFor();
  }
  await preview.tapControl('Move down');

  await preview.getControl(/^Step 1, X C/).waitFor();
  expect(await listStepLabels(preview)).toContain('Step 2, A X');
});
