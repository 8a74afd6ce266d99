import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {runWithPreview} from '../browser/runWithPreview';
import {SCREEN_SIZES} from '../browser/screenSizes';
import {runScene} from './runScene';
import type {Scene} from './types';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const VARIANTS = Object.entries(SCREEN_SIZES).flatMap(([sizeName, size]) => [
  {name: sizeName, size, isEnlarged: false},
  {name: `${sizeName}-enlarged`, size, isEnlarged: true},
]);

const {values: options} = parseArgs({
  options: {
    scene: {
      type: 'string',
      multiple: true,
      default: readdirSync(SCENE_DIRECTORY).map(
        fileName => path.parse(fileName).name,
      ),
    },
    variant: {
      type: 'string',
      multiple: true,
      default: VARIANTS.map(({name}) => name),
    },
    output: {type: 'string', default: 'screenshots'},
  },
});

runWithPreview(async (browser, url) => {
  for (const variant of VARIANTS.filter(({name}) =>
    options.variant.includes(name),
  )) {
    const outputDirectory = path.join(options.output, variant.name);
    for (const sceneName of options.scene) {
      const {captureScene}: {captureScene: Scene} = require(
        path.join(SCENE_DIRECTORY, sceneName),
      );
      const consoleProblems = await runScene(captureScene, browser, url, {
        ...variant,
        outputDirectory,
      });
      console.log(`${outputDirectory}: ${sceneName}`);
      for (const problem of new Set(consoleProblems)) {
        console.error(`  console: ${problem}`);
        process.exitCode = 1;
      }
    }
  }
});
