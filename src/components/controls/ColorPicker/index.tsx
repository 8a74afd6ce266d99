import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {STROKE_COLORS} from 'domain/steps/pens';
import {translate} from 'i18n';
import {colors, layoutStyles, radius} from 'theme';

const COLOR_NAMES = Object.keys(
  STROKE_COLORS,
) as (keyof typeof STROKE_COLORS)[];

interface Props {
  value: string;
  onChange(color: string): void;
  /** The layout of the swatches. Defaults to a column. */
  style?: StyleProp<ViewStyle>;
}

export function ColorPicker({value, onChange, style}: Props): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={translate('arena.color.title')}
      style={style}>
      {COLOR_NAMES.map(name => (
        <Touchable
          key={name}
          role="radio"
          aria-label={translate(`arena.color.${name}`)}
          aria-checked={STROKE_COLORS[name] === value}
          onPress={() => onChange(STROKE_COLORS[name])}
          style={layoutStyles.touchTarget}>
          <ColorSwatch
            color={STROKE_COLORS[name]}
            isSelected={STROKE_COLORS[name] === value}
          />
        </Touchable>
      ))}
    </View>
  );
}

function ColorSwatch({
  color,
  isSelected,
}: {
  color: string;
  isSelected: boolean;
}): ReactElement {
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.swatch, {backgroundColor: color}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: {borderColor: colors.text},
  swatch: {
    width: 26,
    height: 26,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.swatchBorder,
  },
});
