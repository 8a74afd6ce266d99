import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path, Rect} from 'react-native-svg';

import {Text} from 'components/layout/Text';
import {
  CENTER_LINE_X,
  type ArenaLayout,
  type Marker,
} from 'domain/arena/arenaLayout';
import type {Viewport} from 'domain/arena/viewport.worklet';
import {isOnTrack} from 'domain/figures/track';
import type {Point} from 'domain/geometry/point.worklet';
import {formatArena} from 'i18n/format';
import {colors, layoutStyles, radius, textVariants} from 'theme';

import {getPinStyle} from './ArenaPin';
import {ArenaSvg} from './ArenaSvg';
import {useViewport} from './viewportContext';

/** The surface extends this many points beyond the track, so that a line along the track lies on it. */
const SURFACE_PADDING = 5;
const BORDER_WIDTH = 2;
const TRACK_LETTER_OFFSET = 17;
const CENTER_LETTER_OFFSET = 12;

/** The quarter lines, the centre line and the marker rows. */
function getGridPathData({widthM, lengthM, markers}: ArenaLayout): string {
  const columns = [0.25, 0.5, 0.75].map(
    fraction => `M${fraction * widthM} 0V${lengthM}`,
  );
  const rows = markers
    .filter(marker => marker.x === 0)
    .map(marker => `M0 ${marker.y}H${widthM}`);
  return [...columns, ...rows].join('');
}

/** Letters of the track stand outside it, and those of the centre line beside the line. */
function getLetterPoint(
  {x, y}: Marker,
  {layout, pointsPerMeter}: Viewport,
): Point {
  if (!isOnTrack({x, y}, layout)) {
    return {
      x: x - CENTER_LETTER_OFFSET / pointsPerMeter,
      y: y + CENTER_LETTER_OFFSET / pointsPerMeter,
    };
  }
  const offsetM = TRACK_LETTER_OFFSET / pointsPerMeter;
  return x === CENTER_LINE_X
    ? {x, y: y === 0 ? -offsetM : y + offsetM}
    : {x: x === 0 ? -offsetM : x + offsetM, y};
}

function Surface(): ReactElement {
  const {layout, pointsPerMeter} = useViewport();
  const paddingM = SURFACE_PADDING / pointsPerMeter;
  return (
    <ArenaSvg testID="arena-ground">
      <Rect
        x={-paddingM}
        y={-paddingM}
        width={layout.widthM + 2 * paddingM}
        height={layout.lengthM + 2 * paddingM}
        rx={paddingM / 2}
        fill={colors.arenaSurface}
        stroke={colors.arenaBorder}
        strokeWidth={BORDER_WIDTH / pointsPerMeter}
      />
      <Path
        d={getGridPathData(layout)}
        fill="none"
        stroke={colors.arenaGrid}
        strokeWidth={1 / pointsPerMeter}
      />
    </ArenaSvg>
  );
}

function Letter({
  marker,
  isHighlighted,
}: {
  marker: Marker;
  isHighlighted: boolean;
}): ReactElement {
  const viewport = useViewport();
  const color = isOnTrack(marker, viewport.layout) ? 'text' : 'arenaLetter';
  return (
    <Text
      variant="symbol"
      color={isHighlighted ? 'highlight' : color}
      isCentered
      style={[
        getPinStyle(
          getLetterPoint(marker, viewport),
          textVariants.symbol.lineHeight,
          viewport,
        ),
        isHighlighted && styles.highlighted,
      ]}>
      {marker.letter}
    </Text>
  );
}

interface Props {
  hidesLetters?: boolean;
  highlightedLetter?: string;
}

export function ArenaGround({
  hidesLetters,
  highlightedLetter,
}: Props): ReactElement {
  const {layout} = useViewport();
  return (
    <View
      accessible
      role="img"
      aria-label={formatArena(layout.size)}
      style={layoutStyles.overlay}>
      <Surface />
      {!hidesLetters &&
        layout.markers.map(marker => (
          <Letter
            key={marker.letter}
            marker={marker}
            isHighlighted={marker.letter === highlightedLetter}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  highlighted: {
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
});
