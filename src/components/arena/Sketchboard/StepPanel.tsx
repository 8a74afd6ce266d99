import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {IconButton} from 'components/controls/IconButton';
import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import {StepSummary} from 'components/steps/StepSummary';
import type {StepContent} from 'domain/dressageTest/types';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {formatStepLabel} from 'i18n/format';
import {cardStyles, layoutStyles} from 'theme';

interface Props {
  steps: StepContent[];
  stepIndex: number;
  onSelect(stepIndex: number): void;
  onDrive(): void;
}

export function StepPanel({
  steps,
  stepIndex,
  onSelect,
  onDrive,
}: Props): ReactElement {
  const step = steps.at(stepIndex);
  useAnnouncement(step && formatStepLabel(step, stepIndex + 1));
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
      <View style={[cardStyles.card, layoutStyles.row]}>
        <StepSummary step={step} number={stepIndex + 1} maxTextLines={4} />
        <IconButton
          label={translate('steps.drive')}
          icon={CirclePlay}
          onPress={onDrive}
        />
      </View>
      <View style={layoutStyles.buttonRow}>
        <Button
          label={translate('common.previous')}
          isRepeatable
          icon={ChevronLeft}
          isDisabled={stepIndex === 0}
          onPress={() => onSelect(stepIndex - 1)}
          style={layoutStyles.fill}
        />
        <Button
          variant="primary"
          label={translate('common.next')}
          isRepeatable
          trailingIcon={ChevronRight}
          isDisabled={stepIndex === steps.length - 1}
          onPress={() => onSelect(stepIndex + 1)}
          style={layoutStyles.fill}
        />
      </View>
    </>
  );
}
