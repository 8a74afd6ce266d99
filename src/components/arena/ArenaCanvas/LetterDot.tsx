import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {ArenaPin} from 'components/arena/Arena/ArenaPin';
import {useViewport} from 'components/arena/Arena/viewportContext';
import {Text} from 'components/layout/Text';
import {findNearestMarker} from 'domain/arena/arenaPosition.worklet';
import {toScreenPosition} from 'domain/arena/viewport.worklet';
import type {Point} from 'domain/geometry/point.worklet';
import {translate} from 'i18n';
import {colors, radius} from 'theme';

const SIZES = {pause: 20, end: 26, callout: 40};

/** Moves the callout out from under the finger. */
const CALLOUT_OFFSET = 56;

interface Props {
  point: Point;
  kind: keyof typeof SIZES;
}

/** A dot with the letter nearest to `point`. */
export const LetterDot = memo(({point, kind}: Props): ReactElement => {
  const viewport = useViewport();
  const {letter} = findNearestMarker(point, viewport.layout);
  const hasRoomAbove =
    toScreenPosition(point, viewport).y > CALLOUT_OFFSET + SIZES.callout / 2;
  return (
    <ArenaPin
      accessible={kind !== 'callout'}
      aria-hidden={kind === 'callout'}
      role="img"
      aria-label={translate(
        kind === 'end' ? 'sketchboard.pathEnd' : 'sketchboard.pausedAt',
        {letter},
      )}
      point={point}
      size={SIZES[kind]}
      style={[
        styles.dot,
        styles[kind],
        kind === 'callout' && (hasRoomAbove ? styles.above : styles.beside),
      ]}>
      <Text
        variant={kind === 'callout' ? 'title' : 'symbol'}
        color={kind === 'callout' ? 'highlight' : 'pageText'}
        allowFontScaling={false}>
        {letter}
      </Text>
    </ArenaPin>
  );
});

const styles = StyleSheet.create({
  dot: {borderRadius: radius.round, borderColor: colors.pageText},
  pause: {borderWidth: 1, backgroundColor: colors.text},
  end: {borderWidth: 2, backgroundColor: colors.highlight},
  callout: {
    borderWidth: 2,
    borderColor: colors.highlight,
    backgroundColor: colors.card,
  },
  above: {transform: [{translateY: -CALLOUT_OFFSET}]},
  beside: {transform: [{translateX: -CALLOUT_OFFSET}]},
});
