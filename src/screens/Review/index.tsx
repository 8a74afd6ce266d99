import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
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
import {layoutStyles, useScreenClass} from 'theme';

import {CueSwitches} from './CueSwitches';
import {StepCues} from './StepCues';
import {useReviewViewModel} from './useReviewViewModel';

export function ReviewScreen(props: ScreenProps<'Review'>): ReactElement {
  const {isTablet} = useScreenClass();
  const review = useReviewViewModel(props);
  const {test, steps, stepNumbers, currentIndex, cues, selectStep} = review;

  if (steps.length === 0) {
    return (
      <NoStepsScreen
        testId={test.id}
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
  const nextAction =
    currentIndex === steps.length - 1
      ? {label: quizLabel, onPress: review.openQuiz}
      : {
          label: translate('common.next'),
          trailingIcon: ChevronRight,
          onPress: () => selectStep(currentIndex + 1),
        };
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
            total: test.steps.length,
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
          test={test}
          stepIndex={number - 1}
          cues={cues}
          driveCount={review.driveCount}
          onDrive={review.driveStep}
        />
        <View style={layoutStyles.buttonRow}>
          <Button
            label={translate('common.previous')}
            icon={ChevronLeft}
            isDisabled={currentIndex === 0}
            onPress={() => selectStep(currentIndex - 1)}
            style={layoutStyles.fill}
          />
          {cues.showsDrawingCue && (
            <IconButton
              variant="outlined"
              label={translate('steps.drive')}
              icon={CirclePlay}
              onPress={review.driveStep}
            />
          )}
          <Button variant="primary" {...nextAction} style={layoutStyles.fill} />
        </View>
      </TwoPane>
    </Screen>
  );
}
