import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {IconButton} from 'components/controls/IconButton';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

interface Props {
  isFirstStep: boolean;
  isLastStep: boolean;
  canDrive: boolean;
  /** The label of the button that replaces Next on the last step. */
  quizLabel: string;
  onMove(offset: -1 | 1): void;
  onDrive(): void;
  onOpenQuiz(): void;
}

export function StepControls({
  isFirstStep,
  isLastStep,
  canDrive,
  quizLabel,
  onMove,
  onDrive,
  onOpenQuiz,
}: Props): ReactElement {
  const nextAction = isLastStep
    ? {label: quizLabel, onPress: onOpenQuiz}
    : {
        label: translate('common.next'),
        trailingIcon: ChevronRight,
        isRepeatable: true,
        onPress: () => onMove(1),
      };
  return (
    <View style={layoutStyles.buttonRow}>
      <Button
        label={translate('common.previous')}
        isRepeatable
        icon={ChevronLeft}
        isDisabled={isFirstStep}
        onPress={() => onMove(-1)}
        style={layoutStyles.fill}
      />
      <IconButton
        variant="outlined"
        label={translate('steps.drive')}
        icon={CirclePlay}
        isDisabled={!canDrive}
        onPress={onDrive}
      />
      <Button variant="primary" {...nextAction} style={layoutStyles.fill} />
    </View>
  );
}
