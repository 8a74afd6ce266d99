import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';

import {Button} from 'components/controls/Button';
import {EmptyState} from 'components/layout/EmptyState';
import {LoadingState} from 'components/layout/LoadingState';
import {useAnnouncement} from 'hooks/useAnnouncement';
import type {RequestState} from 'hooks/useRequest';
import {translate} from 'i18n';

/** Fills the screen while `request` is pending, or with its error and the way to continue. */
export function RequestStatus({
  request: {errorKind, errorMessage, retryTask},
}: {
  request: RequestState;
}): ReactElement {
  useAnnouncement(errorMessage);
  if (!errorMessage) {
    return <LoadingState />;
  }
  const needsSignIn = errorKind === 'unauthorized';
  const failureIcon = errorKind === 'offline' ? WifiOff : TriangleAlert;
  return (
    <EmptyState
      icon={needsSignIn ? UserRound : failureIcon}
      title={errorMessage}
      message={translate(
        needsSignIn
          ? 'sharing.share.signInMessage'
          : 'sharing.share.failureMessage',
      )}>
      <Button
        variant="primary"
        label={translate(needsSignIn ? 'account.signIn' : 'common.retry')}
        onPress={retryTask}
      />
    </EmptyState>
  );
}
