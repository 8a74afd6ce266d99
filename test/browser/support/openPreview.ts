import {launchBrowser} from '../../../dev/browser/launchBrowser';
import {PreviewPage} from '../../../dev/browser/PreviewPage';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() =>
  Promise.all(browser.contexts().map(context => context.close())),
);
afterAll(() => browser.close());

/** Opens the preview as a new device, which is closed after the test. */
export function openPreview(options = {}, url = process.env.PREVIEW_URL) {
  return PreviewPage.open(browser, url, options);
}
