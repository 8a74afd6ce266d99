import Slider from '@react-native-community/slider';
import {memo, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {scheduleOnRN} from 'react-native-worklets';

import {Text} from 'components/layout/Text';
import type {TestTimeline} from 'domain/playback/types';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {translate} from 'i18n';
import {formatDuration} from 'i18n/format';
import {colors, layoutStyles, sizes} from 'theme';

import type {Playback} from './usePlayback';

/** In real time. The slider re-renders on every change. */
const UPDATE_INTERVAL_S = 0.5;
const THUMB_RADIUS = 10;
const TICK_HEIGHT = 10;

interface TicksProps {
  timeline: TestTimeline;
}

const StepTicks = memo(({timeline}: TicksProps): ReactElement => {
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const pathData = timeline.stepStartsS
    .slice(1)
    .map(
      startS =>
        `M${Math.round((width * startS) / timeline.durationS) + 0.5} 0V${TICK_HEIGHT}`,
    );
  return (
    <View
      testID="step-ticks"
      onLayout={handleLayout}
      style={[layoutStyles.overlay, styles.ticks]}>
      {size && (
        <Svg width={width} height={TICK_HEIGHT}>
          <Path d={pathData.join('')} stroke={colors.secondaryText} />
        </Svg>
      )}
    </View>
  );
});

/** The only component that re-renders with the playback time. */
export function ScrubBar({
  playback: {timeline, timeS, speed, seekToTime, setIsScrubbing},
}: {
  playback: Playback;
}): ReactElement {
  const [shownTimeS, setShownTimeS] = useState(0);
  // The slider keeps this `value` during a drag: on iOS a late update pulls the thumb back.
  const [dragStartFraction, setDragStartFraction] = useState<number>();
  const durationS = timeline?.durationS ?? 0;
  const shownFraction = durationS > 0 ? shownTimeS / durationS : 0;

  function toTimeS(fraction: number): number {
    return Math.min(fraction, 1) * durationS;
  }

  function startDrag(): void {
    setDragStartFraction(shownFraction);
    setIsScrubbing(true);
  }

  function endDrag(fraction: number): void {
    setShownTimeS(toTimeS(fraction));
    setDragStartFraction(undefined);
    setIsScrubbing(false);
  }

  useAnimatedReaction(
    () =>
      timeS.get() < durationS
        ? Math.floor(timeS.get() / (UPDATE_INTERVAL_S * speed))
        : Infinity,
    (intervalIndex, previousIndex) => {
      if (intervalIndex !== previousIndex) {
        scheduleOnRN(setShownTimeS, timeS.get());
      }
    },
  );

  return (
    <View style={layoutStyles.row}>
      <Text variant="caption" color="secondaryText" style={styles.time}>
        {formatDuration(shownTimeS)}
      </Text>
      <View style={layoutStyles.fill}>
        {timeline && <StepTicks timeline={timeline} />}
        <Slider
          accessibilityLabel={translate('sketchboard.playback.position')}
          disabled={!timeline}
          value={dragStartFraction ?? shownFraction}
          step={0.001}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.raised}
          thumbTintColor={timeline ? colors.text : colors.raised}
          onSlidingStart={startDrag}
          onValueChange={fraction => seekToTime(toTimeS(fraction))}
          onSlidingComplete={endDrag}
          style={styles.slider}
        />
      </View>
      <Text variant="caption" color="secondaryText" style={styles.time}>
        {formatDuration(durationS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  time: {minWidth: 38, textAlign: 'center'},
  slider: {
    height: sizes.touchTarget,
    // The style reaches only a wrapper. A row stretches Android's slider to its height; that of iOS is fixed.
    flexDirection: Platform.OS === 'ios' ? 'column' : 'row',
  },
  ticks: {left: THUMB_RADIUS, right: THUMB_RADIUS, justifyContent: 'center'},
});
