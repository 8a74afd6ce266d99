import Delete from 'lucide-react-native/icons/delete';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/controls/IconButton';
import {Touchable} from 'components/controls/Touchable';
import {ErrorText} from 'components/layout/ErrorText';
import {Text} from 'components/layout/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {layoutStyles} from 'theme';

import {AnswerSlots} from './AnswerSlots';
import {styles} from './styles';
import type {QuizViewModel} from './useQuizViewModel';

/** The prompt and the slots. An error replaces the prompt, so that the arena's letters do not move. */
export function Question({quiz}: {quiz: QuizViewModel}): ReactElement {
  const {steps, mode, stepIndex, given} = quiz;
  const {problem} = quiz.input;
  const markerCount = steps[stepIndex].markers.length;
  const prompt = translate(`study.quiz.prompt.${mode}`, {count: markerCount});

  useAnnouncement(
    mode === 'tap' && given.length > 0
      ? formatMarkers(given)
      : `${translate('steps.number', {number: stepIndex + 1})}. ${prompt}`,
  );

  return (
    <View style={styles.question}>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          {problem ? (
            <ErrorText
              message={translate(`study.quiz.problem.${problem.kind}`, problem)}
            />
          ) : (
            <Text variant="strong">{prompt}</Text>
          )}
        </View>
        <Touchable
          aria-label={translate('study.quiz.skip')}
          onPress={quiz.skipStep}
          style={styles.skipButton}>
          <Text variant="label" color="highlight">
            {translate('study.quiz.skip')}
          </Text>
        </Touchable>
      </View>
      <View style={layoutStyles.row}>
        <AnswerSlots markerCount={markerCount} given={given} />
        {mode === 'tap' && (
          <IconButton
            label={translate('steps.removeLastMarker')}
            isRepeatable
            icon={Delete}
            isDisabled={given.length === 0}
            onPress={quiz.removeLetter}
          />
        )}
      </View>
    </View>
  );
}
