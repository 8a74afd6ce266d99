import path from 'node:path';

import {buildSync} from 'esbuild';
import type {Page} from 'playwright-core';

import type {LayoutDifference} from './page/compareLayouts';

// Yoga runs inside the page, because it measures text synchronously.
const PAGE_SCRIPT = buildSync({
  entryPoints: [path.join(__dirname, 'page/compareLayouts.ts')],
  bundle: true,
  globalName: 'layoutCheck',
  // Yoga's loader reads this, although its WebAssembly is inlined.
  define: {'import.meta.url': 'location.href'},
  write: false,
}).outputFiles[0].text;

/** Resolves to the outermost views of `page` that a phone would lay out differently. */
export function findLayoutDifferences(page: Page): Promise<LayoutDifference[]> {
  return page.evaluate(`${PAGE_SCRIPT}; layoutCheck.compareLayouts()`);
}
