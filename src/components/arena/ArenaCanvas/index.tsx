import Maximize from 'lucide-react-native/icons/maximize';
import {useEffect, useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useFrameCallback, useSharedValue} from 'react-native-reanimated';

import {ArenaFrame} from 'components/arena/Arena/ArenaFrame';
import {ArenaGround} from 'components/arena/Arena/ArenaGround';
import {PositionDot} from 'components/arena/Arena/PositionDot';
import {IconButton} from 'components/controls/IconButton';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {Viewport} from 'domain/arena/viewport.worklet';
import type {LineStyle} from 'domain/path/types';
import {getEndLetter} from 'domain/steps/markers';
import type {ResolvedPart} from 'domain/steps/resolveParts';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import type {LiveStroke} from 'domain/stroke/liveStroke.worklet';
import {translate} from 'i18n';
import {spacing} from 'theme';

import {createStrokeRecorder} from './createStrokeRecorder';
import {DrawingLayers} from './DrawingLayers';
import {LivePath} from './LivePath';
import {
  isFingerDown,
  useActiveStroke,
  type StrokeHandlers,
} from './useActiveStroke';
import {useCanvasGesture} from './useCanvasGesture';
import {useZoom} from './useZoom';
import {ZoomedLayers} from './ZoomedLayers';

export interface CanvasDrawing extends StrokeHandlers {
  steps: ResolvedStep[];
  lineStyle: LineStyle;
  /** The part that the next stroke continues. It may belong to a saved step. */
  lastPart: ResolvedPart | undefined;
}

interface CanvasProps {
  /** One finger draws while this is set. */
  drawing?: CanvasDrawing;
  /** A zoomed view follows it. */
  focusedStep?: ResolvedStep;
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
  focusedStep,
  onTap,
  children,
}: CanvasProps & {fittedViewport: Viewport}): ReactElement {
  const {liveZoom, renderedZoom, isZoomed, pinchTracker, resetZoom} = useZoom(
    fittedViewport,
    focusedStep,
  );
  const liveStroke = useSharedValue<LiveStroke | undefined>(undefined);
  const [activeStroke, onBatch] = useActiveStroke(
    fittedViewport.layout.size,
    drawing,
  );
  const strokeRecorder = useMemo(
    () => createStrokeRecorder({liveStroke, liveZoom, fittedViewport, onBatch}),
    [liveStroke, liveZoom, fittedViewport, onBatch],
  );
  const gesture = useCanvasGesture(
    {
      fittedViewport,
      liveZoom,
      pinchTracker,
      strokeRecorder,
      canDraw: drawing !== undefined,
    },
    onTap,
  );
  const isStrokeOpen = isFingerDown(activeStroke);

  // A resting finger may send no events, so pauses are checked on each frame.
  const pauseCheck = useFrameCallback(strokeRecorder.checkForPause, false);
  useEffect(
    () => pauseCheck.setActive(isStrokeOpen),
    [pauseCheck, isStrokeOpen],
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          // Without it, the preview gives a touch near the edge to the nearest button.
          tabIndex={-1}
          style={styles.surface}>
          <ZoomedLayers
            fittedViewport={fittedViewport}
            liveZoom={liveZoom}
            renderedZoom={renderedZoom}>
            <ArenaGround
              highlightedLetter={drawing?.lastPart?.markers.at(-1)}
            />
            {children}
            {drawing && (
              <>
                <DrawingLayers
                  steps={drawing.steps}
                  lineStyle={drawing.lineStyle}
                  openStroke={isStrokeOpen ? activeStroke : undefined}
                />
                <LivePath
                  liveStroke={liveStroke}
                  renderedStroke={activeStroke}
                  lineStyle={drawing.lineStyle}
                />
              </>
            )}
            {drawing?.lastPart && (
              <PathEndDot
                part={drawing.lastPart}
                isPaused={activeStroke?.status === 'paused'}
              />
            )}
          </ZoomedLayers>
        </View>
      </GestureDetector>
      {isZoomed && (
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

function PathEndDot({
  part,
  isPaused,
}: {
  part: ResolvedPart;
  isPaused: boolean;
}): ReactElement {
  return (
    <PositionDot
      point={part.points[part.points.length - 1]}
      label={translate(`sketchboard.${isPaused ? 'pausedAt' : 'pathEnd'}`, {
        letter: getEndLetter(part),
      })}
      isAtHalt={part.gait === 'halt'}
    />
  );
}

const styles = StyleSheet.create({
  surface: {flex: 1, overflow: 'hidden'},
  fitButton: {position: 'absolute', top: spacing.xs, left: spacing.xs},
});
