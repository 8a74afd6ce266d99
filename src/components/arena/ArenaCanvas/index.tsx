import Maximize from 'lucide-react-native/icons/maximize';
import {useEffect, useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useFrameCallback, useSharedValue} from 'react-native-reanimated';

import {ArenaFrame} from 'components/arena/Arena/ArenaFrame';
import {ArenaGround} from 'components/arena/Arena/ArenaGround';
import {IconButton} from 'components/controls/IconButton';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {Viewport} from 'domain/arena/viewport.worklet';
import type {LiveStroke} from 'domain/drawing/liveStroke.worklet';
import {translate} from 'i18n';

import {CanvasHint} from './CanvasHint';
import {createStrokeRecorder} from './createStrokeRecorder';
import {DrawingLayers, type Drawing} from './DrawingLayers';
import {LivePath} from './LivePath';
import {useActiveStroke} from './useActiveStroke';
import {useCanvasGesture} from './useCanvasGesture';
import {useZoom} from './useZoom';
import {ZoomedLayers} from './ZoomedLayers';

interface CanvasProps {
  /** One finger draws while this is set. */
  drawing?: Drawing;
  onTap?(): void;
  /** Layers under the drawing. They receive no touches. */
  children?: ReactNode;
}

/** An arena that two fingers zoom and one finger draws on. Its screen must not scroll or swipe back. */
export function ArenaCanvas({
  arenaSize,
  ...canvasProps
}: CanvasProps & {arenaSize: ArenaSize}): ReactElement {
  return (
    <ArenaFrame arenaSize={arenaSize}>
      {viewport => <Canvas {...canvasProps} fittedViewport={viewport} />}
    </ArenaFrame>
  );
}

function Canvas({
  fittedViewport,
  drawing,
  onTap,
  children,
}: CanvasProps & {fittedViewport: Viewport}): ReactElement {
  const {liveZoom, renderedZoom, pinchTracker, resetZoom} =
    useZoom(fittedViewport);
  const liveStroke = useSharedValue<LiveStroke | undefined>(undefined);
  const [activeStroke, onBatch] = useActiveStroke(({samples, zoomScale}) =>
    drawing?.onStroke({...drawing.lineStyle, points: samples, zoomScale}),
  );
  const strokeRecorder = useMemo(
    () => createStrokeRecorder({liveStroke, liveZoom, fittedViewport, onBatch}),
    [liveStroke, liveZoom, fittedViewport, onBatch],
  );
  const gesture = useCanvasGesture({
    strokeRecorder,
    pinchTracker,
    canDraw: drawing !== undefined,
    onTap,
  });
  const isFingerDown =
    activeStroke?.status === 'moving' || activeStroke?.status === 'paused';

  // A resting finger may send no events, so pauses are checked on each frame.
  const pauseCheck = useFrameCallback(strokeRecorder.checkForPause, false);
  useEffect(
    () => pauseCheck.setActive(isFingerDown),
    [pauseCheck, isFingerDown],
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.surface}>
          <ZoomedLayers
            fittedViewport={fittedViewport}
            liveZoom={liveZoom}
            renderedZoom={renderedZoom}>
            <ArenaGround />
            {children}
            {drawing && (
              <DrawingLayers
                drawing={drawing}
                openStroke={isFingerDown ? activeStroke : undefined}
              />
            )}
            {drawing && (
              <LivePath
                liveStroke={liveStroke}
                renderedStroke={activeStroke}
                lineStyle={drawing.lineStyle}
              />
            )}
          </ZoomedLayers>
        </View>
      </GestureDetector>
      {drawing?.hint !== undefined &&
        drawing.strokes.length === 0 &&
        !isFingerDown && <CanvasHint text={drawing.hint} />}
      {renderedZoom.scale > 1 && (
        <IconButton
          variant="outlined"
          label={translate('arena.fit')}
          icon={Maximize}
          onPress={resetZoom}
          style={styles.fitButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: {flex: 1, overflow: 'hidden'},
  fitButton: {position: 'absolute', top: 4, left: 4},
});
