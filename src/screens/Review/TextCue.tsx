import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/layout/Text';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {formatMarkers} from 'i18n/format';
import {formatGaitSummary, formatStepText} from 'i18n/formatStep';
import {layoutStyles} from 'theme';

import {styles} from './styles';

/** A longer text is a paragraph, and would take more than two lines of a phone as a title. */
const MAX_TITLE_LENGTH = 50;

interface Props {
  step: ResolvedStep;
  /** Centred and larger, for when the drawing is hidden. */
  isLarge?: boolean;
}

export function TextCue({step, isLarge}: Props): ReactElement {
  const titleVariant = isLarge ? 'display' : 'title';
  const paragraphVariant = isLarge ? 'heading' : 'strong';
  const detailVariant = isLarge ? 'body' : 'caption';
  return (
    <View accessible style={[styles.stepText, isLarge && styles.largeStepText]}>
      <View
        style={
          isLarge
            ? styles.largeMarkersAndGait
            : [layoutStyles.wrappingRow, styles.markersAndGait]
        }>
        <Text
          variant={titleVariant}
          color="highlight"
          isCentered={isLarge}
          style={styles.markers}>
          {formatMarkers(step.markers)}
        </Text>
        <Text variant={detailVariant} color="secondaryText">
          {formatGaitSummary(step)}
        </Text>
      </View>
      <Text
        variant={
          formatStepText(step).length > MAX_TITLE_LENGTH
            ? paragraphVariant
            : titleVariant
        }
        isCentered={isLarge}>
        {formatStepText(step)}
      </Text>
      {step.notes !== undefined && (
        <Text
          variant={detailVariant}
          color="secondaryText"
          isCentered={isLarge}>
          {step.notes}
        </Text>
      )}
    </View>
  );
}
