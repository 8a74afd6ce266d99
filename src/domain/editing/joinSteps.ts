import type {StepContent, StepPart} from '../steps/types';

const ENDS_WITH_PUNCTUATION = /[.,;:!?]$/;

/** Joins two texts as sentences. A blank text is omitted, and so is a repeat. */
function joinTexts(firstText = '', secondText = ''): string | undefined {
  const [first, second] = [firstText.trim(), secondText.trim()];
  const separator = ENDS_WITH_PUNCTUATION.test(first) ? ' ' : '. ';
  return (
    [...new Set([first, second])].filter(Boolean).join(separator) || undefined
  );
}

/** Records the user's Join or Split before the first of `parts`. */
export function chooseBoundary(
  parts: StepPart[],
  chosenBoundary: StepPart['chosenBoundary'],
): StepPart[] {
  return parts.with(0, {...parts[0], chosenBoundary});
}

/** Makes `parts` one whole step under either grouping. */
export function markAsOneStep(parts: StepPart[]): StepPart[] {
  return parts.map((part, index) => ({
    ...part,
    chosenBoundary: index === 0 ? 'split' : 'join',
  }));
}

/** Returns `first` extended by `second`. The result can exceed a step's limits. */
export function joinSteps<T extends StepContent>(
  first: T,
  second: StepContent,
): T {
  return {
    ...first,
    parts: [...first.parts, ...chooseBoundary(second.parts, 'join')],
    typedText: joinTexts(first.typedText, second.typedText),
    notes: joinTexts(first.notes, second.notes),
  };
}
