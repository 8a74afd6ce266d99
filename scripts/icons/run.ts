import fs from 'node:fs';
import path from 'node:path';
import type {Page} from 'playwright-core';

import {launchBrowser} from '../../dev/browser/launchBrowser';
import {
  listAndroidTargets,
  listIosTargets,
  type IconTarget,
} from './iconTargets';

const LOGO_BASE64 = fs.readFileSync(path.join(__dirname, 'logo.svg'), 'base64');

async function renderIcon(
  page: Page,
  {outputPath, sizePx, css}: IconTarget,
): Promise<void> {
  await page.setViewportSize({width: sizePx, height: sizePx});
  await page.setContent(`
    <body style="margin: 0">
      <img
        src="data:image/svg+xml;base64,${LOGO_BASE64}"
        style="display: block; box-sizing: border-box; width: 100%; ${css}">
    </body>`);
  await page.screenshot({path: outputPath, omitBackground: true});
}

async function renderAllIcons(): Promise<void> {
  const targets = [...listIosTargets(), ...listAndroidTargets()];
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    for (const target of targets) {
      await renderIcon(page, target);
      console.log(path.relative(process.cwd(), target.outputPath));
    }
  } finally {
    await browser.close();
  }
}

renderAllIcons();
