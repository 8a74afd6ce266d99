import type {ReactElement} from 'react';
import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';

import {toScreenPosition, type Viewport} from 'domain/arena/viewport.worklet';
import type {Point} from 'domain/geometry/point.worklet';

import {useViewport} from './viewportContext';

/** Returns the style of a square of `size` screen points that is centred on an arena point. */
export function getPinStyle(
  point: Point,
  size: number,
  viewport: Viewport,
): FlexStyle {
  const {x, y} = toScreenPosition(point, viewport);
  return {
    position: 'absolute',
    left: x - size / 2,
    top: y - size / 2,
    width: size,
    height: size,
  };
}

export function ArenaPin({
  point,
  size,
  style,
  ...viewProps
}: ViewProps & {point: Point; size: number}): ReactElement {
  const viewport = useViewport();
  return (
    <View
      {...viewProps}
      style={[styles.pin, getPinStyle(point, size, viewport), style]}
    />
  );
}

const styles = StyleSheet.create({
  pin: {alignItems: 'center', justifyContent: 'center'},
});
