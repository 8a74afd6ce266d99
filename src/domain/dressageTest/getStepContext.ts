import type {StepContext} from '../steps/types';
import type {DressageTest} from './types';

export function getStepContext(
  {arenaSize, steps}: DressageTest,
  stepIndex: number,
): StepContext {
  return {arenaSize, previousSteps: steps.slice(0, stepIndex)};
}
