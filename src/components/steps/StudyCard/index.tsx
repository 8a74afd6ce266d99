import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import {Panel} from 'components/layout/Panel';
import {colors, type ColorName} from 'theme';

/** Holds a step with one line each of markers, text and notes. */
const MIN_HEIGHT = 106;
const BORDER_WIDTH = 1;

interface Props {
  /** The card scrolls to its top when this changes. */
  contentKey: string;
  borderColor?: ColorName;
  children: ReactNode;
}

/**
 * The card under an arena. It keeps the height of its tallest content so far,
 * so that the arena does not resize on every step, and scrolls past its limit.
 */
export function StudyCard({
  contentKey,
  borderColor = 'border',
  children,
}: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [height, setHeight] = useState(MIN_HEIGHT);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
    scrollViewRef.current?.flashScrollIndicators();
  }, [contentKey]);

  function handleContentLayout({nativeEvent}: LayoutChangeEvent): void {
    setHeight(Math.max(height, nativeEvent.layout.height + 2 * BORDER_WIDTH));
  }

  return (
    <Panel style={[styles.card, {height, borderColor: colors[borderColor]}]}>
      <ScrollView
        ref={scrollViewRef}
        persistentScrollbar
        indicatorStyle="white"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}>
        <View onLayout={handleContentLayout}>{children}</View>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_HEIGHT,
    maxHeight: '30%',
    padding: 0,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
  },
  content: {flexGrow: 1, justifyContent: 'center'},
});
