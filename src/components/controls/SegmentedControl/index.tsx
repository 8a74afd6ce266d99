import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {colors, radius, sizes, spacing} from 'theme';

interface Props<Value> {
  label: string;
  /** `label` is smaller, for long options. */
  textVariant?: 'strong' | 'label';
  options: {value: Value; label: string; icon?: LucideIcon}[];
  value: Value;
  onChange(value: Value): void;
  /**
   * Sizes the control to its labels. Otherwise a phone gives it all the available width, also
   * beside other views in a row, because its segments grow.
   */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  textVariant = 'strong',
  options,
  value,
  onChange,
  isCompact,
  style,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map(({icon: Icon, ...option}) => {
        const isChecked = option.value === value;
        const colorName = isChecked ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCompact ? styles.compactSegment : styles.growingSegment,
              isChecked && styles.checked,
            ]}>
            {Icon && <Icon size={sizes.smallIcon} color={colors[colorName]} />}
            <Text
              variant={textVariant}
              color={colorName}
              numberOfLines={1}
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  segment: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
  },
  compactSegment: {minWidth: sizes.control, paddingHorizontal: spacing.sm},
  growingSegment: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs},
  checked: {backgroundColor: colors.accent},
  label: {flexShrink: 1},
});
