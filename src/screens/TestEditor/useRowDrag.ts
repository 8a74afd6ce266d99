import {useEffect, useState} from 'react';
import type {FlatList, ViewStyle} from 'react-native';
import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {LIST_END_PADDING} from './styles';

/** The scroll speed in points a millisecond, for each point that the row is beyond an edge of the list. */
const AUTO_SCROLL_RATE = 0.02;

interface RowMove {
  fromIndex: number;
  toIndex: number;
  /** When the drag began. The indices are invalid once a second finger has added or removed a row. */
  rowCount: number;
}

interface Options {
  listRef: AnimatedRef<FlatList>;
  scrollY: SharedValue<number>;
  listHeight: SharedValue<number>;
  rowCount: number;
  /** The distance between the tops of two rows. */
  rowInterval: number;
  onStart(index: number): void;
  onDrop(move: RowMove): void;
}

interface RowDrag {
  /** Undefined while no row is being dragged. */
  move: RowMove | undefined;
  /** For a view that covers the handles of all rows, so that it stays mounted when a row scrolls away. */
  gesture: PanGesture;
  /** Puts a copy of the row under the finger. */
  rowStyle: AnimatedStyle<ViewStyle>;
}

/** Dragging for a `FlatList` whose rows have one height. */
export function useRowDrag({
  listRef,
  scrollY,
  listHeight,
  rowCount,
  rowInterval,
  onStart,
  onDrop,
}: Options): RowDrag {
  const [move, setMove] = useState<RowMove>();
  const sharedMove = useSharedValue<RowMove | undefined>(undefined);
  const fingerY = useSharedValue(0);
  const grabOffset = useSharedValue(0);
  const contentHeight = rowCount * rowInterval;

  function startDrag(firstMove: RowMove): void {
    setMove(firstMove);
    onStart(firstMove.fromIndex);
  }

  function endDrag(lastMove: RowMove, isCanceled: boolean): void {
    setMove(undefined);
    if (!isCanceled && lastMove.rowCount === rowCount) {
      onDrop(lastMove);
    }
  }

  function updateMove(): void {
    'worklet';
    const current = sharedMove.get();
    const y = scrollY.get() + clamp(fingerY.get(), 0, listHeight.get());
    const toIndex = clamp(Math.floor(y / rowInterval), 0, rowCount - 1);
    if (current && current.toIndex !== toIndex) {
      sharedMove.set({...current, toIndex});
      scheduleOnRN(setMove, {...current, toIndex});
    }
  }

  const gesture = usePanGesture({
    testID: 'row-drag',
    minDistance: 0,
    onBegin: ({y}) => {
      'worklet';
      const index = Math.floor((scrollY.get() + y) / rowInterval);
      if (index >= 0 && index < rowCount) {
        fingerY.set(y);
        grabOffset.set((scrollY.get() + y) % rowInterval);
        const firstMove = {fromIndex: index, toIndex: index, rowCount};
        sharedMove.set(firstMove);
        scheduleOnRN(startDrag, firstMove);
      }
    },
    onUpdate: ({y}) => {
      'worklet';
      fingerY.set(y);
      updateMove();
    },
    onFinalize: ({canceled}) => {
      'worklet';
      const lastMove = sharedMove.get();
      if (lastMove) {
        sharedMove.set(undefined);
        scheduleOnRN(endDrag, lastMove, canceled);
      }
    },
  });

  const autoScroll = useFrameCallback(({timeSincePreviousFrame}) => {
    'worklet';
    const top = fingerY.get() - grabOffset.get();
    const overshoot = top - clamp(top, 0, listHeight.get() - rowInterval);
    if (overshoot !== 0) {
      const distance =
        overshoot * AUTO_SCROLL_RATE * (timeSincePreviousFrame ?? 0);
      const maxScrollY = Math.max(
        0,
        contentHeight + LIST_END_PADDING - listHeight.get(),
      );
      scrollY.set(clamp(scrollY.get() + distance, 0, maxScrollY));
      scrollTo(listRef, 0, scrollY.get(), false);
      updateMove();
    }
  }, false);
  const isDragging = move?.rowCount === rowCount;
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  const rowStyle = useAnimatedStyle(() => {
    const maxTop = Math.min(listHeight.get(), contentHeight) - rowInterval;
    const top = clamp(fingerY.get() - grabOffset.get(), 0, maxTop);
    return {transform: [{translateY: top}]};
  });

  return {move: isDragging ? move : undefined, gesture, rowStyle};
}
