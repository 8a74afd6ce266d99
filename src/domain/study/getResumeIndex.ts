import type {DressageTest} from '../dressageTest/types';

/**
 * Returns the index of the step at which Review opens. Without a `resumeStepId`, as in format 1, that
 * is the step before the first one that has not been viewed, or 0 when every step has been viewed.
 */
export function getResumeIndex({
  steps,
  reviewedStepIds,
  resumeStepId,
}: Pick<DressageTest, 'steps' | 'reviewedStepIds' | 'resumeStepId'>): number {
  const resumeIndex =
    resumeStepId === undefined
      ? steps.findIndex(step => !reviewedStepIds.includes(step.id)) - 1
      : steps.findIndex(step => step.id === resumeStepId);
  return Math.max(0, resumeIndex);
}
