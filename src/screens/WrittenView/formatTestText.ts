import type {DressageTest, StepContent} from 'domain/dressageTest/types';
import {translate} from 'i18n';
import {formatArena, formatMarkers} from 'i18n/format';

const CONTINUATION_INDENT = '   ';

function joinLines(lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatStepText(
  {markers, text, gait, notes}: StepContent,
  stepIndex: number,
): string {
  return joinLines([
    translate('study.written.stepLine', {
      number: stepIndex + 1,
      markers: formatMarkers(markers),
      gait: translate(`steps.gait.${gait}`),
    }),
    text,
    notes && `${translate('study.written.notesPrefix')} ${notes}`,
  ]).replace(/\n/g, `\n${CONTINUATION_INDENT}`);
}

/** Returns the written page as plain text, with no columns, since most apps show it in a proportional font. */
export function formatTestText(test: DressageTest): string {
  return [
    joinLines([test.name, formatArena(test.arenaSize), test.notes]),
    ...test.steps.map(formatStepText),
  ].join('\n\n');
}
