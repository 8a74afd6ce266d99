import type {ArenaSize} from '../arena/arenaLayout';
import type {StepContent} from '../dressageTest/types';

/** Where a step goes, without its words or its line style. */
export type StepRoute = Pick<StepContent, 'markers' | 'gait' | 'path'>;

export interface StepContext {
  arenaSize: ArenaSize;
  /** Every step before this one, in driving order. */
  previousSteps: StepRoute[];
}

export type SuggestText = (step: StepRoute, context: StepContext) => string;
