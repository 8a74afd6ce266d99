import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {TwoPane} from 'components/layout/TwoPane';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {colors, layoutStyles, spacing} from 'theme';

interface Props {
  title: string;
  children: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer: ReactNode;
  isNarrow?: boolean;
  /** A tablet's fixed pane. The form becomes the side pane beside it. */
  mainPane?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling form that keeps its focused field and its footer clear of the keyboard. */
export function FormScreen({
  title,
  children,
  footer,
  isNarrow = true,
  mainPane,
  scrollRef,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const form = (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(footerSize?.height ?? 0) + spacing.xxl + spacing.lg}
        keyboardShouldPersistTaps="handled"
        style={layoutStyles.fill}
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: insets.bottom}}>
        <View onLayout={handleFooterLayout} style={styles.footer}>
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
  return (
    <Screen isNarrow={isNarrow}>
      <Header title={title} />
      {mainPane ? <TwoPane side={form}>{mainPane}</TwoPane> : form}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.sm},
  footer: {gap: spacing.sm, backgroundColor: colors.background},
});
