import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {PenSample, StopSymbol} from 'components/steps/GaitSymbol';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {formatGaitSpan} from 'i18n/formatStep';
import {spacing, type ColorName, type textVariants} from 'theme';

interface Props {
  step: ResolvedStep;
  color?: ColorName;
  variant?: keyof typeof textVariants;
  isCentered?: boolean;
  /** Shown on the same line, before the first gait. */
  prefix?: ReactNode;
}

/** Every gait, halt and rein back of a step, each with its symbol. It wraps onto further lines. */
export function GaitSummary({
  step,
  color,
  variant = 'label',
  isCentered,
  prefix,
}: Props): ReactElement {
  return (
    <View style={[styles.summary, isCentered && styles.centered]}>
      {prefix}
      {step.gaitSpans.map((span, index) => (
        <View key={index} style={styles.span}>
          {span.gait === 'halt' || span.gait === 'reinBack' ? (
            <StopSymbol kind={span.gait} color={color} />
          ) : (
            <PenSample color={span.color} dash={span.dash} />
          )}
          <Text variant={variant} color={color} style={styles.text}>
            {formatGaitSpan(span)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  centered: {justifyContent: 'center'},
  span: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: {flexShrink: 1},
});
