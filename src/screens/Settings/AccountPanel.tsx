import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {ErrorText} from 'components/layout/ErrorText';
import {InfoRow} from 'components/layout/InfoRow';
import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import type {RequestState} from 'hooks/useRequest';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import {styles} from './styles';

interface Props {
  /** Undefined while signed out. */
  email: string | undefined;
  /** True when the backend has refused the token on this screen. */
  isTokenRefused: boolean;
  deleteRequest: RequestState;
  onSignOut(): void;
  onDelete(): void;
}

export function AccountPanel({
  email,
  isTokenRefused,
  deleteRequest,
  onSignOut,
  onDelete,
}: Props): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Text role="heading" variant="heading">
        {translate('settings.account.title')}
      </Text>
      {email ? (
        <>
          <InfoRow
            icon={UserRound}
            title={email}
            caption={translate('settings.account.signedIn')}
          />
          <View style={layoutStyles.wrappingRow}>
            <Button
              label={translate('settings.account.signOut')}
              isDisabled={deleteRequest.isPending}
              onPress={onSignOut}
              style={styles.accountAction}
            />
            <Button
              variant="destructive"
              label={translate('settings.account.delete')}
              isLoading={deleteRequest.isPending}
              onPress={onDelete}
              style={styles.accountAction}
            />
          </View>
          <ErrorText message={deleteRequest.errorMessage} />
        </>
      ) : (
        <>
          <InfoRow
            icon={UserRound}
            title={translate('settings.account.signedOut')}
            caption={translate('settings.account.signedOutMessage')}
          />
          {isTokenRefused && (
            <ErrorText message={translate('settings.account.tokenRefused')} />
          )}
        </>
      )}
    </Panel>
  );
}
