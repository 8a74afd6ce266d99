import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {ErrorText} from 'components/layout/ErrorText';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import {formatTestSize} from 'i18n/format';
import type {ShareSummary} from 'services/shareApi/types';
import {cardStyles, colors, layoutStyles} from 'theme';

import {styles} from './styles';

interface Props {
  share: ShareSummary;
  isDisabled: boolean;
  isStopping: boolean;
  error?: string;
  onStop(share: ShareSummary): void;
}

export function ShareCard({
  share,
  isDisabled,
  isStopping,
  error,
  onStop,
}: Props): ReactElement {
  return (
    <View style={[cardStyles.card, styles.shareCard]}>
      <Text variant="strong" numberOfLines={2}>
        {share.name}
      </Text>
      <Text variant="caption" color="secondaryText">
        {translate('settings.shares.caption', {
          size: formatTestSize(share.arenaSize, share.stepCount),
          date: dayjs(share.createdAt).format('D MMM YYYY'),
        })}
      </Text>
      <ErrorText message={error} />
      <View style={[layoutStyles.wrappingRow, styles.shareActions]}>
        <Text variant="markers" color="highlight">
          {share.code}
        </Text>
        <Touchable
          aria-label={translate('sharing.stop.actionFor', {name: share.name})}
          aria-busy={isStopping}
          disabled={isDisabled}
          onPress={() => onStop(share)}
          style={[layoutStyles.row, styles.stopButton]}>
          {isStopping && <ActivityIndicator color={colors.error} />}
          <Text variant="strong" color="error">
            {translate('sharing.stop.action')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}
