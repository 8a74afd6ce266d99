import {useEffect, useRef, type ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

import type {TestSummary} from 'domain/dressageTest/testSummary';

import {styles} from './styles';
import {TestCard} from './TestCard';
import {useToday} from './useToday';

const MIN_CARD_WIDTH = 340;
const MIN_CARD_HEIGHT = 130;

interface Props {
  tests: TestSummary[];
  /** The search that `tests` match. */
  query: string;
  onOpen(test: TestSummary): void;
  onOpenMenu(test: TestSummary): void;
}

/** One column on a phone, two or three on a tablet. */
export function TestGrid({tests, query, ...handlers}: Props): ReactElement {
  const {width, height} = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / MIN_CARD_WIDTH));
  const today = useToday();
  const listRef = useRef<FlatList>(null);
  const scrollOffset = useRef(0);
  const firstTestId = tests[0].id;

  // New search results, and a test that has just been added or used, are at the top.
  useEffect(() => {
    if (scrollOffset.current > 0) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [query, firstTestId]);

  return (
    <FlatList
      ref={listRef}
      // FlatList cannot change its number of columns.
      key={columnCount}
      data={tests}
      // Cards hold no state, so a search updates them instead of mounting new ones.
      keyExtractor={(_test, index) => String(index)}
      numColumns={columnCount}
      initialNumToRender={Math.floor(height / MIN_CARD_HEIGHT)}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      style={styles.grid}
      renderItem={({item}) => (
        <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          <TestCard {...handlers} test={item} today={today} />
        </View>
      )}
    />
  );
}
