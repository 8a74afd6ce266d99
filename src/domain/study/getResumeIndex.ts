import type {DressageTest} from '../dressageTest/types';

/**
 * Returns the index of the step at which Review opens: the one before the first
 * step that has not been viewed, or 0 when every step has been viewed.
 */
export function getResumeIndex({
  steps,
  reviewedStepIds,
}: Pick<DressageTest, 'steps' | 'reviewedStepIds'>): number {
  const firstUnreviewedIndex = steps.findIndex(
    step => !reviewedStepIds.includes(step.id),
  );
  return Math.max(0, firstUnreviewedIndex - 1);
}
