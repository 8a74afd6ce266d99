import SkipBack from 'lucide-react-native/icons/skip-back';
import type {ReactElement} from 'react';

import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {NoStepsScreen} from 'components/NoStepsScreen';
import {Screen} from 'components/Screen';
import {StepList} from 'components/StepList';
import {StepProgress} from 'components/StepProgress';
import {Text} from 'components/Text';
import {TwoPane} from 'components/TwoPane';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {useScreenClass} from 'theme';

import {CueSwitches} from './CueSwitches';
import {StepControls} from './StepControls';
import {StepCues} from './StepCues';
import {useReviewViewModel} from './useReviewViewModel';

export function ReviewScreen(props: ScreenProps<'Review'>): ReactElement {
  const {isTablet} = useScreenClass();
  const review = useReviewViewModel(props);
  const {allSteps, steps, stepNumbers, currentIndex, cues, selectStep} = review;

  if (steps.length === 0) {
    return (
      <NoStepsScreen
        testId={props.route.params.testId}
        title={translate('study.review.title')}
        message={translate('study.review.noSteps')}
      />
    );
  }

  const number = stepNumbers[currentIndex];
  const showsMissedSteps = props.route.params.stepIds !== undefined;
  const quizLabel = translate(
    showsMissedSteps ? 'study.review.returnToQuiz' : 'study.review.openQuiz',
  );
  const cueSwitches = <CueSwitches cues={cues} onToggle={review.toggleCue} />;
  const sidePane = (
    <>
      {cueSwitches}
      <StepList
        steps={steps}
        stepNumbers={stepNumbers}
        showsNumbersOnly={!cues.showsTextCue}
        selectedIndex={currentIndex}
        onSelect={selectStep}
      />
    </>
  );

  return (
    <Screen>
      <TwoPane side={isTablet && sidePane}>
        <Header
          title={translate('steps.position', {
            number,
            total: allSteps.length,
          })}
          action={
            <IconButton
              label={translate('study.review.restart')}
              icon={SkipBack}
              isDisabled={currentIndex === 0}
              onPress={() => selectStep(0)}
            />
          }
        />
        <StepProgress
          stepColors={steps.map((_step, index) =>
            index <= currentIndex ? 'highlight' : 'raised',
          )}
          currentIndex={currentIndex}
        />
        {showsMissedSteps && (
          <Text variant="label" color="highlight" isCentered>
            {translate('study.review.missedPosition', {
              number: currentIndex + 1,
              total: steps.length,
            })}
          </Text>
        )}
        {!isTablet && cueSwitches}
        <StepCues
          arenaSize={review.arenaSize}
          steps={allSteps}
          stepIndex={number - 1}
          cues={cues}
          driveCount={review.driveCount}
          onDrive={review.driveStep}
        />
        <StepControls
          isFirstStep={currentIndex === 0}
          isLastStep={currentIndex === steps.length - 1}
          canDrive={cues.showsDrawingCue}
          quizLabel={quizLabel}
          onMove={review.moveStep}
          onDrive={review.driveStep}
          onOpenQuiz={review.openQuiz}
        />
      </TwoPane>
    </Screen>
  );
}
