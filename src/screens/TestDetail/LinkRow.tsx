import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {colors, layoutStyles, sizes, type ColorName} from 'theme';

import {styles} from './styles';

interface Props {
  title: string;
  caption: string;
  icon: LucideIcon;
  iconColor: ColorName;
  onPress(): void;
}

/** A row that opens another screen of the test. */
export function LinkRow({
  title,
  caption,
  icon: Icon,
  iconColor,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      style={styles.linkRow}>
      <Icon size={sizes.largeIcon} color={colors[iconColor]} />
      <View style={layoutStyles.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      </View>
      <ChevronRight size={sizes.smallIcon} color={colors.secondaryText} />
    </Touchable>
  );
}
