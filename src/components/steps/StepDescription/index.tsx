import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {GaitSummary} from 'components/steps/GaitSummary';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {formatMarkers} from 'i18n/format';
import {formatStepText} from 'i18n/formatStep';
import {textVariants, useScreenClass} from 'theme';

/** A step's markers, gait summary and text in one size and weight, then its notes. */
export function StepDescription({step}: {step: ResolvedStep}): ReactElement {
  const {isShort, isWide} = useScreenClass();
  const narrowVariant = isShort ? 'strong' : 'heading';
  const variant = isWide && !isShort ? 'title' : narrowVariant;
  const markers = (
    <Text variant={variant} color="highlight" style={styles.markers}>
      {formatMarkers(step.markers)}
    </Text>
  );
  return (
    <View accessible>
      <GaitSummary step={step} variant={variant} prefix={markers} />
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
  markers: {flexShrink: 1, letterSpacing: textVariants.markers.letterSpacing},
});
