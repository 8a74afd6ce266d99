import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/layout/Text';
import {GaitSummary} from 'components/steps/GaitSummary';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {formatMarkers} from 'i18n/format';
import {formatStepText, formatStepWithNotes} from 'i18n/formatStep';

import {styles} from './styles';

interface Props {
  step: ResolvedStep;
  number: number;
  /** Shows the gait summary beside the text instead of under it. */
  hasGaitColumn: boolean;
}

export function StepRow({step, number, hasGaitColumn}: Props): ReactElement {
  const gaitSummary = <GaitSummary step={step} color="pageSecondaryText" />;
  return (
    <View
      accessible
      aria-label={formatStepWithNotes(step, number)}
      style={styles.row}>
      <View style={styles.leadingColumns}>
        <Text color="arenaLetter" style={styles.number}>
          {number}
        </Text>
        <Text variant="markers" color="pageAccent" style={styles.markers}>
          {formatMarkers(step.markers)}
        </Text>
      </View>
      <View style={styles.textColumn}>
        <Text variant="strong" color="pageText">
          {formatStepText(step)}
        </Text>
        {!hasGaitColumn && gaitSummary}
        {step.notes !== undefined && (
          <View style={styles.stepNotes}>
            <Text variant="caption" color="pageText">
              {step.notes}
            </Text>
          </View>
        )}
      </View>
      {hasGaitColumn && <View style={styles.gaitColumn}>{gaitSummary}</View>}
    </View>
  );
}
