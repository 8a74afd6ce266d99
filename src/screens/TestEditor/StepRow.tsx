import type {ReactElement} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {Text} from 'components/layout/Text';
import {translate} from 'i18n';

import {StepCard, type StepCardProps} from './StepCard';
import {styles} from './styles';

/** A shorter swipe slides back. */
const DELETE_DISTANCE = 120;

interface Props extends StepCardProps {
  /** The row leaves a gap while its copy follows the finger. */
  isDragged: boolean;
}

function renderDeleteAction(): ReactElement {
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Text variant="strong">{translate('common.delete')}</Text>
    </View>
  );
}

/** A swipe to the left deletes the step. */
export function StepRow({
  step,
  index,
  isLast,
  isSelected,
  isDragged,
  height,
  handlers,
}: Props): ReactElement {
  return (
    <ReanimatedSwipeable
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={() => handlers.onDelete(step.id)}
      containerStyle={[styles.cell, isDragged && styles.hidden]}>
      <StepCard
        step={step}
        index={index}
        isLast={isLast}
        isSelected={isSelected}
        height={height}
        handlers={handlers}
      />
    </ReanimatedSwipeable>
  );
}
