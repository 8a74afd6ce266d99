import type {ArenaSize} from '../arena/arenaLayout';
import type {Step} from '../steps/types';

export const STAGES = ['draft', 'written', 'reviewed', 'learned'] as const;
export type Stage = (typeof STAGES)[number];

/** The fields of a test that the user edits. */
export interface TestDetails {
  name: string;
  arenaSize: ArenaSize;
  notes?: string;
}

/** A test without its steps. Timestamps are ISO 8601 strings in UTC. */
export interface TestMetadata extends TestDetails {
  id: string;
  stage: Stage;
  createdAt: string;
  /** The last change to the details or the steps. Studying does not change it. */
  updatedAt: string;
  lastStudiedAt?: string;
  importedFromCode?: string;
  /** The steps viewed in Review since the last edit to the steps. */
  reviewedStepIds: string[];
  /** The step at which Review opens. `getResumeIndex` has the default. */
  resumeStepId?: string;
  lastScorePct?: number;
}

export interface DressageTest extends TestMetadata {
  /** In driving order: a step's number is its index plus 1. */
  steps: Step[];
}
