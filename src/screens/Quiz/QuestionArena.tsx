import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Arena} from 'components/arena/Arena';
import {ArenaTapArea} from 'components/arena/Arena/ArenaTapArea';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import {MarkerPicker} from 'components/arena/MarkerPicker';
import {StepLayers} from 'components/arena/StepLayers';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {layoutStyles} from 'theme';

import type {QuizViewModel} from './useQuizViewModel';

/** The letters overlap in a lower frame, which a tall keyboard can leave on a small phone. */
const MIN_FRAME_HEIGHT = 100;

interface Props {
  quiz: QuizViewModel;
  isRevealed: boolean;
}

/** A revealed step has no letter buttons, since they would cover its halts and the carriage. */
export function QuestionArena({quiz, isRevealed}: Props): ReactElement {
  const {test, steps, mode, stepIndex} = quiz;
  const [frameSize, handleLayout] = useLayoutSize();
  const isTooSmall =
    mode === 'type' && frameSize && frameSize.height < MIN_FRAME_HEIGHT;
  const hasLetterButtons = mode === 'tap' && !isRevealed;

  return (
    <View onLayout={handleLayout} style={layoutStyles.fill}>
      {!isTooSmall && (
        <Arena arenaSize={test.arenaSize} hidesLetters={hasLetterButtons}>
          {isRevealed ? (
            <StepLayers
              steps={steps}
              stepIndex={stepIndex}
              driveCount={quiz.driveCount}
            />
          ) : (
            <LineLayer steps={steps.slice(0, stepIndex)} variant="history" />
          )}
          {hasLetterButtons ? (
            <MarkerPicker
              selectedLetters={quiz.given}
              onPick={quiz.addLetter}
            />
          ) : (
            <ArenaTapArea onTap={quiz.driveStep} />
          )}
        </Arena>
      )}
    </View>
  );
}
