import isEqual from 'fast-deep-equal';
import {useState} from 'react';

import {
  findDetailsProblems,
  normalizeDetails,
} from 'domain/dressageTest/testDetails';
import type {TestDetails} from 'domain/dressageTest/types';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from 'domain/limits';
import {translate} from 'i18n';

export interface DetailsForm {
  details: TestDetails;
  nameError?: string;
  notesError?: string;
  hasChanges: boolean;
  changeDetails(changes: Partial<TestDetails>): void;
  /** Returns whether the details are valid, and shows their errors from now on. */
  validate(): boolean;
}

export function useDetailsForm(initialDetails: TestDetails): DetailsForm {
  const [details, setDetails] = useState(initialDetails);
  const [showsErrors, setShowsErrors] = useState(false);
  const problems = findDetailsProblems(details);
  const {name, notes} = showsErrors ? problems : {};

  return {
    details,
    nameError:
      name &&
      translate(
        name === 'required' ? 'tests.form.nameRequired' : 'common.tooLong',
        {limit: MAX_NAME_LENGTH},
      ),
    notesError: notes && translate('common.tooLong', {limit: MAX_NOTES_LENGTH}),
    hasChanges: !isEqual(
      normalizeDetails(details),
      normalizeDetails(initialDetails),
    ),
    changeDetails: changes => setDetails(current => ({...current, ...changes})),
    validate: () => {
      setShowsErrors(true);
      return Object.keys(problems).length === 0;
    },
  };
}
