import type {Browser} from 'playwright-core';

import {connectToPreview} from '../server/previewServer';
import {launchBrowser} from './launchBrowser';

export async function runWithPreview(
  task: (browser: Browser, url: string) => Promise<void>,
): Promise<void> {
  const browser = await launchBrowser();
  const server = await connectToPreview();
  try {
    await task(browser, server.url);
  } finally {
    await browser.close();
    await server.close();
  }
}
