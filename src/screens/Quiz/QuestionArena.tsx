import type {ReactElement} from 'react';
import {Keyboard, View} from 'react-native';

import {Arena} from 'components/arena/Arena';
import {ArenaTapArea} from 'components/arena/Arena/ArenaTapArea';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import {MarkerPicker} from 'components/arena/MarkerPicker';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {layoutStyles} from 'theme';

import type {QuizViewModel} from './useQuizViewModel';

/** The letters overlap in a lower frame, which a tall keyboard can leave on a small phone. */
const MIN_FRAME_HEIGHT = 100;

interface Props {
  quiz: QuizViewModel;
  isRevealed: boolean;
}

export function QuestionArena({quiz, isRevealed}: Props): ReactElement {
  const {test, steps, mode, stepIndex} = quiz;
  const step = steps[stepIndex];
  const [frameSize, handleLayout] = useLayoutSize();
  const isTooSmall =
    mode === 'type' && frameSize && frameSize.height < MIN_FRAME_HEIGHT;

  return (
    <View onLayout={handleLayout} style={layoutStyles.fill}>
      {!isTooSmall && (
        <Arena arenaSize={test.arenaSize} hidesLetters={mode === 'tap'}>
          <LineLayer steps={steps.slice(0, stepIndex)} variant="history" />
          {isRevealed && <LineLayer steps={[step]} variant="current" />}
          {mode === 'tap' ? (
            <MarkerPicker
              selectedLetters={isRevealed ? step.markers : quiz.given}
              onPick={quiz.addLetter}
            />
          ) : (
            <ArenaTapArea onTap={() => Keyboard.dismiss()} />
          )}
        </Arena>
      )}
    </View>
  );
}
