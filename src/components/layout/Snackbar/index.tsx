import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {colors, radius, sizes, spacing} from 'theme';

interface Props {
  message: string;
  /** A second, smaller line. */
  detail?: string;
  actionLabel: string;
  onAction(): void;
}

/** A message with one action, laid out in the flow of its parent. */
export function Snackbar({
  message,
  detail,
  actionLabel,
  onAction,
}: Props): ReactElement {
  useAnnouncement(detail ? `${message}. ${detail}` : message);
  return (
    <View style={styles.snackbar}>
      <View style={styles.message}>
        <Text role="alert">{message}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        )}
      </View>
      <Touchable
        aria-label={actionLabel}
        onPress={onAction}
        style={styles.action}>
        <Text variant="strong" color="highlight">
          {actionLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  message: {flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm},
  action: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
