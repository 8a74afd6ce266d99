import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {hasWriteFailed: false},
  reducers: {
    writeSettled(state, action: PayloadAction<{hasFailed: boolean}>) {
      state.hasWriteFailed = action.payload.hasFailed;
    },
  },
});

export const {writeSettled} = storageSlice.actions;
