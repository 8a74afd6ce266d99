import type {ReactElement} from 'react';

import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {NoStepsScreen} from 'components/steps/NoStepsScreen';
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
