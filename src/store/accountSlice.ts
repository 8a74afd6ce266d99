import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Account, SentCode} from 'repositories/accountRepository';
import type {ShareSummary} from 'services/shareApi/types';

/** The fields of `Account` are undefined while signed out. */
interface AccountState extends Partial<Account> {
  isLoaded: boolean;
  /** Lets Sign-in reopen at the code form without replacing the code. */
  sentCode?: SentCode;
}

const initialState: AccountState = {isLoaded: false};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signInCodeSent(state, {payload}: PayloadAction<SentCode>) {
      state.sentCode = payload;
    },
    signedIn: (_state, {payload}: PayloadAction<Account>) => ({
      isLoaded: true,
      ...payload,
    }),
    signedOut: ({sentCode}) => ({isLoaded: true, sentCode}),
    sharesChanged(state, {payload}: PayloadAction<ShareSummary[]>) {
      state.shares = payload;
    },
  },
  selectors: {
    selectIsSignedIn: state => state.email !== undefined,
    selectTestShare: (state, testId: string) =>
      state.shares?.find(share => share.testId === testId),
  },
});

export const {signInCodeSent, signedIn, signedOut, sharesChanged} =
  accountSlice.actions;
export const {selectIsSignedIn, selectTestShare} = accountSlice.selectors;
