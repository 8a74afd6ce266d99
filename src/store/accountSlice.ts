import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Account} from 'repositories/accountRepository';

interface AccountState {
  isLoaded: boolean;
  /** Undefined while signed out. */
  email?: string;
}

const initialState: AccountState = {isLoaded: false};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (_state, {payload}: PayloadAction<Account>) => ({
      isLoaded: true,
      email: payload.email,
    }),
    signedOut: () => ({isLoaded: true}),
  },
  selectors: {
    selectIsSignedIn: state => state.email !== undefined,
  },
});

export const {signedIn, signedOut} = accountSlice.actions;
export const {selectIsSignedIn} = accountSlice.selectors;
