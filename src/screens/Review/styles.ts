import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  cueSwitches: {justifyContent: 'center'},
  stepText: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  largeStepText: {gap: spacing.md, alignItems: 'center'},
  markersAndGait: {rowGap: 0},
  largeMarkersAndGait: {alignItems: 'center'},
  markers: {flexShrink: 1, letterSpacing: 1},
  centeredContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
