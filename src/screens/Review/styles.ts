import {StyleSheet} from 'react-native';

import {colors, spacing, textVariants} from 'theme';

export const styles = StyleSheet.create({
  cueSwitches: {justifyContent: 'center'},
  cuePanel: {flex: 1, padding: 0, overflow: 'hidden'},
  centeredContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  largeText: {alignSelf: 'stretch', gap: spacing.md},
  markers: {letterSpacing: textVariants.markers.letterSpacing},
  // The negative margin extends the buttons over the card's padding.
  revealButtons: {
    flexGrow: 1,
    flexDirection: 'row',
    marginHorizontal: -spacing.lg,
  },
  revealButton: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dividedButton: {borderLeftWidth: 1, borderLeftColor: colors.border},
  revealLabel: {marginTop: spacing.xs},
});
