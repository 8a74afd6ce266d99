import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {colors, radius} from 'theme';

const DEFAULT_SIZE = 28;

interface Props {
  number: number;
  color: string;
  size?: number;
}

export function StepBadge({
  number,
  color,
  size = DEFAULT_SIZE,
}: Props): ReactElement {
  return (
    <View
      style={[
        styles.badge,
        {minWidth: size, height: size, backgroundColor: color},
      ]}>
      <Text variant="symbol" numberOfLines={1}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.swatchBorder,
  },
});
