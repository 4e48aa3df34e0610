import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Access } from '@porchlight/domain/account';
import type { Identity } from '../api/auth';

type AccountState = {
  /** Null when the sign-in has no record yet; absent until the server has said. */
  access?: Access | null;
  identity?: Identity;
  /** The server's clock less this phone's. */
  clockOffset: number;
};

const initialState: AccountState = { clockOffset: 0 };

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accessReceived(state, { payload }: PayloadAction<Access | null>) {
      state.access = payload;
    },
    identityReceived(state, { payload }: PayloadAction<Identity>) {
      state.identity = payload;
    },
    clockCompared(state, { payload }: PayloadAction<number>) {
      state.clockOffset = payload;
    },
  },
});
