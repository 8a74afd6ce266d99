import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Settings" />
    </Screen>
  );
}
