import type {Browser} from 'playwright-core';

import type {Size} from 'domain/arena/viewport.worklet';
import {createTest} from 'domain/dressageTest/createTest';
import type {DressageTest} from 'domain/dressageTest/types';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STEP_TEXT_LENGTH,
} from 'domain/limits';
import {resolveSteps} from 'domain/steps/resolveSteps';
import {formatStepText} from 'i18n/formatStep';

import {PreviewPage} from '../browser/PreviewPage';
import {SAMPLE_TESTS} from '../sampleTests';
import {enlargeText} from './enlargeText';
import type {CaptureHandler, Scene, Variant} from './types';

const LAYOUT_DELAY_MS = 400;
const MAX_KEYBOARD_HEIGHT = 400;
const KEYBOARD_HEIGHT_FRACTION = 0.4;

/** Android's status bar and three-button bar. A keyboard covers the second. */
const SYSTEM_BAR_INSETS = {top: 24, bottom: 48};

interface SceneRun {
  browser: Browser;
  url: string;
  variant: Variant;
  onCapture: CaptureHandler;
}

function repeatToLength(text: string, length: number): string {
  return (
    `${text}. `
      .repeat(length)
      .slice(0, length - 1)
      .trim() + '.'
  );
}

function buildSceneTest(isEnlarged: boolean): DressageTest {
  const test = createTest(SAMPLE_TESTS[1], new Date().toISOString());
  if (!isEnlarged) {
    return test;
  }
  const texts = resolveSteps(test.steps, test.arenaSize).map(formatStepText);
  return {
    ...test,
    name: repeatToLength(test.name, MAX_NAME_LENGTH),
    notes: test.notes && repeatToLength(test.notes, MAX_NOTES_LENGTH),
    steps: test.steps.map((step, index) => ({
      ...step,
      typedText: repeatToLength(texts[index], MAX_STEP_TEXT_LENGTH),
      notes: step.notes && repeatToLength(step.notes, MAX_NOTES_LENGTH),
    })),
  };
}

/** Rejects if the scene leaves an error or a warning on the console. */
export async function runScene(
  scene: Scene,
  {browser, url, variant, onCapture}: SceneRun,
): Promise<void> {
  const {size, isEnlarged} = variant;
  const previews: PreviewPage[] = [];

  async function captureAtSize(
    name: string,
    viewportSize: Size,
  ): Promise<void> {
    const {page, session} = previews[previews.length - 1];
    const hasKeyboard = viewportSize.height < size.height;
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasKeyboard
        ? {...SYSTEM_BAR_INSETS, bottom: 0}
        : SYSTEM_BAR_INSETS,
    });
    await page.setViewportSize(viewportSize);
    if (isEnlarged) {
      await enlargeText(page);
    }
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    // A phone scrolls the focused field clear of its keyboard.
    await page.evaluate(() =>
      document
        .querySelector('input:focus, textarea:focus')
        ?.scrollIntoView({block: 'nearest'}),
    );
    await onCapture(page, `${variant.name}/${name}`);
    await page.setViewportSize(size);
  }

  await scene({
    test: buildSceneTest(isEnlarged),
    openPreview: async options => {
      await previews.at(-1)?.close();
      const preview = await PreviewPage.open(browser, url, {...options, size});
      previews.push(preview);
      return preview;
    },
    captureScreen: name => captureAtSize(name, size),
    captureWithKeyboard: name => {
      const keyboardHeight = Math.min(
        MAX_KEYBOARD_HEIGHT,
        Math.round(size.height * KEYBOARD_HEIGHT_FRACTION),
      );
      return captureAtSize(`${name}-keyboard`, {
        ...size,
        height: size.height - keyboardHeight,
      });
    },
  });
  await previews.at(-1)?.close();

  const problems = new Set(
    previews.flatMap(preview => preview.consoleProblems),
  );
  if (problems.size > 0) {
    throw new Error(`The console shows:\n${[...problems].join('\n')}`);
  }
}
