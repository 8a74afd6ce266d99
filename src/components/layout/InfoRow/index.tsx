import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {colors, layoutStyles, sizes, spacing} from 'theme';

interface Props {
  icon: LucideIcon;
  title: string;
  caption: string;
}

export function InfoRow({icon: Icon, title, caption}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Icon size={sizes.icon} color={colors.highlight} />
      <View style={layoutStyles.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
