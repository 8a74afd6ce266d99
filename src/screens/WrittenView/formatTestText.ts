import type {TestDetails} from 'domain/dressageTest/types';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {translate} from 'i18n';
import {formatArena, formatMarkers} from 'i18n/format';
import {formatGaitSummary, formatStepText} from 'i18n/formatStep';

const CONTINUATION_INDENT = '   ';

function joinLines(lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatStepParagraph(step: ResolvedStep, stepIndex: number): string {
  return joinLines([
    translate('study.written.stepLine', {
      number: stepIndex + 1,
      markers: formatMarkers(step.markers),
      gaitSummary: formatGaitSummary(step),
    }),
    formatStepText(step),
    step.notes && `${translate('study.written.notesPrefix')} ${step.notes}`,
  ]).replace(/\n/g, `\n${CONTINUATION_INDENT}`);
}

/** Returns the written page as plain text, with no columns, since most apps show it in a proportional font. */
export function formatTestText(
  test: TestDetails,
  steps: ResolvedStep[],
): string {
  return [
    joinLines([test.name, formatArena(test.arenaSize), test.notes]),
    ...steps.map(formatStepParagraph),
  ].join('\n\n');
}
