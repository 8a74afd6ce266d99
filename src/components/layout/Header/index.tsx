import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'components/controls/IconButton';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import {
  accentShadow,
  colors,
  layoutStyles,
  radius,
  sizes,
  spacing,
} from 'theme';

interface Props {
  title: string;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
  /** Replaces the title, on a screen too short for both. */
  control?: ReactNode;
}

export function Header({title, action, control}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        label={translate('common.back')}
        icon={ChevronLeft}
        onPress={navigation.goBack}
      />
      {control ? (
        <View style={layoutStyles.fill}>{control}</View>
      ) : (
        <Text
          role="heading"
          variant="heading"
          isCentered
          numberOfLines={1}
          ellipsizeMode="middle"
          style={layoutStyles.fill}>
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs - 1,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.background,
    boxShadow: accentShadow,
  },
  action: {minWidth: sizes.touchTarget},
});
