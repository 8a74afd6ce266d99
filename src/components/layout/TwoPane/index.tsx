import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layoutStyles, sizes, spacing} from 'theme';

interface Props {
  children: ReactNode;
  /** The tablet's second pane. Without it, `children` get the full width. */
  side?: ReactNode;
}

export function TwoPane({children, side}: Props): ReactElement {
  return (
    <View style={styles.panes}>
      <View style={layoutStyles.fillColumn}>{children}</View>
      {side ? <View style={styles.side}>{side}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: spacing.md},
  side: {width: sizes.sidePane, maxWidth: '45%', gap: spacing.sm},
});
