import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {colors, radius, spacing} from 'theme';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for the next actions. */
  children?: ReactNode;
}

/** Fills its parent with the reason that there is no content. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <View style={styles.icon}>
        <Icon size={32} color={colors.highlight} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  icon: {
    alignSelf: 'center',
    padding: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  message: {marginBottom: spacing.md},
});
