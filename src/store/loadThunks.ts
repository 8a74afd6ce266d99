import type {RecordProblem} from 'repositories/recordFormat';
import {readSettings} from 'repositories/settingsRepository';
import {readSummaries, readTestBody} from 'repositories/testRepository';

import {settingsLoaded} from './settingsSlice';
import {selectIsTestOpen} from './testSelectors';
import {bodyLoaded, summariesFailed, summariesLoaded} from './testsSlice';
import type {AppThunk} from './types';

export type OpenProblem = RecordProblem | 'readFailed';

/** Loads the settings and the list of tests. */
export function loadSettingsAndSummaries(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {recordStore}) => {
    try {
      const [settings, summaryList] = await Promise.all([
        readSettings(recordStore),
        readSummaries(recordStore),
      ]);
      dispatch(settingsLoaded(settings));
      dispatch(summariesLoaded(summaryList));
    } catch {
      dispatch(summariesFailed());
    }
  };
}

/** Loads a test's steps and drawing. Resolves to undefined once the test is open. */
export function openTest(
  testId: string,
): AppThunk<Promise<OpenProblem | undefined>> {
  return async (dispatch, getState, {recordStore}) => {
    if (selectIsTestOpen(getState(), testId)) {
      return undefined;
    }
    try {
      const {value: body, problem} = await readTestBody(
        recordStore,
        getState().tests.summaries[testId],
      );
      if (body) {
        dispatch(bodyLoaded({testId, body}));
      }
      return problem;
    } catch {
      return 'readFailed';
    }
  };
}
