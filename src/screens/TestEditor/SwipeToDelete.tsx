import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import {Text} from 'components/Text';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import {styles} from './styles';

/** Separates a swipe from a tap, a scroll and a drag by the handle. */
const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 120;

/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_S = 0.08;

interface Props {
  height: number;
  testID: string;
  onDelete(): void;
  children: ReactNode;
}

/** Deletes as soon as a swipe to the left ends. A short swipe slides back. */
export function SwipeToDelete({
  height,
  testID,
  onDelete,
  children,
}: Props): ReactElement {
  const offsetX = useSharedValue(0);
  const handleDelete = useLatestCallback(onDelete);
  const panConfig = useMemo(
    (): PanGestureConfig => ({
      testID,
      activeOffsetX: -ACTIVATION_DISTANCE,
      failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onUpdate: ({translationX}) => {
        'worklet';
        offsetX.set(Math.min(0, translationX));
      },
      onDeactivate: ({translationX, velocityX, canceled}) => {
        'worklet';
        const distance = -(translationX + velocityX * FLICK_DURATION_S);
        if (!canceled && distance > DELETE_DISTANCE) {
          scheduleOnRN(handleDelete);
        } else {
          offsetX.set(withTiming(0));
        }
      },
    }),
    [testID, offsetX, handleDelete],
  );
  const gesture = usePanGesture(panConfig);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{height}}>
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.deleteAction]}>
          <Text variant="strong">{translate('common.delete')}</Text>
        </View>
        <Animated.View style={[layoutStyles.fill, offsetStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
