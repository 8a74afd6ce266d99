import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function ImportScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Import" />
    </Screen>
  );
}
