import type {StepContent} from 'domain/dressageTest/types';

import {formatStepLabel} from './format';

/** What a screen reader says for a step that is shown with its notes. */
export function formatStepWithNotes(step: StepContent, number: number): string {
  return [formatStepLabel(step, number), step.notes].filter(Boolean).join(', ');
}
