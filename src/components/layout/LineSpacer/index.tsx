import type {ReactElement} from 'react';

import {Text} from 'components/layout/Text';

const ZERO_WIDTH_SPACE = '\u200B';

/** As tall as `lineCount` lines of body text, at any system font size. */
export function LineSpacer({lineCount}: {lineCount: number}): ReactElement {
  return (
    <Text aria-hidden>
      {Array(lineCount).fill(ZERO_WIDTH_SPACE).join('\n')}
    </Text>
  );
}
