import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {ReactElement} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import Sortable from 'react-native-sortables';

import {Touchable} from 'components/controls/Touchable';
import {StepSummary} from 'components/steps/StepSummary';
import type {Step} from 'domain/dressageTest/types';
import {translate} from 'i18n';
import {formatStepLabel} from 'i18n/format';
import {cardStyles, colors, sizes} from 'theme';

import {styles} from './styles';

const MOVE_UP = {name: 'moveUp', label: translate('editor.list.moveUp')};
const MOVE_DOWN = {name: 'moveDown', label: translate('editor.list.moveDown')};
const DELETE = {name: 'delete', label: translate('common.delete')};

// React skips constant elements when a row is renumbered.
const MENU_ICON = (
  <EllipsisVertical size={sizes.icon} color={colors.secondaryText} />
);
const DRAG_HANDLE = (
  <Sortable.Handle style={styles.rowControl}>
    <View aria-hidden testID="drag-handle">
      <GripVertical size={sizes.icon} color={colors.secondaryText} />
    </View>
  </Sortable.Handle>
);

export interface RowHandlers {
  onEdit(stepId: string): void;
  onOpenMenu(stepId: string): void;
  onMove(stepId: string, toIndex: number): void;
  onDelete(stepId: string): void;
}

export interface StepCardProps extends RowHandlers {
  step: Step;
  index: number;
  isLast: boolean;
  isSelected: boolean;
}

export function StepCard({
  step,
  index,
  isLast,
  isSelected,
  ...handlers
}: StepCardProps): ReactElement {
  const accessibilityActions = [
    ...(index > 0 ? [MOVE_UP] : []),
    ...(isLast ? [] : [MOVE_DOWN]),
    DELETE,
  ];

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    switch (event.nativeEvent.actionName) {
      case MOVE_UP.name:
        return handlers.onMove(step.id, index - 1);
      case MOVE_DOWN.name:
        return handlers.onMove(step.id, index + 1);
      case DELETE.name:
        return handlers.onDelete(step.id);
    }
  }

  return (
    <View
      style={[cardStyles.card, styles.row, isSelected && cardStyles.selected]}>
      <Touchable
        aria-label={formatStepLabel(step, index + 1)}
        aria-selected={isSelected}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => handlers.onEdit(step.id)}
        style={styles.summary}>
        <StepSummary step={step} number={index + 1} maxMarkerLines={1} />
      </Touchable>
      <Touchable
        aria-label={translate('editor.list.options', {number: index + 1})}
        onPress={() => handlers.onOpenMenu(step.id)}
        style={[styles.rowControl, styles.menuButton]}>
        {MENU_ICON}
      </Touchable>
      {DRAG_HANDLE}
    </View>
  );
}
