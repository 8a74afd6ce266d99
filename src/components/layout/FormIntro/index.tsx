import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {colors, radius, spacing, useScreenClass} from 'theme';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The heading of a one-field form. A short screen omits the icon, so that the form fits above the keyboard. */
export function FormIntro({icon: Icon, title, message}: Props): ReactElement {
  const {isShort, isTablet, isWide} = useScreenClass();
  return (
    <View style={[styles.intro, isTablet && !isWide && styles.tabletIntro]}>
      {!isShort && (
        <View style={styles.icon}>
          <Icon size={32} color={colors.highlight} />
        </View>
      )}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {gap: spacing.xs, paddingHorizontal: spacing.md},
  tabletIntro: {paddingTop: 4 * spacing.xxl},
  icon: {
    alignSelf: 'center',
    padding: spacing.lg,
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});
