import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/layout/Text';
import {GaitSummary} from 'components/steps/GaitSummary';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {formatMarkers} from 'i18n/format';
import {formatStepText} from 'i18n/formatStep';
import {useScreenClass} from 'theme';

import {styles} from './styles';

/** A longer text is set as a paragraph, since it would take more than three lines of a phone as a title. */
const MAX_TITLE_LENGTH = 60;

/** The written cue while the drawing is hidden. */
export function LargeTextCue({step}: {step: ResolvedStep}): ReactElement {
  const titleVariant = useScreenClass().isShort ? 'title' : 'display';
  const text = formatStepText(step);
  return (
    <View accessible style={styles.largeText}>
      <Text
        variant={titleVariant}
        color="highlight"
        isCentered
        style={styles.markers}>
        {formatMarkers(step.markers)}
      </Text>
      <GaitSummary step={step} variant="heading" isCentered />
      <Text
        variant={text.length > MAX_TITLE_LENGTH ? 'strong' : titleVariant}
        isCentered>
        {text}
      </Text>
      {step.notes !== undefined && (
        <Text color="secondaryText" isCentered>
          {step.notes}
        </Text>
      )}
    </View>
  );
}
