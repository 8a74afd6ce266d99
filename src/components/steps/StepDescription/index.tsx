import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {GaitSummary} from 'components/steps/GaitSummary';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {formatMarkers} from 'i18n/format';
import {formatStepText} from 'i18n/formatStep';
import {spacing, textVariants, useScreenClass} from 'theme';

/** A step's markers, gait summary and text in one size and weight, then its notes. */
export function StepDescription({step}: {step: ResolvedStep}): ReactElement {
  const variant = useScreenClass().isShort ? 'strong' : 'heading';
  return (
    <View accessible>
      <View style={styles.markersAndGaits}>
        <Text variant={variant} color="highlight" style={styles.markers}>
          {formatMarkers(step.markers)}
        </Text>
        <GaitSummary step={step} variant={variant} />
      </View>
      <Text variant={variant}>{formatStepText(step)}</Text>
      {step.notes !== undefined && (
        <Text variant="caption" color="secondaryText">
          {step.notes}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  markersAndGaits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  markers: {flexShrink: 1, letterSpacing: textVariants.markers.letterSpacing},
});
