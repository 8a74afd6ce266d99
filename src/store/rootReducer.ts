import {combineSlices} from '@reduxjs/toolkit';

import {settingsSlice} from './settingsSlice';
import {storageSlice} from './storageSlice';
import {testsSlice} from './testsSlice';

export const rootReducer = combineSlices(
  settingsSlice,
  storageSlice,
  testsSlice,
);
