import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {ARENA_LAYOUTS, type ArenaSize} from 'domain/arena/arenaLayout';
import {fitViewport, type Viewport} from 'domain/arena/viewport.worklet';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {layoutStyles, useScreenClass} from 'theme';

/** The margin that holds the letters around the arena. */
export const LETTER_MARGIN = 26;

/** The margin of a large view also holds the carriage behind a horse that stands on the track. */
const CARRIAGE_MARGIN = 52;
const MIN_LARGE_VIEW_SIZE = 420;

/** On an upright screen, the arena turns only in a view that is this much wider than tall. */
const MIN_LANDSCAPE_ASPECT_RATIO = 1.5;

interface Props {
  arenaSize: ArenaSize;
  style?: StyleProp<ViewStyle>;
  children(viewport: Viewport): ReactNode;
}

/** Measures itself and fits the arena. It renders nothing before layout, since NaN in a path crashes Android. */
export function ArenaFrame({
  arenaSize,
  style = layoutStyles.fill,
  children,
}: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const minAspectRatio = useScreenClass().isWide
    ? 1
    : MIN_LANDSCAPE_ASPECT_RATIO;
  const viewport =
    size &&
    fitViewport(
      size,
      ARENA_LAYOUTS[arenaSize],
      size.width > size.height * minAspectRatio,
      Math.min(size.width, size.height) < MIN_LARGE_VIEW_SIZE
        ? LETTER_MARGIN
        : CARRIAGE_MARGIN,
    );
  return (
    <View testID="arena" onLayout={handleLayout} style={style}>
      {viewport && children(viewport)}
    </View>
  );
}
