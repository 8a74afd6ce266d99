import {memo, useMemo, type ReactElement, type ReactNode} from 'react';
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

import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import {layoutStyles, sizes} from 'theme';

import {ROW_ANIMATION_MS, styles} from './styles';

/** Separates a swipe from a tap, a scroll and a drag by the handle. */
const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 120;

/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_S = 0.08;

interface Props {
  height: number;
  stepId: string;
  onDelete(stepId: string): void;
  children: ReactNode;
}

/** A swipe to the left slides the row out and deletes its step. A short swipe slides back. */
export const SwipeToDelete = memo(
  ({height, stepId, onDelete, children}: Props): ReactElement => {
    const offsetX = useSharedValue(0);
    const panConfig = useMemo(
      (): PanGestureConfig => ({
        testID: `swipe-${stepId}`,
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
            offsetX.set(
              withTiming(-sizes.column, {duration: ROW_ANIMATION_MS}, () => {
                'worklet';
                scheduleOnRN(onDelete, stepId);
              }),
            );
          } else {
            offsetX.set(withTiming(0, {duration: ROW_ANIMATION_MS}));
          }
        },
      }),
      [stepId, offsetX, onDelete],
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
  },
);
