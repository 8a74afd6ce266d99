import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {ErrorText} from 'components/layout/ErrorText';
import {Text} from 'components/layout/Text';
import {StepSummary} from 'components/steps/StepSummary';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {BlockingStep} from 'domain/dressageTest/changeArenaSize';
import {translate} from 'i18n';
import {formatStepLabel} from 'i18n/formatStep';
import {formatFigure} from 'i18n/suggestStepText';
import {cardStyles, colors, layoutStyles, sizes} from 'theme';

interface Props {
  arenaSize: ArenaSize;
  blockingSteps: BlockingStep[];
  onOpen(stepId: string): void;
}

function formatReason(
  {missingLetters, unfittingFigures}: BlockingStep,
  arenaSize: ArenaSize,
): string {
  if (missingLetters.length > 0) {
    return translate('tests.arenaChange.missingMarkers', {
      letters: missingLetters.join(', '),
    });
  }
  return unfittingFigures.length > 0
    ? translate('tests.arenaChange.unfittingFigures', {
        arenaSize,
        count: unfittingFigures.length,
        figures: unfittingFigures.map(formatFigure).join(', '),
      })
    : translate('tests.arenaChange.beyondLength');
}

export function BlockingStepList({
  arenaSize,
  blockingSteps,
  onOpen,
}: Props): ReactElement {
  return (
    <View style={layoutStyles.column}>
      <ErrorText
        message={translate('tests.arenaChange.blockedTitle', {
          arenaSize,
          count: blockingSteps.length,
        })}
      />
      {blockingSteps.map(blockingStep => {
        const {step, stepIndex} = blockingStep;
        const reason = formatReason(blockingStep, arenaSize);
        return (
          <Touchable
            key={step.id}
            aria-label={`${formatStepLabel(step, stepIndex + 1)}. ${reason}`}
            onPress={() => onOpen(step.id)}
            style={[cardStyles.card, layoutStyles.column]}>
            <View style={layoutStyles.row}>
              <StepSummary
                step={step}
                number={stepIndex + 1}
                maxTextLines={1}
              />
              <ChevronRight
                size={sizes.smallIcon}
                color={colors.secondaryText}
              />
            </View>
            <Text variant="caption" color="error">
              {reason}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
