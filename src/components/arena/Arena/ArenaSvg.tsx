import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {G} from 'react-native-svg';

import {toScreenPosition} from 'domain/arena/viewport.worklet';
import {layoutStyles} from 'theme';

import {useViewport} from './viewportContext';

const ARENA_ORIGIN = {x: 0, y: 0};
const PORTRAIT_TRANSFORM = 'matrix(1 0 0 -1 0 0)';
const LANDSCAPE_TRANSFORM = 'matrix(0 1 1 0 0 0)';

/**
 * A view-sized SVG root whose children are in arena metres. Android redraws a whole root when any
 * prop in it changes, so each layer has its own.
 */
export function ArenaSvg({
  testID,
  children,
}: {
  testID?: string;
  children: ReactNode;
}): ReactElement {
  const viewport = useViewport();
  const {width, height} = viewport.size;
  const origin = toScreenPosition(ARENA_ORIGIN, viewport);
  const viewBox = [-origin.x, -origin.y, width, height]
    .map(points => points / viewport.pointsPerMeter)
    .join(' ');
  return (
    <View testID={testID} style={layoutStyles.overlay}>
      <Svg width={width} height={height} viewBox={viewBox}>
        <G
          transform={
            viewport.isLandscape ? LANDSCAPE_TRANSFORM : PORTRAIT_TRANSFORM
          }>
          {children}
        </G>
      </Svg>
    </View>
  );
}
