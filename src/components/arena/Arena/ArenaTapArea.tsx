import {useRef, type ReactElement} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

import {acceptTap} from 'components/controls/Touchable/acceptTap';
import {toArenaPoint} from 'domain/arena/viewport.worklet';
import {getDistance, type Point} from 'domain/geometry/point.worklet';

import {useViewport} from './viewportContext';

/** In screen points. A touch that travels further is a drag. */
export const MAX_TAP_DISTANCE = 12;

function getTouchPosition({nativeEvent}: GestureResponderEvent): Point {
  return {x: nativeEvent.locationX, y: nativeEvent.locationY};
}

/** Lies under small targets and reports the taps that miss them, so that the nearest one can be chosen. */
export function ArenaTapArea({
  onTap,
}: {
  onTap(point: Point): void;
}): ReactElement {
  const viewport = useViewport();
  const touchStart = useRef<Point>({x: 0, y: 0});

  function handleRelease(event: GestureResponderEvent): void {
    const position = getTouchPosition(event);
    if (
      getDistance(touchStart.current, position) <= MAX_TAP_DISTANCE &&
      acceptTap(event)
    ) {
      onTap(toArenaPoint(position, viewport));
    }
  }

  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderStart={event => {
        touchStart.current = getTouchPosition(event);
      }}
      onResponderRelease={handleRelease}
      style={StyleSheet.absoluteFill}
    />
  );
}
