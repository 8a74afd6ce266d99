import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../limits';
import type {TestDetails} from './types';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** At most three digits, so that a year such as "(2027)" stays part of the name. */
const COPY_SUFFIX = / \(([1-9]\d{0,2})\)$/;

interface DetailsProblems {
  name?: 'required' | 'tooLong';
  notes?: 'tooLong';
}

/** Collapses the whitespace in the name, trims the notes and omits blank ones. */
export function normalizeDetails({
  name,
  arenaSize,
  notes,
}: TestDetails): TestDetails {
  return {
    name: name.trim().replace(/\s+/g, ' '),
    arenaSize,
    notes: notes?.trim() || undefined,
  };
}

export function findDetailsProblems(details: TestDetails): DetailsProblems {
  const {name, notes = ''} = normalizeDetails(details);
  const problems: DetailsProblems = {};
  if (name.length === 0) {
    problems.name = 'required';
  } else if (name.length > MAX_NAME_LENGTH) {
    problems.name = 'tooLong';
  }
  if (notes.length > MAX_NOTES_LENGTH) {
    problems.notes = 'tooLong';
  }
  return problems;
}

/**
 * Appends " (2)", " (3)" and so on when `name` is taken, shortening it so that the suffix fits. A name
 * that has such a suffix counts on from it.
 */
export function getUniqueName(name: string, takenNames: string[]): string {
  const lowerCaseNames = new Set(
    takenNames.map(takenName => takenName.toLowerCase()),
  );
  let uniqueName = name;
  for (
    let copyNumber = Number(COPY_SUFFIX.exec(name)?.[1] ?? 1) + 1;
    lowerCaseNames.has(uniqueName.toLowerCase());
    copyNumber++
  ) {
    const suffix = ` (${copyNumber})`;
    const stem = name
      .replace(COPY_SUFFIX, '')
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .replace(TRAILING_HIGH_SURROGATE, '');
    uniqueName = stem.trimEnd() + suffix;
  }
  return uniqueName;
}
