import {StyleSheet} from 'react-native';

import {sizes, spacing} from './tokens';

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  /** Buttons of equal height, also when one label wraps. */
  buttonRow: {flexDirection: 'row', gap: spacing.sm},
  /** The frame of an arena that scrolls with a page. */
  landscapeArena: {width: '100%', aspectRatio: 2.05},
  column: {gap: spacing.sm},
  fillRow: {flex: 1, flexDirection: 'row'},
  fillColumn: {flex: 1, gap: spacing.sm},
  /** Covers the parent and receives no touches. */
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
