import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {layoutStyles, sizes, spacing, useScreenClass} from 'theme';

interface Props {
  children: ReactNode;
  /** Limits the content to one centred column on a tablet. */
  isNarrow?: boolean;
  /** Shrinks the content to the area above the keyboard. A scrolling form uses `FormScreen`. */
  avoidsKeyboard?: boolean;
}

export function Screen({
  children,
  isNarrow,
  avoidsKeyboard,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const margin = useScreenClass().isTablet ? spacing.lg : spacing.md;
  const padding = {
    paddingTop: Math.max(insets.top, margin),
    paddingBottom: Math.max(insets.bottom + spacing.xs, margin),
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
  };
  const content = (
    <View style={[layoutStyles.fillColumn, isNarrow && styles.narrow, padding]}>
      {children}
    </View>
  );

  return avoidsKeyboard ? (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={layoutStyles.fill}>
      {content}
    </KeyboardAvoidingView>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  narrow: {width: '100%', maxWidth: sizes.column, alignSelf: 'center'},
});
