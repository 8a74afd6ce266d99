import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node as YogaNode,
} from 'yoga-layout/load';

type Length = number | `${number}%` | undefined;

const FLEX_DIRECTIONS: Record<string, FlexDirection> = {
  column: FlexDirection.Column,
  'column-reverse': FlexDirection.ColumnReverse,
  row: FlexDirection.Row,
  'row-reverse': FlexDirection.RowReverse,
};

const WRAP_MODES: Record<string, Wrap> = {
  nowrap: Wrap.NoWrap,
  wrap: Wrap.Wrap,
  'wrap-reverse': Wrap.WrapReverse,
};

const JUSTIFICATIONS: Partial<Record<string, Justify>> = {
  center: Justify.Center,
  'flex-end': Justify.FlexEnd,
  'space-between': Justify.SpaceBetween,
  'space-around': Justify.SpaceAround,
  'space-evenly': Justify.SpaceEvenly,
};

const ALIGNMENTS: Partial<Record<string, Align>> = {
  'flex-start': Align.FlexStart,
  center: Align.Center,
  'flex-end': Align.FlexEnd,
  stretch: Align.Stretch,
  baseline: Align.Baseline,
  'space-between': Align.SpaceBetween,
  'space-around': Align.SpaceAround,
  'space-evenly': Align.SpaceEvenly,
};

const EDGES = {
  left: Edge.Left,
  top: Edge.Top,
  right: Edge.Right,
  bottom: Edge.Bottom,
};

/** Unlike `getComputedStyle`, the style map does not resolve `auto` and percentages to pixels. */
function readValue(element: Element, property: string): string {
  return String(element.computedStyleMap().get(property));
}

/** Returns undefined for a keyword such as `auto`. */
function readLength(element: Element, property: string): Length {
  const length = element.computedStyleMap().get(property);
  if (!(length instanceof CSSUnitValue)) {
    return undefined;
  }
  return length.unit === 'percent' ? `${length.value}%` : length.value;
}

function copyContainerStyle(element: Element, node: YogaNode): void {
  node.setFlexDirection(FLEX_DIRECTIONS[readValue(element, 'flex-direction')]);
  node.setFlexWrap(WRAP_MODES[readValue(element, 'flex-wrap')]);
  node.setJustifyContent(
    JUSTIFICATIONS[readValue(element, 'justify-content')] ?? Justify.FlexStart,
  );
  node.setAlignItems(
    ALIGNMENTS[readValue(element, 'align-items')] ?? Align.Stretch,
  );
  node.setAlignContent(
    ALIGNMENTS[readValue(element, 'align-content')] ?? Align.FlexStart,
  );
  node.setGap(Gutter.Row, readLength(element, 'row-gap'));
  node.setGap(Gutter.Column, readLength(element, 'column-gap'));
  if (/auto|scroll/.test(readValue(element, 'overflow'))) {
    node.setOverflow(Overflow.Scroll);
  }
}

function copyItemStyle(element: Element, node: YogaNode): void {
  node.setAlignSelf(ALIGNMENTS[readValue(element, 'align-self')] ?? Align.Auto);
  node.setFlexGrow(Number(readValue(element, 'flex-grow')));
  node.setFlexShrink(Number(readValue(element, 'flex-shrink')));
  // `flex: 1` sets a basis of 0% in CSS, and of 0 points in React Native.
  const flexBasis = readLength(element, 'flex-basis') ?? 'auto';
  node.setFlexBasis(flexBasis === '0%' ? 0 : flexBasis);
  if (/absolute|fixed/.test(readValue(element, 'position'))) {
    node.setPositionType(PositionType.Absolute);
  }
}

function copySize(element: Element, node: YogaNode): void {
  node.setWidth(readLength(element, 'width') ?? 'auto');
  node.setHeight(readLength(element, 'height') ?? 'auto');
  node.setMinWidth(readLength(element, 'min-width'));
  node.setMinHeight(readLength(element, 'min-height'));
  node.setMaxWidth(readLength(element, 'max-width'));
  node.setMaxHeight(readLength(element, 'max-height'));
  const ratio = /^([\d.]+) \/ ([\d.]+)$/.exec(
    readValue(element, 'aspect-ratio'),
  );
  if (ratio) {
    node.setAspectRatio(Number(ratio[1]) / Number(ratio[2]));
  }
}

function copyEdges(element: Element, node: YogaNode): void {
  const resolvedStyle = getComputedStyle(element);
  for (const [side, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, readLength(element, side));
    node.setMargin(edge, readLength(element, `margin-${side}`) ?? 'auto');
    node.setPadding(edge, readLength(element, `padding-${side}`));
    node.setBorder(
      edge,
      parseFloat(resolvedStyle.getPropertyValue(`border-${side}-width`)),
    );
  }
}

/** Sets on `node` the layout styles that react-native-web gave `element` as CSS. */
export function copyStyle(element: Element, node: YogaNode): void {
  copyContainerStyle(element, node);
  copyItemStyle(element, node);
  copySize(element, node);
  copyEdges(element, node);
}
