import {useState, type ComponentProps} from 'react';

import type {TestMenu} from 'components/controls/TestMenu';
import type {DressageTest, Stage} from 'domain/dressageTest/types';
import {getPolylineLength} from 'domain/geometry/polyline';
import {listParts} from 'domain/steps/parts';
import {resolveParts} from 'domain/steps/resolveParts';
import type {Step} from 'domain/steps/types';
import {getResumeIndex} from 'domain/study/getResumeIndex';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useFocusedSelector} from 'store/hooks';
import {selectTest, selectTestBody} from 'store/testSelectors';
import {testDeleted} from 'store/testsSlice';
import {duplicateTest} from 'store/testThunks';

export type TestScreenName =
  | 'TestSketchboard'
  | 'WrittenView'
  | 'Share'
  | 'TestEditor'
  | 'Review'
  | 'Quiz';

const NEXT_SCREEN_NAMES: Record<Stage, TestScreenName> = {
  draft: 'TestSketchboard',
  written: 'Review',
  reviewed: 'Quiz',
  learned: 'Quiz',
};

function getNextAction(
  test: DressageTest,
  drawnSteps: Step[],
): {label: string; screenName: TestScreenName} {
  if (test.stage === 'draft' && drawnSteps.length > 0) {
    return {
      label: translate('tests.detail.continueDrawing'),
      screenName: 'TestSketchboard',
    };
  }
  if (getResumeIndex(test) > 0) {
    return {
      label: translate('tests.detail.continueReview'),
      screenName: 'Review',
    };
  }
  return {
    label: translate(`tests.detail.nextAction.${test.stage}`),
    screenName: NEXT_SCREEN_NAMES[test.stage],
  };
}

interface TestDetailViewModel {
  test: DressageTest;
  drawnSteps: Step[];
  lengthM: number;
  mainAction: {label: string; onPress(): void};
  menuProps: ComponentProps<typeof TestMenu>;
  openMenu(): void;
  openScreen(screenName: TestScreenName): void;
}

export function useTestDetailViewModel({
  navigation,
  route,
}: ScreenProps<'TestDetail'>): TestDetailViewModel {
  const {testId} = route.params;
  const dispatch = useAppDispatch();
  const test = useFocusedSelector(state => selectTest(state, testId));
  const drawnSteps = useFocusedSelector(
    state => selectTestBody(state, testId).drawing.steps,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const lengthM = resolveParts(listParts(test.steps), test.arenaSize).reduce(
    (sumM, part) => sumM + getPolylineLength(part.points),
    0,
  );
  const openScreen = (screenName: TestScreenName): void =>
    navigation.navigate(screenName, {testId});
  const {label, screenName: nextScreenName} = getNextAction(test, drawnSteps);

  return {
    test,
    drawnSteps,
    lengthM: Math.round(lengthM),
    mainAction: {label, onPress: () => openScreen(nextScreenName)},
    menuProps: {
      test: isMenuOpen ? test : undefined,
      onClose: () => setIsMenuOpen(false),
      onEdit: () => navigation.navigate('EditDetails', {testId}),
      onDuplicate: () => dispatch(duplicateTest(testId)),
      onDelete: () => {
        navigation.goBack();
        dispatch(testDeleted(testId));
      },
    },
    openMenu: () => setIsMenuOpen(true),
    openScreen,
  };
}
