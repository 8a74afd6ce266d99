import SkipBack from 'lucide-react-native/icons/skip-back';
import type {ReactElement} from 'react';

import {IconButton} from 'components/controls/IconButton';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {Text} from 'components/layout/Text';
import {TwoPane} from 'components/layout/TwoPane';
import {NoStepsScreen} from 'components/steps/NoStepsScreen';
import {StepList} from 'components/steps/StepList';
import {StepProgress} from 'components/steps/StepProgress';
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
          cues={review.visibleCues}
          onReveal={review.revealCue}
          driveCount={review.driveCount}
          onDrive={review.driveStep}
        />
        <StepControls
          isFirstStep={currentIndex === 0}
          isLastStep={currentIndex === steps.length - 1}
          canDrive={review.visibleCues.showsDrawingCue}
          quizLabel={quizLabel}
          onMove={offset => selectStep(currentIndex + offset)}
          onDrive={review.driveStep}
          onOpenQuiz={review.openQuiz}
        />
      </TwoPane>
    </Screen>
  );
}
