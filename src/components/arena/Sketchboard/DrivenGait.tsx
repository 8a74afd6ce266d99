import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import type {Gait} from 'domain/steps/types';
import {translate} from 'i18n';
import {colors, radius, spacing} from 'theme';

/** What the carriage is doing at this moment. */
export function DrivenGait({gait}: {gait: Gait}): ReactElement {
  const name = translate(`steps.gait.${gait}`);
  return (
    <View
      accessible
      role="status"
      aria-label={translate('sketchboard.drivenGait', {gait: name})}
      style={styles.label}>
      <Text variant="label">{name}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});
