import path from 'node:path';

import type {Browser} from 'playwright-core';

import type {Size} from 'domain/arena/viewport.worklet';
import {createTest} from 'domain/dressageTest/createTest';
import type {DressageTest} from 'domain/dressageTest/types';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STEP_TEXT_LENGTH,
} from 'domain/limits';

import {PreviewPage} from '../browser/PreviewPage';
import {SAMPLE_TESTS} from '../sampleTests';
import {enlargeText} from './enlargeText';
import type {Scene} from './types';

const LAYOUT_DELAY_MS = 400;
const MAX_KEYBOARD_HEIGHT = 400;
const KEYBOARD_HEIGHT_FRACTION = 0.4;

/** Android's status bar and three-button bar. A keyboard covers the second. */
const SYSTEM_BAR_INSETS = {top: 24, bottom: 48};

interface Variant {
  size: Size;
  /** Text at 130%, and every text at its maximum length. */
  isEnlarged: boolean;
  outputDirectory: string;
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
  return {
    ...test,
    name: repeatToLength(test.name, MAX_NAME_LENGTH),
    notes: test.notes && repeatToLength(test.notes, MAX_NOTES_LENGTH),
    steps: test.steps.map(step => ({
      ...step,
      text: repeatToLength(step.text, MAX_STEP_TEXT_LENGTH),
      notes: step.notes && repeatToLength(step.notes, MAX_NOTES_LENGTH),
    })),
  };
}

/** Resolves to the errors and warnings that the scene left on the console. */
export async function runScene(
  scene: Scene,
  browser: Browser,
  url: string,
  {size, isEnlarged, outputDirectory}: Variant,
): Promise<string[]> {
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
    await page.screenshot({path: path.join(outputDirectory, `${name}.png`)});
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
  return previews.flatMap(preview => preview.consoleProblems);
}
