import Copy from 'lucide-react-native/icons/copy';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {InfoRow} from 'components/layout/InfoRow';
import {translate} from 'i18n';
import {useAppSelector} from 'store/hooks';
import {selectSummaries} from 'store/testSelectors';
import {cardStyles} from 'theme';

import {styles} from './styles';

/** Names the test on this device that was imported from `code`, if there is one. */
export function EarlierImportNotice({
  code,
}: {
  code: string;
}): ReactElement | null {
  const name = useAppSelector(
    state =>
      selectSummaries(state).find(summary => summary.importedFromCode === code)
        ?.name,
  );
  return name ? (
    <View style={[cardStyles.card, styles.earlierImport]}>
      <InfoRow
        icon={Copy}
        title={translate('sharing.import.earlierTitle')}
        caption={translate('sharing.import.earlierMessage', {name})}
      />
    </View>
  ) : null;
}
