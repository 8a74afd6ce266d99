import {memo, type ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

import type {TestSummary} from 'domain/dressageTest/testSummary';

import {styles} from './styles';
import {TestCard} from './TestCard';

const MIN_CARD_WIDTH = 340;
const MIN_CARD_HEIGHT = 130;

interface Props {
  tests: TestSummary[];
  onOpen(test: TestSummary): void;
  onOpenMenu(test: TestSummary): void;
}

/** One column on a phone, two or three on a tablet. */
export const TestGrid = memo(({tests, ...handlers}: Props): ReactElement => {
  const {width, height} = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / MIN_CARD_WIDTH));
  return (
    <FlatList
      // FlatList cannot change its number of columns.
      key={columnCount}
      data={tests}
      // Cards hold no state, so a search updates them instead of mounting new ones.
      keyExtractor={(_test, index) => String(index)}
      numColumns={columnCount}
      initialNumToRender={Math.floor(height / MIN_CARD_HEIGHT)}
      maxToRenderPerBatch={3}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.grid}
      renderItem={({item}) => (
        <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          <TestCard {...handlers} test={item} />
        </View>
      )}
    />
  );
});
