import type {ReactElement} from 'react';
import {View, type FlatList} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  LinearTransition,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import {useRowHeight} from 'components/steps/StepSummary/useRowHeight';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {useServices} from 'hooks/useServices';

import {StepCard, type RowHandlers, type StepCardProps} from './StepCard';
import {StepRow} from './StepRow';
import {styles} from './styles';
import {useAddedStepEffect} from './useAddedStepEffect';
import {useRowDrag} from './useRowDrag';

const ROW_TRANSITION = LinearTransition.duration(150);

interface Props {
  steps: ResolvedStep[];
  selectedStepId: string | undefined;
  handlers: RowHandlers;
}

export function SortableSteps({
  steps,
  selectedStepId,
  handlers,
}: Props): ReactElement {
  const {haptics} = useServices();
  const listRef = useAnimatedRef<FlatList>();
  const scrollY = useSharedValue(0);
  const listHeight = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({contentOffset}) => {
    scrollY.set(contentOffset.y);
  });
  const {rowHeight, rowInterval, measuringView} = useRowHeight();

  const {move, gesture, rowStyle} = useRowDrag({
    listRef,
    scrollY,
    listHeight,
    rowCount: steps.length,
    rowInterval,
    onStart: index => {
      haptics.playTick();
      handlers.onSelect(steps[index].id);
    },
    onDrop: ({fromIndex, toIndex}) =>
      handlers.onMove(steps[fromIndex].id, toIndex),
  });
  const shownSteps = move
    ? steps
        .toSpliced(move.fromIndex, 1)
        .toSpliced(move.toIndex, 0, steps[move.fromIndex])
    : steps;

  useAddedStepEffect(steps, index => {
    handlers.onSelect(steps[index].id);
    // The least scrolling that shows the row, clear of the Undo bar.
    const offset = clamp(
      scrollY.get(),
      (index + 2) * rowInterval - listHeight.get(),
      index * rowInterval,
    );
    // The native scroll view has its new content height on the next frame.
    requestAnimationFrame(() =>
      listRef.current?.scrollToOffset({offset, animated: false}),
    );
  });

  const getCardProps = (index: number): StepCardProps => ({
    step: shownSteps[index],
    index,
    isLast: index === steps.length - 1,
    isSelected: shownSteps[index].id === selectedStepId,
    height: rowHeight,
    handlers,
  });

  return (
    <>
      {measuringView}
      <Animated.FlatList
        ref={listRef}
        testID="step-list"
        data={shownSteps}
        renderItem={({index}) => (
          <StepRow
            {...getCardProps(index)}
            isDragged={index === move?.toIndex}
          />
        )}
        getItemLayout={(_steps, index) => ({
          index,
          length: rowInterval,
          offset: index * rowInterval,
        })}
        windowSize={2}
        // Android's default detaches rows during a layout animation (Reanimated issue 10202).
        removeClippedSubviews={false}
        itemLayoutAnimation={move && ROW_TRANSITION}
        onScroll={handleScroll}
        onLayout={({nativeEvent}) => listHeight.set(nativeEvent.layout.height)}
        contentContainerStyle={styles.listContent}
      />
      {move && (
        <Animated.View
          aria-hidden
          testID="dragged-step"
          style={[styles.draggedRow, rowStyle]}>
          <StepCard {...getCardProps(move.toIndex)} isSelected />
        </Animated.View>
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.handleColumn} />
      </GestureDetector>
    </>
  );
}
