import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {RecordStore} from 'repositories/RecordStore';
import type {Services} from 'services/types';

import type {rootReducer} from './rootReducer';

interface StoreDependencies {
  services: Services;
  recordStore: RecordStore;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
