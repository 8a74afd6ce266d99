import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function ShareScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Share" />
    </Screen>
  );
}
