import type {ReactElement} from 'react';

import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {selectTestShare} from 'store/accountSlice';
import {useAppSelector, useTest} from 'store/hooks';

import {NothingToShare} from './NothingToShare';
import {ShareContent} from './ShareContent';

export function ShareScreen({route}: ScreenProps<'Share'>): ReactElement {
  const test = useTest(route.params.testId);
  const share = useAppSelector(state => selectTestShare(state, test.id));
  return share || test.steps.length > 0 ? (
    <Screen>
      <Header title={translate('sharing.share.title')} />
      <ShareContent test={test} />
    </Screen>
  ) : (
    <NothingToShare testId={test.id} />
  );
}
