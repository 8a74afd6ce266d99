import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ArenaSvg} from 'components/arena/Arena/ArenaSvg';
import {MergedPaths} from 'components/arena/Arena/MergedPaths';
import {ViewportContext} from 'components/arena/Arena/viewportContext';
import {ARENA_LAYOUTS, type ArenaSize} from 'domain/arena/arenaLayout';
import {fitViewport} from 'domain/arena/viewport.worklet';
import type {MergedLine} from 'domain/path/mergeLines';
import {colors, lineWidths, spacing} from 'theme';

const PADDING = 3;

interface Props {
  arenaSize: ArenaSize;
  lines: MergedLine[];
  width: number;
  children?: ReactNode;
}

/** A small arena without letters. */
export function ArenaThumbnail({
  arenaSize,
  lines,
  width,
  children,
}: Props): ReactElement {
  const layout = ARENA_LAYOUTS[arenaSize];
  const height =
    Math.round(((width - 2 * PADDING) * layout.lengthM) / layout.widthM) +
    2 * PADDING;
  const viewport = fitViewport({width, height}, layout, false, PADDING);

  return (
    <View aria-hidden style={[styles.surface, viewport.size]}>
      <ViewportContext value={viewport}>
        <ArenaSvg testID="thumbnail">
          <MergedPaths lines={lines} width={lineWidths.thumbnail} />
        </ArenaSvg>
        {children}
      </ViewportContext>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {borderRadius: spacing.xs, backgroundColor: colors.arenaSurface},
});
