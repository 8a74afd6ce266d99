import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {getStrokeProps} from 'components/arena/Arena/getStrokeProps';
import {Touchable} from 'components/controls/Touchable';
import {DASHES, type Dash} from 'domain/path/types';
import {translate} from 'i18n';
import {colors, layoutStyles, radius} from 'theme';

interface Props {
  value: Dash;
  onChange(dash: Dash): void;
  /** The layout of the samples. Defaults to a column. */
  style?: StyleProp<ViewStyle>;
}

export function DashPicker({value, onChange, style}: Props): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={translate('arena.dash.title')}
      style={style}>
      {DASHES.map(dash => (
        <Touchable
          key={dash}
          role="radio"
          aria-label={translate(`arena.dash.${dash}`)}
          aria-checked={dash === value}
          onPress={() => onChange(dash)}
          style={[layoutStyles.touchTarget, dash === value && styles.selected]}>
          <DashSample dash={dash} />
        </Touchable>
      ))}
    </View>
  );
}

function DashSample({dash}: {dash: Dash}): ReactElement {
  return (
    <Svg width={32} height={6}>
      <Path
        key={dash}
        d="M2 3H30"
        {...getStrokeProps({color: colors.text, dash}, 2.25)}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  selected: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    backgroundColor: colors.raised,
  },
});
