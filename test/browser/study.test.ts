import {DOUBLE_TAP_TIMEOUT_MS} from 'components/controls/Touchable/acceptTap';

import {buildDressageTest} from '../support/builders';
import {openPreview} from './support/openPreview';

it('takes a typed quiz with the keyboard alone, since the field keeps its focus', async () => {
  const dressageTest = buildDressageTest({steps: ['KVXRM', 'MC']});
  const preview = await openPreview({tests: [dressageTest]});
  const {page} = preview;
  await preview.openTest(dressageTest.name);
  await preview.tapControl(/^Quiz, /);
  await preview.tapControl('Type', 'radio');
  await preview.tapControl('Start quiz');
  await page.locator('input:focus').waitFor();

  for (const text of ['k-v-x-r-m', 'M C ']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
    await preview.getText('Correct').waitFor();
    await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    await page.keyboard.press('Enter');
  }

  expect(await preview.getText(/^\d+%$/).textContent()).toBe('100%');
});
