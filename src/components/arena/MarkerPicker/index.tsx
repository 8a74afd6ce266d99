import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {ArenaPin} from 'components/arena/Arena/ArenaPin';
import {ArenaTapArea} from 'components/arena/Arena/ArenaTapArea';
import {useViewport} from 'components/arena/Arena/viewportContext';
import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {findNearestMarker} from 'domain/arena/arenaPosition.worklet';
import {clampNumber} from 'domain/geometry/point.worklet';
import {translate} from 'i18n';
import {colors, radius, sizes} from 'theme';

/** The distance from A to D, the closest two markers, whose buttons must not overlap. */
const MIN_MARKER_DISTANCE_M = 10;
const MIN_BUTTON_SIZE = 24;

interface Props {
  selectedLetters: string[];
  onPick(letter: string): void;
}

/** A layer of letter buttons for an `Arena` with `hidesLetters`. A tap anywhere goes to the nearest letter. */
export function MarkerPicker({selectedLetters, onPick}: Props): ReactElement {
  const {layout, pointsPerMeter} = useViewport();
  const size = clampNumber(
    Math.floor(MIN_MARKER_DISTANCE_M * pointsPerMeter),
    MIN_BUTTON_SIZE,
    sizes.touchTarget,
  );

  return (
    <>
      <ArenaTapArea
        onTap={point => onPick(findNearestMarker(point, layout).letter)}
      />
      {layout.markers.map(marker => (
        <ArenaPin key={marker.letter} point={marker} size={size}>
          <Touchable
            aria-label={translate('arena.marker', {letter: marker.letter})}
            aria-selected={selectedLetters.includes(marker.letter)}
            onPress={() => onPick(marker.letter)}
            style={[
              styles.button,
              selectedLetters.includes(marker.letter) && styles.selected,
            ]}>
            <Text variant="symbol">{marker.letter}</Text>
          </Touchable>
        </ArenaPin>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.arenaBorder,
    backgroundColor: colors.card,
  },
  selected: {borderWidth: 2, backgroundColor: colors.accent},
});
