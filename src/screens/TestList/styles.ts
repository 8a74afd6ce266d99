import {StyleSheet} from 'react-native';

import {sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  title: {flex: 1, paddingLeft: spacing.xs},
  // The cells' padding makes the gaps of the grid.
  grid: {marginHorizontal: -spacing.xs},
  cell: {paddingHorizontal: spacing.xs, paddingBottom: spacing.sm},
  card: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: 0},
  cardContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    paddingRight: 0,
  },
  cardText: {flex: 1, gap: spacing.xs / 2},
  drawingCaption: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  actions: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: spacing.sm,
  },
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  noMatch: {flex: 1, justifyContent: 'center', gap: spacing.xs},
  welcomeTitle: {marginTop: spacing.sm},
  welcomeMessage: {maxWidth: sizes.welcomeMessageWidth},
});
