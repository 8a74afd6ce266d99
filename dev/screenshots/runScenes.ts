import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';

import type {Browser} from 'playwright-core';

import {runWithPreview} from '../browser/runWithPreview';
import {SCREEN_SIZES} from '../browser/screenSizes';
import {runScene} from './runScene';
import type {CaptureHandler, Scene, Variant} from './types';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const SCENE_NAMES = readdirSync(SCENE_DIRECTORY).map(
  fileName => path.parse(fileName).name,
);

const VARIANTS: Variant[] = Object.entries(SCREEN_SIZES).flatMap(
  ([sizeName, size]) => [
    {name: sizeName, size, isEnlarged: false},
    {name: `${sizeName}-enlarged`, size, isEnlarged: true},
  ],
);
const VARIANT_NAMES = VARIANTS.map(({name}) => name);

/** The `parseArgs` options that make a `SceneSelection`. */
export const SELECTION_OPTIONS = {
  scene: {type: 'string', multiple: true},
  variant: {type: 'string', multiple: true},
} as const;

/** An omitted list selects every scene or variant. */
interface SceneSelection {
  scene?: string[];
  variant?: string[];
}

function validateNames(
  option: string,
  names: string[],
  validNames: string[],
): void {
  const unknownName = names.find(name => !validNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(
      `${option} "${unknownName}" is not one of: ${validNames.join(', ')}`,
    );
  }
}

/**
 * Runs each selected scene in each selected variant, several at a time. Sets a failing exit code
 * when a scene throws or leaves an error or a warning on the console.
 */
export async function runScenes(
  {
    scene: sceneNames = SCENE_NAMES,
    variant: variantNames = VARIANT_NAMES,
  }: SceneSelection,
  onCapture: CaptureHandler,
): Promise<void> {
  validateNames('--scene', sceneNames, SCENE_NAMES);
  validateNames('--variant', variantNames, VARIANT_NAMES);
  const queue = VARIANTS.filter(({name}) =>
    variantNames.includes(name),
  ).flatMap(variant => sceneNames.map(sceneName => ({variant, sceneName})));

  async function drainQueue(browser: Browser, url: string): Promise<void> {
    while (queue.length > 0) {
      const {variant, sceneName} = queue.shift()!;
      const {captureScene}: {captureScene: Scene} = require(
        path.join(SCENE_DIRECTORY, sceneName),
      );
      try {
        await runScene(captureScene, {browser, url, variant, onCapture});
        console.log(`${variant.name}: ran ${sceneName}`);
      } catch (error) {
        console.error(`${variant.name}: ${sceneName} failed.`, error);
        process.exitCode = 1;
      }
    }
  }

  await runWithPreview(async (browser, url) => {
    await Promise.all(
      Array.from({length: availableParallelism()}, () =>
        drainQueue(browser, url),
      ),
    );
  });
}
