import path from 'node:path';
import {parseArgs} from 'node:util';

import {runScenes, SELECTION_OPTIONS} from './runScenes';

const {values: options} = parseArgs({
  options: {
    ...SELECTION_OPTIONS,
    output: {type: 'string', default: 'screenshots'},
  },
});

runScenes(options, async (page, captureName) => {
  await page.screenshot({
    path: path.join(options.output, `${captureName}.png`),
  });
});
