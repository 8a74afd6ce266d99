import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function ReviewScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Review" />
    </Screen>
  );
}
