import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <Header title="SignIn" />
    </Screen>
  );
}
