import {configureStore, type Store} from '@reduxjs/toolkit';

import {RecordStore} from 'repositories/RecordStore';
import type {Services} from 'services/types';

import {createPersistenceMiddleware} from './persistence';
import {rootReducer} from './rootReducer';
import {writeSettled} from './storageSlice';
import type {AppDispatch, RootState} from './types';

type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(services: Services): AppStore {
  const recordStore = new RecordStore(services.keyValueStore, hasFailed =>
    store.dispatch(writeSettled({hasFailed})),
  );
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services, recordStore}},
        // Both development checks would visit every point of every open test on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(recordStore)),
  });
  return store;
}
