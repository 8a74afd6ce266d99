import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/layout/Text';
import type {StepContent} from 'domain/dressageTest/types';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {formatStepWithNotes} from 'i18n/formatStudy';
import {layoutStyles} from 'theme';

import {styles} from './styles';

interface Props {
  step: StepContent;
  number: number;
  /** Shows the gait beside the text instead of under it. */
  hasGaitColumn: boolean;
}

export const StepRow = memo(
  ({step, number, hasGaitColumn}: Props): ReactElement => {
    const gait = translate(`steps.gait.${step.gait}`);
    return (
      <View
        accessible
        aria-label={formatStepWithNotes(step, number)}
        style={styles.row}>
        <View style={styles.leadingColumns}>
          <Text variant="strong" color="arenaLetter" style={styles.number}>
            {number}
          </Text>
          <Text variant="markers" color="pageAccent" style={layoutStyles.fill}>
            {formatMarkers(step.markers)}
          </Text>
        </View>
        <View style={layoutStyles.fill}>
          <Text variant="strong" color="pageText">
            {step.text}
          </Text>
          {!hasGaitColumn && (
            <Text variant="caption" color="arenaLetter">
              {gait}
            </Text>
          )}
          {step.notes !== undefined && (
            <View style={styles.stepNotes}>
              <Text variant="caption" color="pageText">
                {step.notes}
              </Text>
            </View>
          )}
        </View>
        {hasGaitColumn && (
          <Text color="arenaLetter" style={styles.gaitColumn}>
            {gait}
          </Text>
        )}
      </View>
    );
  },
);
