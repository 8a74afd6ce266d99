import type {ReactElement} from 'react';

import {Button} from 'components/controls/Button';
import {LoadingState} from 'components/layout/LoadingState';
import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';

import {styles} from './styles';
import type {ShareList} from './useShareList';

interface Props {
  isSignedIn: boolean;
  shareList: ShareList;
}

/** Returns undefined while the list is loading. */
function getMessage({isSignedIn, shareList}: Props): string | undefined {
  if (!isSignedIn) {
    return translate('settings.shares.signedOut');
  }
  const {shares, listRequest} = shareList;
  if (listRequest.isPending) {
    return undefined;
  }
  return (
    listRequest.errorMessage ?? (shares && translate('settings.shares.empty'))
  );
}

/** The reason that the list has no rows, or may be out of date. */
export function ShareListStatus(props: Props): ReactElement {
  const {errorKind, retryTask} = props.shareList.listRequest;
  const message = getMessage(props);
  return (
    <Panel style={[styles.panel, styles.listStatus]}>
      {message ? (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      ) : (
        <LoadingState />
      )}
      {props.isSignedIn && errorKind && (
        <Button label={translate('common.retry')} onPress={retryTask} />
      )}
    </Panel>
  );
}
