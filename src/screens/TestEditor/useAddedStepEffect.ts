import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import useLatestCallback from 'use-latest-callback';

import type {Step} from 'domain/dressageTest/types';

/** Calls `onAdded` for the last of any new `steps`, once the screen has focus. */
export function useAddedStepEffect(
  steps: Step[],
  onAdded: (stepIndex: number) => void,
): void {
  const knownSteps = useRef(steps);
  const handleAdded = useLatestCallback(onAdded);

  useFocusEffect(
    useCallback(() => {
      const knownIds = new Set(knownSteps.current.map(({id}) => id));
      const stepIndex = steps
        .map(({id}) => knownIds.has(id))
        .lastIndexOf(false);
      knownSteps.current = steps;
      if (stepIndex >= 0) {
        handleAdded(stepIndex);
      }
    }, [steps, handleAdded]),
  );
}
