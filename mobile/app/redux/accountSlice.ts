import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '@village/contract/accounts/user';

export interface AccountState {
  user: User | null;
  /**
   * Whose drafts the device holds. It outlasts an expired session, so that the
   * same person finds them again on signing back in.
   */
  ownerId: string | null;
}

const initialState: AccountState = {user: null, ownerId: null};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountLoaded: (_, {payload}: PayloadAction<AccountState>) => payload,
    userReceived: (_, {payload: user}: PayloadAction<User>) => ({
      user,
      ownerId: user.id,
    }),
    sessionExpired: ({ownerId}) => ({user: null, ownerId}),
    signedOut: () => initialState,
  },
});

export const {accountLoaded, userReceived, sessionExpired, signedOut} =
  accountSlice.actions;
