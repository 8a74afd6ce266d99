import type {GaitSpan} from 'domain/steps/listGaitSpans';
import type {ResolvedStep} from 'domain/steps/resolveSteps';

import {formatMarkers} from './format';
import {translate} from './index';
import {formatLocation, suggestStepText} from './suggestStepText';

export function formatStepText(step: ResolvedStep): string {
  return step.typedText?.trim() || suggestStepText(step.listMovements());
}

/** "Walk to B" */
export function formatGaitSpan({gait, end}: GaitSpan): string {
  const clause = translate(`steps.gait.${gait}`);
  return end
    ? translate('movement.upTo', {clause, location: formatLocation(end)})
    : clause;
}

/** "Walk to B · Halt · Working trot" */
export function formatGaitSummary({gaitSpans}: ResolvedStep): string {
  return gaitSpans.map(formatGaitSpan).join(' · ');
}

/** What a screen reader says for a step. */
export function formatStepLabel(step: ResolvedStep, number: number): string {
  return [
    translate('steps.number', {number}),
    formatMarkers(step.markers),
    formatGaitSummary(step),
    formatStepText(step),
  ].join(', ');
}

/** What a screen reader says for a step that is shown with its notes. */
export function formatStepWithNotes(
  step: ResolvedStep,
  number: number,
): string {
  return [formatStepLabel(step, number), step.notes].filter(Boolean).join(', ');
}
