import type {ReactElement} from 'react';

import {Text} from 'components/layout/Text';

/** Hidden from screen readers, since the control below it has the same label. */
export function FieldLabel({text}: {text: string}): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" aria-hidden>
      {text}
    </Text>
  );
}
