import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import {useAppSelector} from 'store/hooks';
import {layoutStyles} from 'theme';

export function AccountStatus({
  onSignIn,
}: {
  onSignIn(): void;
}): ReactElement | null {
  const {isLoaded, email} = useAppSelector(state => state.account);
  if (!isLoaded) {
    return null;
  }
  return email ? (
    <Text variant="caption" color="secondaryText" isCentered>
      {translate('sharing.import.signedIn', {email})}
    </Text>
  ) : (
    <View style={layoutStyles.row}>
      <Text variant="caption" color="secondaryText" style={layoutStyles.fill}>
        {translate('sharing.import.signedOut')}
      </Text>
      <Button label={translate('account.signIn')} onPress={onSignIn} />
    </View>
  );
}
