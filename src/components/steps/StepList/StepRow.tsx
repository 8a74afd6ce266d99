import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {ThreeLineSummary} from 'components/steps/StepSummary/ThreeLineSummary';
import {ROW_GAP} from 'components/steps/StepSummary/useRowHeight';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {translate} from 'i18n';
import {formatStepLabel} from 'i18n/formatStep';
import {cardStyles} from 'theme';

interface Props {
  step: ResolvedStep;
  number: number;
  height: number;
  isSelected: boolean;
  showsNumberOnly?: boolean;
  onPress(): void;
}

export function StepRow({
  step,
  number,
  height,
  isSelected,
  showsNumberOnly,
  onPress,
}: Props): ReactElement {
  const label = showsNumberOnly
    ? translate('steps.number', {number})
    : formatStepLabel(step, number);
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        cardStyles.card,
        styles.row,
        {height},
        isSelected && cardStyles.selected,
      ]}>
      {showsNumberOnly ? (
        <Text variant="heading">{label}</Text>
      ) : (
        <ThreeLineSummary step={step} number={number} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    marginBottom: ROW_GAP,
  },
});
