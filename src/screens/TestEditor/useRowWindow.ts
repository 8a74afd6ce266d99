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

/** The screen's header, button and margins. */
const CONTROLS_HEIGHT = 140;

/** Cells mounted in one frame. An empty cell costs a fraction of one with a row. */
const BATCH_SIZES = {rendered: 4, empty: 10};
const BATCH_INTERVAL_MS = 16;

interface RowWindow {
  rowHeight: number;
  /** The number of cells that the grid should have so far. */
  cellCount: number;
  /** Only cells from `startIndex` up to, but not including, `endIndex` need content. */
  startIndex: number;
  endIndex: number;
  isRowVisible(index: number): boolean;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** `Sortable.Grid` is not virtualised, so its cells are mounted over several frames and filled only near the viewport. */
export function useRowWindow(
  rowCount: number,
  lineHeight = textVariants.body.lineHeight,
): RowWindow {
  const {height} = useWindowDimensions();
  const rowHeight = Math.ceil(ROW_LINE_COUNT * lineHeight) + spacing.md;
  const rowInterval = rowHeight + ROW_GAP;
  const [topIndex, setTopIndex] = useState(0);
  const [cellCount, setCellCount] = useState(BATCH_SIZES.rendered);
  const viewportRowCount = Math.floor((height - CONTROLS_HEIGHT) / rowInterval);
  const endIndex = topIndex + 1 + viewportRowCount + OVERSCAN_ROW_COUNT;

  useEffect(() => {
    const batchSize = BATCH_SIZES[cellCount < endIndex ? 'rendered' : 'empty'];
    const timer = setTimeout(
      () =>
        setCellCount(cellCount < rowCount ? cellCount + batchSize : Infinity),
      BATCH_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [cellCount, rowCount, endIndex]);

  return {
    rowHeight,
    cellCount,
    startIndex: topIndex - OVERSCAN_ROW_COUNT,
    endIndex,
    isRowVisible: index =>
      index >= topIndex && index < topIndex + viewportRowCount - 1,
    handleScroll: ({nativeEvent}) =>
      setTopIndex(Math.floor(nativeEvent.contentOffset.y / rowInterval)),
  };
}
