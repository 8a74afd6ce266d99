import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function WrittenViewScreen(): ReactElement {
  return (
    <Screen>
      <Header title="WrittenView" />
    </Screen>
  );
}
