import {parseArgs} from 'node:util';

import {runScenes, SELECTION_OPTIONS} from '../screenshots/runScenes';
import {findLayoutDifferences} from './findLayoutDifferences';
import type {Frame} from './page/compareLayouts';

const DEFAULT_VARIANT_NAMES = [
  'smallPhone',
  'smallPhone-enlarged',
  'phone',
  'tabletLandscape',
];

function formatFrame({left, top, width, height}: Frame): string {
  return `${width} × ${height} at (${left}, ${top})`;
}

async function checkLayout(): Promise<void> {
  const {scene, variant = DEFAULT_VARIANT_NAMES} = parseArgs({
    options: SELECTION_OPTIONS,
  }).values;
  let captureCount = 0;

  await runScenes({scene, variant}, async (page, captureName) => {
    captureCount++;
    const differences = await findLayoutDifferences(page);
    for (const {label, browserFrame, yogaFrame} of differences) {
      console.error(
        `${captureName}: "${label}" is ${formatFrame(browserFrame)} in the browser and ${formatFrame(yogaFrame)} in Yoga`,
      );
      process.exitCode = 1;
    }
  });

  console.log(`Compared ${captureCount} captures with Yoga`);
}

checkLayout();
