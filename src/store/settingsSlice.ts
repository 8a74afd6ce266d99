import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {DEFAULT_SETTINGS, type Settings} from 'repositories/settingsRepository';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded: (_state, action: PayloadAction<Settings>) => action.payload,
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const {settingsLoaded, settingsChanged} = settingsSlice.actions;
