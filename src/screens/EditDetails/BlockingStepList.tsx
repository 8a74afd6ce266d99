import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {ErrorText} from 'components/layout/ErrorText';
import {Text} from 'components/layout/Text';
import {StepSummary} from 'components/steps/StepSummary';
import type {BlockingStep} from 'domain/dressageTest/changeArenaSize';
import {translate} from 'i18n';
import {formatStepLabel} from 'i18n/format';
import {cardStyles, colors, layoutStyles, sizes} from 'theme';

interface Props {
  blockingSteps: BlockingStep[];
  onOpen(stepId: string): void;
}

export function BlockingStepList({blockingSteps, onOpen}: Props): ReactElement {
  return (
    <View style={layoutStyles.column}>
      <ErrorText message={translate('tests.arenaChange.blockedTitle')} />
      {blockingSteps.map(({step, stepIndex, missingLetters}) => {
        const reason =
          missingLetters.length > 0
            ? translate('tests.arenaChange.missingMarkers', {
                letters: missingLetters.join(', '),
              })
            : translate('tests.arenaChange.beyondLength');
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
