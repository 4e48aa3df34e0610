import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  networked: true,
  stalledListeners: 0,
  overBudget: false,
  /** Storage keys whose last save failed. */
  unsaved: [] as string[],
};

export const health = createSlice({
  name: 'health',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.networked = payload;
    },
    stallChanged(state, { payload: stalled }: PayloadAction<boolean>) {
      state.stalledListeners += stalled ? 1 : -1;
    },
    budgetChanged(state, { payload }: PayloadAction<boolean>) {
      state.overBudget = payload;
    },
    savesChanged(state, { payload }: PayloadAction<string[]>) {
      state.unsaved = payload;
    },
  },
  selectors: {
    isOffline: state => !state.networked || state.stalledListeners > 0,
  },
});
