import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';

import type {RecordStore} from 'repositories/RecordStore';
import {writeSettings} from 'repositories/settingsRepository';
import {removeTestRecords, writeTestChange} from 'repositories/testRepository';

import {settingsChanged} from './settingsSlice';
import {testChanged, testDeleted} from './testsSlice';
import type {AppThunk} from './types';

/** Writes each change to the device as it is dispatched. */
export function createPersistenceMiddleware(
  recordStore: RecordStore,
): Middleware {
  const {middleware, startListening} = createListenerMiddleware();
  startListening({
    actionCreator: testChanged,
    effect: ({payload}) => writeTestChange(recordStore, payload),
  });
  startListening({
    actionCreator: testDeleted,
    effect: ({payload}) => removeTestRecords(recordStore, payload),
  });
  startListening({
    actionCreator: settingsChanged,
    effect: ({payload}) => writeSettings(recordStore, payload),
  });
  return middleware;
}

export function retryWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {recordStore}) => recordStore.flush();
}

export function waitForWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {recordStore}) => recordStore.waitForFlush();
}
