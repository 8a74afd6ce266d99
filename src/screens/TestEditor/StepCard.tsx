import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {ReactElement} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {ThreeLineSummary} from 'components/steps/StepSummary/ThreeLineSummary';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {translate} from 'i18n';
import {formatStepLabel} from 'i18n/formatStep';
import {cardStyles, colors, sizes} from 'theme';

import {styles} from './styles';

const MOVE_UP = {name: 'moveUp', label: translate('editor.list.moveUp')};
const MOVE_DOWN = {name: 'moveDown', label: translate('editor.list.moveDown')};
const DELETE = {name: 'delete', label: translate('common.delete')};

export interface RowHandlers {
  onSelect(stepId: string): void;
  onEdit(stepId: string): void;
  onOpenMenu(stepId: string): void;
  onMove(stepId: string, toIndex: number): void;
  onDelete(stepId: string): void;
}

export interface StepCardProps {
  step: ResolvedStep;
  index: number;
  isLast: boolean;
  isSelected: boolean;
  height: number;
  handlers: RowHandlers;
}

export function StepCard({
  step,
  index,
  isLast,
  isSelected,
  height,
  handlers,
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
      style={[
        cardStyles.card,
        styles.row,
        {height},
        isSelected && cardStyles.selected,
      ]}>
      <Touchable
        aria-label={formatStepLabel(step, index + 1)}
        aria-selected={isSelected}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => handlers.onEdit(step.id)}
        style={styles.summary}>
        <ThreeLineSummary step={step} number={index + 1} />
      </Touchable>
      <Touchable
        aria-label={translate('editor.list.options', {number: index + 1})}
        onPress={() => handlers.onOpenMenu(step.id)}
        style={[styles.rowControl, styles.menuButton]}>
        <EllipsisVertical size={sizes.icon} color={colors.secondaryText} />
      </Touchable>
      <View aria-hidden testID="drag-handle" style={styles.rowControl}>
        <GripVertical size={sizes.icon} color={colors.secondaryText} />
      </View>
    </View>
  );
}
