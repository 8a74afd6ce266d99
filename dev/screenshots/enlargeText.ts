import type {Page} from 'playwright-core';

import {textVariants} from 'theme/tokens';

const FONT_SCALE = 1.3;

/** Imitates the system's font size setting, which the `symbol` text variant ignores. */
export async function enlargeText(page: Page): Promise<void> {
  const rules = await page.evaluate(() =>
    [
      ...document.querySelector<HTMLStyleElement>('#react-native-stylesheet')!
        .sheet!.cssRules,
    ]
      .filter(rule => rule instanceof CSSStyleRule)
      .map(({selectorText, style}) => ({
        selectorText,
        fontSize: style.fontSize,
        lineHeight: style.lineHeight,
      })),
  );
  const {symbol} = textVariants;
  const overrides = rules.map(({selectorText, fontSize, lineHeight}) => {
    if (lineHeight === `${symbol.lineHeight}px`) {
      return `body ${selectorText} {font-size: ${symbol.fontSize}px}`;
    }
    return `${selectorText} {font-size: calc(${fontSize} * ${FONT_SCALE}); line-height: calc(${lineHeight} * ${FONT_SCALE})}`;
  });
  await page.addStyleTag({content: overrides.join('\n')});
}
