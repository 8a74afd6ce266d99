import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {colors, radius, spacing} from 'theme';

export function Panel({style, ...viewProps}: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
});
