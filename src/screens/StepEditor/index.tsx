import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function StepEditorScreen(): ReactElement {
  return (
    <Screen>
      <Header title="StepEditor" />
    </Screen>
  );
}
