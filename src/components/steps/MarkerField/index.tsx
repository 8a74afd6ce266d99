import Delete from 'lucide-react-native/icons/delete';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'components/controls/IconButton';
import {ErrorText} from 'components/layout/ErrorText';
import {Text} from 'components/layout/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {fieldStyles, spacing} from 'theme';

interface Props {
  markers: string[];
  error?: string;
  onChange(markers: string[]): void;
}

/** Shows the letters picked so far, with a button that removes the last one. */
export function MarkerField({markers, error, onChange}: Props): ReactElement {
  const isEmpty = markers.length === 0;
  const text = isEmpty ? translate('steps.tapLetters') : formatMarkers(markers);
  useAnnouncement(text);
  return (
    <View style={fieldStyles.field}>
      <View
        style={[fieldStyles.frame, error !== undefined && fieldStyles.invalid]}>
        <Text
          aria-label={`${translate('steps.markers')}: ${text}`}
          variant={isEmpty ? 'caption' : 'markers'}
          color={isEmpty ? 'secondaryText' : 'highlight'}
          style={styles.text}>
          {text}
        </Text>
        <IconButton
          label={translate('steps.removeLastMarker')}
          isRepeatable
          icon={Delete}
          isDisabled={isEmpty}
          onPress={() => onChange(markers.slice(0, -1))}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.md},
});
