import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/layout/Text';
import {StepBadge} from 'components/steps/StepBadge';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {formatMarkers} from 'i18n/format';
import {formatGaitSummary, formatStepText} from 'i18n/formatStep';
import {layoutStyles, spacing} from 'theme';

interface Props {
  step: ResolvedStep;
  number: number;
  maxTextLines?: number;
  maxMarkerLines?: number;
  /** Shows the gait summary under the text instead of beside the markers. */
  hasGaitLine?: boolean;
}

/** A step's number, markers, gait summary and text. It fills the rest of a row. */
export function StepSummary({
  step,
  number,
  maxTextLines = 2,
  maxMarkerLines = maxTextLines,
  hasGaitLine,
}: Props): ReactElement {
  const gaitSummary = (
    <Text
      variant="caption"
      color="secondaryText"
      numberOfLines={1}
      style={!hasGaitLine && layoutStyles.fill}>
      {formatGaitSummary(step)}
    </Text>
  );
  return (
    <View style={styles.summary}>
      <StepBadge number={number} color={step.color} />
      <View style={layoutStyles.fill}>
        <View style={layoutStyles.row}>
          <Text
            variant="markers"
            color="highlight"
            numberOfLines={maxMarkerLines}
            style={styles.markers}>
            {formatMarkers(step.markers)}
          </Text>
          {!hasGaitLine && gaitSummary}
        </View>
        <Text numberOfLines={maxTextLines}>{formatStepText(step)}</Text>
        {hasGaitLine && gaitSummary}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  markers: {flexShrink: 1},
});
