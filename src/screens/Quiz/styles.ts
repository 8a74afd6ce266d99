import {StyleSheet} from 'react-native';

import {colors, radius, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  overview: {gap: 0, padding: spacing.xs},
  introduction: {gap: spacing.xs, padding: spacing.md},
  modeCard: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  modeIcon: {borderRadius: radius.round, backgroundColor: colors.background},

  // The buttons at the trailing edge have their own padding.
  question: {marginRight: -spacing.md, marginTop: -spacing.xs},
  skipButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  slots: {flex: 1, flexDirection: 'row', gap: spacing.xs},
  smallSlots: {flexWrap: 'wrap'},
  slot: {
    ...sizes.answerSlot,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    backgroundColor: colors.card,
  },
  smallSlot: {...sizes.smallAnswerSlot, borderRadius: radius.control / 2},
  nextSlot: {borderWidth: 2, borderColor: colors.highlight},
  extraSlot: {borderStyle: 'dashed', borderColor: colors.error},
  inlineButton: {minWidth: sizes.inlineButtonMinWidth},

  reveal: {gap: spacing.xs},
  revealHeading: {rowGap: 0},
  given: {flexShrink: 1},

  listHeading: {paddingHorizontal: spacing.xs, paddingTop: spacing.md},
  listMessage: {paddingHorizontal: spacing.xs},
  summaryResult: {marginTop: spacing.xs, marginLeft: spacing.xxl + spacing.sm},
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  largeScore: {flexDirection: 'column', paddingTop: spacing.xl},
  scoreText: {flexShrink: 1, gap: spacing.xs},
  largeScoreText: {alignItems: 'center'},
});
