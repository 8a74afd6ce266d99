import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {StopSymbol} from 'components/steps/GaitSymbol';
import type {Point} from 'domain/geometry/point.worklet';
import {colors, radius, sizes} from 'theme';

import {ArenaPin} from './ArenaPin';

interface Props {
  point: Point;
  label: string;
  /** The dot then contains the halt's square, which it would otherwise cover. */
  isAtHalt: boolean;
}

/** Marks where a step starts, or where the next stroke does. */
export function PositionDot({point, label, isAtHalt}: Props): ReactElement {
  return (
    <ArenaPin
      accessible
      role="img"
      aria-label={label}
      point={point}
      size={sizes.positionDot + (isAtHalt ? sizes.stopSymbol : 0)}
      style={styles.dot}>
      {isAtHalt && <StopSymbol kind="halt" color="pageText" />}
    </ArenaPin>
  );
}

const styles = StyleSheet.create({
  dot: {
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.pageText,
    backgroundColor: colors.highlight,
  },
});
