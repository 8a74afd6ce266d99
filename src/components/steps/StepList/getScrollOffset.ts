export interface ScrollWindow {
  offset: number;
  height: number;
}

/**
 * Returns the offset nearest to the current one that shows the row at `rowIndex` and, where they fit,
 * both of its neighbours. A changed offset is at the top of a row.
 */
export function getScrollOffset(
  rowIndex: number,
  rowInterval: number,
  {offset, height}: ScrollWindow,
): number {
  const visibleRowCount = Math.max(1, Math.floor(height / rowInterval));
  const neighborCount = visibleRowCount >= 3 ? 1 : 0;
  const minFirstIndex = rowIndex + neighborCount + 1 - visibleRowCount;
  const maxFirstIndex = rowIndex - neighborCount;
  return Math.max(
    0,
    minFirstIndex * rowInterval,
    Math.min(offset, maxFirstIndex * rowInterval),
  );
}
