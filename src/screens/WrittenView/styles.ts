import {StyleSheet} from 'react-native';

import {colors, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  page: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  phoneMargins: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.lg,
  },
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
    width: '38%',
    maxWidth: 190,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  number: {minWidth: 20},
  gaitColumn: {width: 150},
  stepNotes: {
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.arenaGrid,
  },
});
