import {useEffect, useState} from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import {spacing, textVariants} from 'theme';

import {ROW_GAP} from './styles';

/** The markers and two lines of text. */
const ROW_LINE_COUNT = 3;
const OVERSCAN_ROW_COUNT = 2;

/** Cells mounted in one frame. An empty cell costs a fraction of one with a row. */
const BATCH_SIZES = {rendered: 3, empty: 10};

interface RowWindow {
  rowHeight: number;
  /** The number of cells that the grid should have so far. */
  cellCount: number;
  /** Only cells from `startIndex` up to, but not including, `endIndex` need content. */
  startIndex: number;
  endIndex: number;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** `Sortable.Grid` is not virtualised, so its cells are mounted over several frames and filled only near the viewport. */
export function useRowWindow(rowCount: number): RowWindow {
  const {height, fontScale} = useWindowDimensions();
  const rowHeight =
    Math.ceil(ROW_LINE_COUNT * textVariants.body.lineHeight * fontScale) +
    spacing.md;
  const rowInterval = rowHeight + ROW_GAP;
  const [topIndex, setTopIndex] = useState(0);
  const [cellCount, setCellCount] = useState(0);
  const endIndex = topIndex + Math.ceil(height / rowInterval) + 1;

  useEffect(() => {
    const batchSize = BATCH_SIZES[cellCount < endIndex ? 'rendered' : 'empty'];
    const frameId = requestAnimationFrame(() =>
      setCellCount(cellCount < rowCount ? cellCount + batchSize : Infinity),
    );
    return () => cancelAnimationFrame(frameId);
  }, [cellCount, rowCount, endIndex]);

  return {
    rowHeight,
    cellCount,
    startIndex: topIndex - OVERSCAN_ROW_COUNT,
    endIndex,
    handleScroll: ({nativeEvent}) =>
      setTopIndex(Math.floor(nativeEvent.contentOffset.y / rowInterval)),
  };
}
