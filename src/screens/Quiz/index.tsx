import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function QuizScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Quiz" />
    </Screen>
  );
}
