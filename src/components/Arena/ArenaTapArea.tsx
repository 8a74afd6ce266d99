import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {toArenaPoint} from 'domain/arena/viewport.worklet';
import type {Point} from 'domain/geometry/point.worklet';

import {useViewport} from './viewportContext';

/** Lies under small targets and reports the taps that miss them, so that the nearest one can be chosen. */
export function ArenaTapArea({
  onTap,
}: {
  onTap(point: Point): void;
}): ReactElement {
  const viewport = useViewport();
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({nativeEvent}) =>
        onTap(
          toArenaPoint(
            {x: nativeEvent.locationX, y: nativeEvent.locationY},
            viewport,
          ),
        )
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
