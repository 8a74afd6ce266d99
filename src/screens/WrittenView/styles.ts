import {StyleSheet} from 'react-native';

import {colors, radius, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  page: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  phoneMargins: {padding: spacing.lg},
  tabletMargins: {padding: spacing.xxl},
  heading: {paddingBottom: spacing.md},
  testNotes: {marginTop: spacing.sm},
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.arenaGrid,
  },
  /** The number and the markers, so that the text starts at one position however long they are. */
  leadingColumns: {
    width: '35%',
    maxWidth: sizes.writtenColumns.maxLeadingWidth,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  number: {minWidth: sizes.writtenColumns.numberWidth},
  markers: {flex: 1, letterSpacing: 0},
  textColumn: {flex: 1, gap: spacing.xs / 2},
  gaitColumn: {width: '28%'},
  stepNotes: {
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.arenaGrid,
  },
});
