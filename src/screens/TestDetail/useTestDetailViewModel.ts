import {useMemo, useState, type ComponentProps} from 'react';

import type {TestMenu} from 'components/controls/TestMenu';
import type {Stroke} from 'domain/drawing/types';
import type {DressageTest, Stage} from 'domain/dressageTest/types';
import {getPolylineLength} from 'domain/geometry/polyline';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useAppSelector, useTest} from 'store/hooks';
import {selectTestBody} from 'store/testSelectors';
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

interface TestDetailViewModel {
  test: DressageTest;
  strokes: Stroke[];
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
  const test = useTest(testId);
  const strokes = useAppSelector(
    state => selectTestBody(state, testId).strokes,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const lengthM = useMemo(
    () =>
      test.steps.reduce(
        (sumM, step) => sumM + getPolylineLength(step.path?.points ?? []),
        0,
      ),
    [test.steps],
  );
  const openScreen = (screenName: TestScreenName): void =>
    navigation.navigate(screenName, {testId});
  const hasOnlyStrokes = test.stage === 'draft' && strokes.length > 0;

  return {
    test,
    strokes,
    lengthM: Math.round(lengthM),
    mainAction: {
      label: translate(
        hasOnlyStrokes
          ? 'tests.detail.continueDrawing'
          : `tests.detail.nextAction.${test.stage}`,
      ),
      onPress: () => openScreen(NEXT_SCREEN_NAMES[test.stage]),
    },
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
