import {v4 as generateId} from 'uuid';

import {createStep} from '../steps/parts';
import type {Step} from '../steps/types';
import {getNextStage} from './getNextStage';
import type {DressageTest, TestDetails} from './types';

export interface TestContent extends TestDetails {
  steps: Step[];
  importedFromCode?: string;
}

/** Returns a test with new ids and no study progress. */
export function createTest(
  {name, arenaSize, notes, steps, importedFromCode}: TestContent,
  now: string,
): DressageTest {
  const test: DressageTest = {
    id: generateId(),
    name,
    arenaSize,
    notes,
    importedFromCode,
    stage: 'draft',
    createdAt: now,
    updatedAt: now,
    reviewedStepIds: [],
    steps: steps.map(createStep),
  };
  return {...test, stage: getNextStage(test, 'stepsEdited')};
}
