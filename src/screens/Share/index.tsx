import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {NoStepsScreen} from 'components/NoStepsScreen';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {useTest} from 'store/hooks';

import {ShareContent} from './ShareContent';

export function ShareScreen({route}: ScreenProps<'Share'>): ReactElement {
  const test = useTest(route.params.testId);
  const title = translate('sharing.share.title');
  return test.steps.length > 0 ? (
    <Screen>
      <Header title={title} />
      <ShareContent test={test} />
    </Screen>
  ) : (
    <NoStepsScreen
      testId={test.id}
      title={title}
      message={translate('sharing.share.noSteps')}
    />
  );
}
