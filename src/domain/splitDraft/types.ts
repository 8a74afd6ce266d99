import type {Gait} from '../dressageTest/types';
import type {LineStyle, Path} from '../path/types';
import type {StepContext, SuggestText} from '../steps/types';

export interface DraftRoute {
  markers: string[];
  /** The drawn line. Absent for an added halt or rein back. */
  path?: Path;
  chosenGait?: Gait;
}

/** A proposed step with the user's corrections. What the user has not set is derived on display. */
export interface DraftStep extends DraftRoute, LineStyle {
  typedText?: string;
  /** The steps that were joined into this one. Its suggested text and its Tidy line come from them. */
  parts?: DraftRoute[];
  /** The range of proposals that this step came from. */
  firstProposalIndex: number;
  lastProposalIndex: number;
}

/** The state of Split into steps, stored with the drawing until it is saved as steps. */
export interface SplitDraft {
  /** Identifies each proposal, to detect which parts of the drawing have changed since. */
  proposalKeys: string[];
  steps: DraftStep[];
}

/** `previousSteps` are the test's saved steps. */
export interface DraftContext extends StepContext {
  suggestText: SuggestText;
}
