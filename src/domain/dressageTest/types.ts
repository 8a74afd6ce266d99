import type {ArenaSize} from '../arena/arenaLayout';
import type {LineStyle, Path} from '../path/types';

export const GAITS = [
  'walk',
  'workingTrot',
  'collectedTrot',
  'mediumTrot',
  'extendedTrot',
  'halt',
  'reinBack',
  'other',
] as const;
export type Gait = (typeof GAITS)[number];

export const STAGES = ['draft', 'written', 'reviewed', 'learned'] as const;
export type Stage = (typeof STAGES)[number];

/** The fields of a step that the user edits. */
export interface StepContent extends LineStyle {
  text: string;
  gait: Gait;
  markers: string[];
  notes?: string;
  /** Absent when the step does not travel, such as a halt at one marker. */
  path?: Path;
}

export interface Step extends StepContent {
  id: string;
}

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
  lastScorePct?: number;
}

export interface DressageTest extends TestMetadata {
  /** In driving order: a step's number is its index plus 1. */
  steps: Step[];
}
