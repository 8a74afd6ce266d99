import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/layout/Text';
import type {StepContent} from 'domain/dressageTest/types';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {layoutStyles} from 'theme';

import {styles} from './styles';

/** A longer text is a paragraph, and would take more than two lines of a phone as a title. */
const MAX_TITLE_LENGTH = 50;

interface Props {
  step: StepContent;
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
          {translate(`steps.gait.${step.gait}`)}
        </Text>
      </View>
      <Text
        variant={
          step.text.length > MAX_TITLE_LENGTH ? paragraphVariant : titleVariant
        }
        isCentered={isLarge}>
        {step.text}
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
