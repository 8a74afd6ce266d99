import ArrowBigDown from 'lucide-react-native/icons/arrow-big-down';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {getStrokeProps} from 'components/arena/Arena/getStrokeProps';
import type {LineStyle} from 'domain/path/types';
import type {StopKind} from 'domain/steps/types';
import {colors, lineWidths, radius, sizes, type ColorName} from 'theme';

const {width, height} = sizes.penSample;
const SAMPLE_DATA = `M${height / 2} ${height / 2}H${width - height / 2}`;

/** A short line on a patch of the arena's surface. */
export function PenSample({color, dash}: LineStyle): ReactElement {
  return (
    <View style={styles.surface}>
      <Svg width={width} height={height}>
        <Path
          key={dash}
          d={SAMPLE_DATA}
          {...getStrokeProps({color, dash}, lineWidths.thin)}
        />
      </Svg>
    </View>
  );
}

/** The mark that the arena shows for a halt or a rein back. */
export function StopSymbol({
  kind,
  color = 'text',
}: {
  kind: StopKind;
  color?: ColorName;
}): ReactElement {
  return kind === 'halt' ? (
    <View style={[styles.halt, {backgroundColor: colors[color]}]} />
  ) : (
    <ArrowBigDown
      size={sizes.stopSymbol + 3}
      color={colors[color]}
      fill={colors[color]}
    />
  );
}

const styles = StyleSheet.create({
  surface: {borderRadius: radius.round, backgroundColor: colors.arenaSurface},
  halt: {
    width: sizes.stopSymbol,
    height: sizes.stopSymbol,
    borderRadius: radius.symbol,
  },
});
