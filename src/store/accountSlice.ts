import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Account} from 'repositories/accountRepository';

interface AccountState {
  isLoaded: boolean;
  /** Undefined while signed out. */
  email?: string;
  /** The last sign-in code that was sent, so that Sign-in can reopen without replacing it. */
  sentCode?: {email: string; expiresAtMs: number};
}

const initialState: AccountState = {isLoaded: false};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signInCodeSent(state, {payload}: PayloadAction<AccountState['sentCode']>) {
      state.sentCode = payload;
    },
    signedIn: (_state, {payload}: PayloadAction<Account>) => ({
      isLoaded: true,
      email: payload.email,
    }),
    signedOut: ({sentCode}) => ({isLoaded: true, sentCode}),
  },
  selectors: {
    selectIsSignedIn: state => state.email !== undefined,
  },
});

export const {signInCodeSent, signedIn, signedOut} = accountSlice.actions;
export const {selectIsSignedIn} = accountSlice.selectors;
