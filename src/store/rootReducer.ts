import {combineSlices} from '@reduxjs/toolkit';

import {accountSlice} from './accountSlice';
import {settingsSlice} from './settingsSlice';
import {storageSlice} from './storageSlice';
import {testsSlice} from './testsSlice';
import {undoSlice} from './undoSlice';

export const rootReducer = combineSlices(
  accountSlice,
  settingsSlice,
  storageSlice,
  testsSlice,
  undoSlice,
);
