import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {colors, layoutStyles, radius, spacing} from 'theme';

/** Lies over the arena and takes no touches. */
export function CanvasHint({text}: {text: string}): ReactElement {
  return (
    <View style={[layoutStyles.overlay, styles.container]}>
      <View style={styles.hint}>
        <Text variant="label" isCentered>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {bottom: '40%', alignItems: 'center', justifyContent: 'center'},
  hint: {
    maxWidth: 184,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
});
