import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import useLatestCallback from 'use-latest-callback';

import type {Step} from 'domain/dressageTest/types';

/** When the screen regains focus, calls `scrollToStep` for the last step that was added meanwhile. */
export function useScrollToAddedStep(
  steps: Step[],
  scrollToStep: (stepIndex: number) => void,
): void {
  const navigation = useNavigation();
  const stepsAtBlur = useRef(steps);

  const handleBlur = useLatestCallback(() => {
    stepsAtBlur.current = steps;
  });
  const handleFocus = useLatestCallback(() => {
    const knownIds = new Set(stepsAtBlur.current.map(({id}) => id));
    const stepIndex = steps.map(({id}) => knownIds.has(id)).lastIndexOf(false);
    if (stepIndex >= 0) {
      scrollToStep(stepIndex);
    }
  });

  useEffect(
    () => navigation.addListener('blur', handleBlur),
    [navigation, handleBlur],
  );
  useEffect(
    () => navigation.addListener('focus', handleFocus),
    [navigation, handleFocus],
  );
}
