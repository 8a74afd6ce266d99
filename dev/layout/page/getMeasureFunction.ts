import {MeasureMode, type MeasureFunction} from 'yoga-layout/load';

import type {Size} from 'domain/arena/viewport.worklet';

/** In points. Without it, Yoga's 32-bit arithmetic can wrap a text at its own width. */
const ROUNDING_MARGIN = 0.02;

/** Yoga adds the box model itself, so the measured copy of a text has none. */
const MEASURED_TEXT_STYLE = {
  position: 'fixed',
  inset: 'auto',
  transform: 'none',
  margin: '0',
  padding: '0',
  border: '0',
  width: 'max-content',
  minWidth: '0',
  maxWidth: 'none',
  height: 'auto',
  minHeight: '0',
  maxHeight: 'none',
};

function measureText(
  element: Element,
  availableWidth: number,
  widthMode: MeasureMode,
): Size {
  const copy = element.cloneNode(true) as HTMLElement;
  Object.assign(copy.style, MEASURED_TEXT_STYLE);
  document.getElementById('root')!.append(copy);

  const lineWidth = copy.getBoundingClientRect().width + ROUNDING_MARGIN;
  const width =
    widthMode === MeasureMode.Undefined
      ? lineWidth
      : Math.min(lineWidth, availableWidth);
  copy.style.width = `${width}px`;
  const {height} = copy.getBoundingClientRect();

  copy.remove();
  return {width, height};
}

/** An input takes its width from its style, and its content height from the browser. */
function measureInput(element: Element): Size {
  const {paddingTop, paddingBottom} = getComputedStyle(element);
  return {
    width: 0,
    height:
      element.clientHeight - parseFloat(paddingTop) - parseFloat(paddingBottom),
  };
}

/** Returns undefined for a view, whose size Yoga computes from its children. */
export function getMeasureFunction(
  element: Element,
): MeasureFunction | undefined {
  if (element.matches('input, textarea')) {
    return () => measureInput(element);
  }
  if (element instanceof SVGElement) {
    return () => ({width: element.clientWidth, height: element.clientHeight});
  }
  if (getComputedStyle(element).display !== 'flex') {
    return (width, widthMode) => measureText(element, width, widthMode);
  }
  return undefined;
}
