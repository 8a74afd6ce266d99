import {launchBrowser} from '../../dev/browser/launchBrowser';
import {findLayoutDifferences} from '../../dev/layout/findLayoutDifferences';

/** A `div` has the styles that react-native-web gives a View, and a `p` represents a Text. */
const BASE_CSS = `
  * {margin: 0; box-sizing: border-box; font: 16px/20px monospace}
  div {display: flex; flex-direction: column; flex-shrink: 0; position: relative; min-width: 0; min-height: 0}
  #root {width: 340px; height: 600px}
  .row {flex-direction: row; align-items: center}`;

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

async function findDifferences(appHtml, dialogHtml = '') {
  const page = await browser.newPage();
  await page.setContent(
    `<!doctype html><style>${BASE_CSS}</style><div id="root">${appHtml}</div>${dialogHtml}`,
  );
  return findLayoutDifferences(page);
}

function buildSpeedPicker(segmentStyle) {
  const segment = `<div style="min-width: 48px; height: 44px; ${segmentStyle}"></div>`;
  return `<div class="row"><div class="row" aria-label="Speed">${segment.repeat(3)}</div></div>`;
}

it('reports a speed picker whose growing segments take the whole row in Yoga', async () => {
  const differences = await findDifferences(buildSpeedPicker('flex-grow: 1'));

  expect(differences).toMatchObject([
    {label: 'Speed', browserFrame: {width: 144}, yogaFrame: {width: 340}},
  ]);
});

it('accepts a speed picker whose segments do not grow', async () => {
  expect(await findDifferences(buildSpeedPicker('flex-grow: 0'))).toEqual([]);
});

it('reports a difference inside a dialog', async () => {
  const dialog = `<div aria-modal="true">${buildSpeedPicker('flex-grow: 1')}</div>`;

  expect(await findDifferences('', dialog)).toMatchObject([{label: 'Speed'}]);
});

it('ignores a hidden screen', async () => {
  const hiddenScreen = `<div style="display: none">${buildSpeedPicker('flex-grow: 1')}</div>`;

  expect(await findDifferences(hiddenScreen)).toEqual([]);
});

describe('a long text beside an icon', () => {
  function buildRow(textStyle) {
    return `<div class="row" style="height: 100px">
      <div style="width: 40px"></div><p style="${textStyle}">${'Halt at X. '.repeat(6)}</p>
    </div>`;
  }

  it('is reported without flexShrink, since only the browser shrinks it', async () => {
    expect(await findDifferences(buildRow(''))).toMatchObject([
      {browserFrame: {width: 300}, yogaFrame: {width: 340}},
    ]);
  });

  it('is accepted with flexShrink', async () => {
    expect(await findDifferences(buildRow('flex-shrink: 1'))).toEqual([]);
  });
});
