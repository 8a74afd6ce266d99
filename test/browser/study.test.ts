import {DOUBLE_TAP_TIMEOUT_MS} from 'components/controls/Touchable/acceptTap';
import {createTest} from 'domain/dressageTest/createTest';
import {resolveSteps} from 'domain/steps/resolveSteps';

import {waitForFrames} from '../../dev/browser/pageScripts';
import {SCREEN_SIZES} from '../../dev/browser/screenSizes';
import {SAMPLE_TESTS} from '../../dev/sampleTests';
import {enlargeText} from '../../dev/screenshots/enlargeText';
import {buildDressageTest, buildLongTest} from '../support/builders';
import {openPreview} from './support/openPreview';

const SCROLL_DURATION_MS = 500;
const FIRST_DRIVE_DURATION_MS = 3500;

it('takes a typed quiz with the keyboard alone, since the field keeps its focus', async () => {
  const dressageTest = buildDressageTest({steps: ['KVXRM', 'MC']});
  const preview = await openPreview({tests: [dressageTest]});
  const {page} = preview;
  await preview.openTest(dressageTest.name);
  await preview.tapControl(/^Quiz, /);
  await preview.tapControl('Type', 'radio');
  await preview.tapControl('Start quiz');
  await page.locator('input:focus').waitFor();

  for (const text of ['k-v-x-r-m', 'M C ']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
    await preview.getText('Correct').waitFor();
    await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    await page.keyboard.press('Enter');
  }

  expect(await preview.getText(/^\d+%$/).textContent()).toBe('100%');
});

async function getArenaFrame({page}) {
  const arena = page.getByTestId('arena').filter({visible: true});
  return JSON.stringify(await arena.boundingBox());
}

/** Opens Test Detail of "Club evening", whose step 3 has the longest text allowed. */
async function openSampleTest(size) {
  const test = createTest(SAMPLE_TESTS[0], new Date().toISOString());
  test.steps[2].typedText = 'Change rein '.repeat(25).trim();
  const preview = await openPreview({size, tests: [test]});
  await preview.openTest(test.name);
  return {preview, steps: resolveSteps(test.steps, test.arenaSize)};
}

it('keeps the size of the arena through a review on a small phone', async () => {
  const {preview, steps} = await openSampleTest(SCREEN_SIZES.smallPhone);
  await preview.tapControl('Start review');
  await preview.tapControl('Show text', 'switch');
  const frames = new Set([await getArenaFrame(preview)]);

  for (let index = 1; index < steps.length; index++) {
    await preview.tapControl('Next');
    await preview.tapControl('Reveal text');
    frames.add(await getArenaFrame(preview));
  }

  expect([...frames]).toHaveLength(1);
});

it('keeps the size of the arena through a tapped quiz on a small phone', async () => {
  const {preview, steps} = await openSampleTest(SCREEN_SIZES.smallPhone);
  await preview.tapControl(/^Quiz, /);
  await preview.tapControl('Start quiz');
  const frames = new Set();

  for (const {markers} of steps) {
    for (const letter of markers) {
      await preview.tapControl(`Marker ${letter}`);
    }
    frames.add(await getArenaFrame(preview));
    await preview.tapControl('Check');
    frames.add(await getArenaFrame(preview));
    await preview.tapControl(/^(Next step|See score)$/);
  }

  expect([...frames]).toHaveLength(1);
  expect(await preview.getText(/^\d+%$/).textContent()).toBe('100%');
});

it('gives the position in Step again when a drive ends while no frames are drawn', async () => {
  const {preview} = await openSampleTest(SCREEN_SIZES.phone);
  await preview.tapControl('Sketchboard');
  await preview.tapControl('Drive this step');
  await preview.getControl('Now: Working trot', 'status').waitFor();

  await preview.page.evaluate(durationMs => {
    const endMs = Date.now() + durationMs;
    while (Date.now() < endMs) {}
  }, FIRST_DRIVE_DURATION_MS);
  await preview.page.evaluate(waitForFrames);

  expect(await preview.getText(/ of 11$/).textContent()).toBe('1 of 11');
});

describe('the list of a tablet', () => {
  /** Resolves to how far the row of step `number` is inside the top and the bottom of the list. */
  async function getRowInsets(preview, number) {
    await preview.page.waitForTimeout(SCROLL_DURATION_MS);
    const list = await preview.page.getByTestId('step-list').boundingBox();
    const row = await preview
      .getControl(new RegExp(`^Step ${number}, `))
      .boundingBox();
    return {
      top: row.y - list.y,
      bottom: list.y + list.height - row.y - row.height,
    };
  }

  it.each(['tabletPortrait', 'tabletLandscape'])(
    'opens with step 1 in full view at %s',
    async sizeName => {
      const {preview} = await openSampleTest(SCREEN_SIZES[sizeName]);

      await preview.tapControl('Start review');

      expect((await getRowInsets(preview, 1)).top).toBe(0);
    },
  );

  it('fits the three lines of a row with text at 130%', async () => {
    const {preview} = await openSampleTest(SCREEN_SIZES.tabletLandscape);
    await preview.tapControl('Start review');

    await enlargeText(preview.page);
    await preview.page.waitForTimeout(SCROLL_DURATION_MS);

    const row = preview.getControl(/^Step 1, /);
    const markers = await row.getByText('A X', {exact: true}).boundingBox();
    expect(markers.y).toBeGreaterThan((await row.boundingBox()).y + 4);
  });

  it('opens with step 100 in full view when Review resumes there', async () => {
    const test = buildLongTest(120);
    const preview = await openPreview({
      size: SCREEN_SIZES.tabletLandscape,
      tests: [{...test, resumeStepId: test.steps[99].id}],
    });
    await preview.openTest(test.name);

    await preview.tapControl('Continue review');

    const {top, bottom} = await getRowInsets(preview, 100);
    expect(Math.min(top, bottom)).toBeGreaterThanOrEqual(0);
  });
});
