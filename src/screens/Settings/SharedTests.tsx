import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import type {ShareSummary} from 'services/shareApi/types';
import {layoutStyles} from 'theme';

import {ShareCard} from './ShareCard';
import {ShareListStatus} from './ShareListStatus';
import {styles} from './styles';
import type {ShareList} from './useShareList';

interface Props {
  isSignedIn: boolean;
  shareList: ShareList;
  /** On a phone, the rest of the screen scrolls with the list as its header and footer. */
  header?: ReactElement;
  footer?: ReactElement;
  onStop(share: ShareSummary): void;
}

export function SharedTests({
  isSignedIn,
  shareList,
  header,
  footer,
  onStop,
}: Props): ReactElement {
  const {shares, listRequest, revokedCode, revokeRequest} = shareList;
  const hasStatus = !shares?.length || listRequest.errorKind !== undefined;
  return (
    <FlatList
      data={shares}
      keyExtractor={share => share.code}
      windowSize={5}
      style={layoutStyles.fill}
      contentContainerStyle={layoutStyles.column}
      renderItem={({item: share}) => (
        <ShareCard
          share={share}
          isDisabled={revokeRequest.isPending}
          isStopping={share.code === revokedCode && revokeRequest.isPending}
          error={
            share.code === revokedCode ? revokeRequest.errorMessage : undefined
          }
          onStop={onStop}
        />
      )}
      ListHeaderComponent={
        <View style={layoutStyles.column}>
          {header}
          <Text role="heading" variant="heading" style={styles.listHeading}>
            {translate('settings.shares.title')}
          </Text>
          {hasStatus && (
            <ShareListStatus isSignedIn={isSignedIn} shareList={shareList} />
          )}
        </View>
      }
      ListFooterComponent={footer}
    />
  );
}
