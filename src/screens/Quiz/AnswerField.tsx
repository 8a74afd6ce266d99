import {useEffect, useRef, type ReactElement} from 'react';
import {View, type TextInput} from 'react-native';

import {TextField} from 'components/controls/TextField';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import type {QuizViewModel} from './useQuizViewModel';

/** Stays mounted and editable while an answer is revealed, or the keyboard would close. */
export function AnswerField({quiz}: {quiz: QuizViewModel}): ReactElement {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    inputRef.current?.focus();
  }, [quiz.stepIndex]);

  return (
    <View style={layoutStyles.fill}>
      <TextField
        ref={inputRef}
        label={translate('study.quiz.answer')}
        isLabelInline
        value={quiz.input.text}
        onChangeText={quiz.changeText}
        onSubmitEditing={quiz.advanceQuiz}
        submitBehavior="submit"
        // The web renderer reads only the older name of `submitBehavior`.
        blurOnSubmit={false}
        returnKeyType="go"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
      />
    </View>
  );
}
