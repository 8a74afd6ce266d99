import {memo, useEffect, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {StepSummary} from 'components/steps/StepSummary';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {translate} from 'i18n';
import {formatStepLabel} from 'i18n/formatStep';
import {cardStyles, spacing, textVariants} from 'theme';

interface Props {
  steps: ResolvedStep[];
  firstNumber?: number;
  /** Replaces `firstNumber` for `steps` that are not consecutive. */
  stepNumbers?: number[];
  showsNumbersOnly?: boolean;
  selectedIndex: number | undefined;
  onSelect(stepIndex: number): void;
}

interface RowProps {
  step: ResolvedStep;
  index: number;
  number: number;
  height: number;
  isSelected: boolean;
  showsNumberOnly?: boolean;
  onSelect(stepIndex: number): void;
}

const StepRow = memo(
  ({
    step,
    index,
    number,
    height,
    isSelected,
    showsNumberOnly,
    onSelect,
  }: RowProps): ReactElement => (
    <Touchable
      aria-label={
        showsNumberOnly
          ? translate('steps.number', {number})
          : formatStepLabel(step, number)
      }
      aria-selected={isSelected}
      onPress={() => onSelect(index)}
      style={[
        cardStyles.card,
        styles.row,
        {height},
        isSelected && cardStyles.selected,
      ]}>
      {showsNumberOnly ? (
        <Text variant="heading">{translate('steps.number', {number})}</Text>
      ) : (
        <StepSummary step={step} number={number} maxTextLines={1} />
      )}
    </Touchable>
  ),
);

/** The tablet's list beside the arena. It keeps the selected step in view. */
export function StepList({
  steps,
  firstNumber = 1,
  stepNumbers,
  showsNumbersOnly,
  selectedIndex,
  onSelect,
}: Props): ReactElement {
  const listRef = useRef<FlatList<ResolvedStep>>(null);
  const handleSelect = useLatestCallback(onSelect);
  // A fixed height lets the list scroll to a row that it has not rendered.
  const rowHeight =
    2 * textVariants.body.lineHeight * useWindowDimensions().fontScale +
    2 * spacing.md;
  const rowInterval = rowHeight + spacing.sm;
  const scrollIndex =
    selectedIndex !== undefined && selectedIndex < steps.length
      ? selectedIndex
      : undefined;

  useEffect(() => {
    if (scrollIndex !== undefined) {
      listRef.current?.scrollToIndex({index: scrollIndex, viewPosition: 0.5});
    }
  }, [scrollIndex]);

  return (
    <FlatList
      ref={listRef}
      data={steps}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyExtractor={(_step, index) => String(index)}
      getItemLayout={(_steps, index) => ({
        index,
        length: rowInterval,
        offset: rowInterval * index,
      })}
      renderItem={({item, index}) => (
        <StepRow
          step={item}
          index={index}
          number={stepNumbers?.[index] ?? firstNumber + index}
          showsNumberOnly={showsNumbersOnly}
          height={rowHeight}
          isSelected={index === selectedIndex}
          onSelect={handleSelect}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    marginBottom: spacing.sm,
  },
});
