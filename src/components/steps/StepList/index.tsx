import {useEffect, useRef, type ReactElement} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {useRowHeight} from 'components/steps/StepSummary/useRowHeight';
import type {ResolvedStep} from 'domain/steps/resolveSteps';

import {getScrollOffset, type ScrollWindow} from './getScrollOffset';
import {StepRow} from './StepRow';

interface Props {
  steps: ResolvedStep[];
  firstNumber?: number;
  /** Replaces `firstNumber` for `steps` that are not consecutive. */
  stepNumbers?: number[];
  showsNumbersOnly?: boolean;
  selectedIndex: number | undefined;
  onSelect(stepIndex: number): void;
}

/** The tablet's list beside the arena. It keeps the selected step in view. */
export function StepList({
  steps,
  firstNumber = 1,
  stepNumbers,
  showsNumbersOnly,
  selectedIndex,
  onSelect,
}: Props): ReactElement {
  const listRef = useRef<FlatList<ResolvedStep>>(null);
  const scrollWindowRef = useRef<ScrollWindow>({offset: 0, height: 0});
  const {height: screenHeight} = useWindowDimensions();
  const {rowHeight, rowInterval, measuringView} = useRowHeight();

  const scrollToSelection = useLatestCallback((animated: boolean) => {
    const scrollWindow = scrollWindowRef.current;
    if (selectedIndex !== undefined && scrollWindow.height > 0) {
      const offset = getScrollOffset(selectedIndex, rowInterval, scrollWindow);
      listRef.current?.scrollToOffset({offset, animated});
    }
  });

  useEffect(() => scrollToSelection(true), [scrollToSelection, selectedIndex]);

  return (
    <>
      {measuringView}
      <FlatList
        ref={listRef}
        testID="step-list"
        data={steps}
        initialNumToRender={Math.floor(screenHeight / rowInterval)}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(_step, index) => String(index)}
        getItemLayout={(_steps, index) => ({
          index,
          length: rowInterval,
          offset: rowInterval * index,
        })}
        onLayout={({nativeEvent}) => {
          scrollWindowRef.current.height = nativeEvent.layout.height;
          scrollToSelection(false);
        }}
        onScroll={({nativeEvent}) => {
          scrollWindowRef.current.offset = nativeEvent.contentOffset.y;
        }}
        // The list cannot scroll to an added step until its content has grown.
        onContentSizeChange={() => scrollToSelection(false)}
        renderItem={({item, index}) => (
          <StepRow
            step={item}
            number={stepNumbers?.[index] ?? firstNumber + index}
            showsNumberOnly={showsNumbersOnly}
            height={rowHeight}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        )}
      />
    </>
  );
}
