import {StyleSheet} from 'react-native';

import {ROW_GAP} from 'components/steps/StepSummary/useRowHeight';
import {colors, radius, sizes, spacing} from 'theme';

/** Lets the last row scroll clear of the Undo bar. */
export const LIST_END_PADDING = sizes.control + spacing.lg;

export const styles = StyleSheet.create({
  listContent: {paddingBottom: LIST_END_PADDING},
  cell: {marginBottom: ROW_GAP},
  hidden: {opacity: 0},
  draggedRow: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    pointerEvents: 'none',
  },
  handleColumn: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
  },
  drawing: {backgroundColor: colors.background},
  row: {flexDirection: 'row', padding: 0},
  summary: {flex: 1, flexDirection: 'row', paddingLeft: spacing.md},
  rowControl: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The menu's icon is narrow, so the step's text may run under the edge of its touch target.
  menuButton: {marginLeft: -spacing.lg, paddingLeft: spacing.lg},
  halfWidthButton: {flex: 1, paddingHorizontal: spacing.sm},
  deleteAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.xl,
    // Keeps the colour from showing along the rounded edge of the row above it.
    margin: 1,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
});
