import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

/** Calls `onAdded` for the last of any new `steps`, once the screen has focus. */
export function useAddedStepEffect(
  steps: {id: string}[],
  onAdded: (stepIndex: number) => void,
): void {
  const isFocused = useIsFocused();
  const knownSteps = useRef(steps);

  useEffect(() => {
    if (isFocused) {
      const knownIds = new Set(knownSteps.current.map(({id}) => id));
      const stepIndex = steps.findLastIndex(({id}) => !knownIds.has(id));
      knownSteps.current = steps;
      if (stepIndex >= 0) {
        onAdded(stepIndex);
      }
    }
  }, [steps, isFocused, onAdded]);
}
