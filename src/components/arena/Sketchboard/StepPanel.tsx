import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from 'components/controls/Button';
import {IconButton} from 'components/controls/IconButton';
import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {formatStepWithNotes} from 'i18n/formatStep';
import {layoutStyles, spacing} from 'theme';

import {DrivenGait} from './DrivenGait';
import {StepCaption} from './StepCaption';
import {StepPosition} from './StepPosition';
import type {SketchboardState} from './useSketchboard';

export function StepPanel({board}: {board: SketchboardState}): ReactElement {
  const {steps, stepIndex, drivenPart, selectStep} = board;
  const step = steps.at(stepIndex);
  useAnnouncement(step && formatStepWithNotes(step, stepIndex + 1));
  if (!step) {
    return (
      <Panel>
        <Text color="secondaryText" isCentered>
          {translate('sketchboard.noSteps')}
        </Text>
      </Panel>
    );
  }
  return (
    <>
      <Panel style={styles.card}>
        <StepCaption step={step} number={stepIndex + 1}>
          {drivenPart ? (
            <DrivenGait gait={drivenPart.gait} />
          ) : (
            <StepPosition board={board} />
          )}
          <IconButton
            label={translate('steps.drive')}
            icon={CirclePlay}
            onPress={board.driveStep}
          />
        </StepCaption>
      </Panel>
      <View style={layoutStyles.buttonRow}>
        <Button
          label={translate('common.previous')}
          isRepeatable
          icon={ChevronLeft}
          isDisabled={stepIndex === 0}
          onPress={() => selectStep(stepIndex - 1)}
          style={layoutStyles.fill}
        />
        <Button
          variant="primary"
          label={translate('common.next')}
          isRepeatable
          trailingIcon={ChevronRight}
          isDisabled={stepIndex === steps.length - 1}
          onPress={() => selectStep(stepIndex + 1)}
          style={layoutStyles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 0, paddingRight: spacing.xs, paddingBottom: spacing.sm},
});
