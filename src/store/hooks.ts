import {useIsFocused} from '@react-navigation/native';
import {useDispatch, useSelector, useStore} from 'react-redux';

import type {DressageTest} from 'domain/dressageTest/types';
import type {ResolvedStep} from 'domain/steps/resolveSteps';

import {selectResolvedSteps, selectTest} from './testSelectors';
import type {AppDispatch, RootState} from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore<RootState>;

/** Keeps its last value while another screen covers this one, so that each stroke or edit there renders nothing here. */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  return useAppSelector(
    selector,
    (previous, next) => previous === next || !isFocused,
  );
}

/** The navigator loads the test before it renders a screen that has a `testId`. */
export function useTest(testId: string): DressageTest {
  return useAppSelector(state => selectTest(state, testId));
}

export function useResolvedSteps(testId: string): ResolvedStep[] {
  return useAppSelector(state => selectResolvedSteps(state, testId));
}
