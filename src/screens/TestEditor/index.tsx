import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function TestEditorScreen(): ReactElement {
  return (
    <Screen>
      <Header title="TestEditor" />
    </Screen>
  );
}
