import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import {useViewport} from 'components/arena/Arena/viewportContext';
import {Carriage} from 'components/arena/Carriage';
import {animateTime} from 'components/arena/Carriage/animateTime';
import {getWaitingTimeS} from 'components/arena/Carriage/placement';
import {usePartChange} from 'components/arena/Carriage/usePartChange';
import {getPolylineLength} from 'domain/geometry/polyline';
import {buildTimeline} from 'domain/playback/buildTimeline';
import type {ResolvedPart} from 'domain/steps/resolveParts';
import {layoutStyles, opacities} from 'theme';

/** A multiple of Animate's 1× speed, so that a 100 m step takes under 7 s. */
const STEP_DRIVE_SPEED = 5;

/** The length that the horse and carriage cover on a small phone. */
const MIN_LONG_LINE_M = 15;

export interface DriveProps {
  /** The carriage waits at the start of the step while this is 0, and drives it again on each change. */
  driveCount: number;
  /** Receives each part as the carriage starts to drive it, and undefined when it arrives. */
  onPartChange?(part: ResolvedPart | undefined): void;
}

/**
 * It waits behind the start of `parts`, or ahead of a start that faces away from the track. It is
 * translucent at their end and on a short line, which it would hide.
 */
export function StepCarriage({
  parts,
  driveCount,
  onPartChange,
}: DriveProps & {parts: ResolvedPart[]}): ReactElement {
  const viewport = useViewport();
  const [hasArrived, setHasArrived] = useState(false);
  const timeline = useMemo(() => buildTimeline(parts), [parts]);

  const startS = driveCount > 0 ? 0 : getWaitingTimeS(timeline, viewport);
  const timeS = useSharedValue(startS);
  const isShortLine =
    getPolylineLength(parts.flatMap(part => part.points)) < MIN_LONG_LINE_M;
  const isDriving = driveCount > 0 && !hasArrived;
  const handleArrival = useLatestCallback(() => {
    setHasArrived(true);
    onPartChange?.(undefined);
  });

  useEffect(() => {
    timeS.set(startS);
    setHasArrived(false);
    if (driveCount > 0) {
      animateTime(timeS, timeline.durationS, STEP_DRIVE_SPEED, handleArrival);
    }
  }, [timeS, startS, timeline, driveCount, handleArrival]);

  usePartChange(isDriving ? timeline : undefined, timeS, partIndex => {
    // After skipped frames, the last part is reported later than the arrival.
    if (timeS.get() < timeline.durationS) {
      onPartChange?.(parts[partIndex]);
    }
  });

  return (
    <View
      testID="step-carriage"
      style={[
        layoutStyles.overlay,
        (hasArrived || isShortLine) && styles.translucent,
      ]}>
      <Carriage timeline={timeline} timeS={timeS} startsBehindLine />
    </View>
  );
}

const styles = StyleSheet.create({
  translucent: {opacity: opacities.translucentCarriage},
});
