import {chromium, type Browser} from 'playwright-core';
import which from 'which';

/** Launches headless Chromium from `CHROMIUM_PATH`, or from `chromium` on the PATH. */
export async function launchBrowser(): Promise<Browser> {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = await which(command, {nothrow: true});
  if (!executablePath) {
    throw new Error(
      `Chromium was not found as "${command}". Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return chromium.launch({executablePath});
}
