import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import {ViewportContext} from 'components/arena/Arena/viewportContext';
import {
  getZoomTranslation,
  zoomViewport,
  type Viewport,
  type Zoom,
} from 'domain/arena/viewport.worklet';
import {layoutStyles} from 'theme';

interface Props {
  fittedViewport: Viewport;
  liveZoom: SharedValue<Zoom>;
  renderedZoom: Zoom;
  children: ReactNode;
}

/**
 * Renders `children` sharply at `renderedZoom`, and scales that image during a pinch. The outer view
 * applies the live zoom and the inner view inverts the rendered one, so they cancel out in the same
 * commit that redraws the layers.
 */
export function ZoomedLayers({
  fittedViewport,
  liveZoom,
  renderedZoom,
  children,
}: Props): ReactElement {
  const viewport = useMemo(
    () => zoomViewport(fittedViewport, renderedZoom),
    [fittedViewport, renderedZoom],
  );
  const liveStyle = useAnimatedStyle(() => {
    const {x, y} = getZoomTranslation(fittedViewport, liveZoom.get());
    return {
      transform: [
        {translateX: x},
        {translateY: y},
        {scale: liveZoom.get().scale},
      ],
    };
  });
  const translation = getZoomTranslation(fittedViewport, renderedZoom);
  const inverseStyle = {
    transform: [
      {scale: 1 / renderedZoom.scale},
      {translateX: -translation.x},
      {translateY: -translation.y},
    ],
  };

  return (
    <Animated.View style={[layoutStyles.overlay, liveStyle]}>
      <View style={[layoutStyles.overlay, inverseStyle]}>
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </View>
    </Animated.View>
  );
}
