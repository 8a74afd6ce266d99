import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {toScreenPosition} from 'domain/arena/viewport.worklet';
import type {Point} from 'domain/geometry/point.worklet';

import {useViewport} from './viewportContext';

interface Props extends ViewProps {
  point: Point;
  /** In screen points, at any zoom. */
  size: number;
}

/** A square view centred on an arena point. */
export function ArenaPin({
  point,
  size,
  style,
  ...viewProps
}: Props): ReactElement {
  const {x, y} = toScreenPosition(point, useViewport());
  return (
    <View
      {...viewProps}
      style={[
        styles.pin,
        {left: x - size / 2, top: y - size / 2, width: size, height: size},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pin: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
