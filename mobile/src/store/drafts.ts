import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Attachment } from '../media/attachment';

/** Anything being written. Its files are in `attachments`, so that signing out can remove them. */
export type Draft = { attachments?: Attachment[]; [field: string]: unknown };

export const drafts = createSlice({
  name: 'drafts',
  initialState: { byKey: {} as Record<string, Draft> },
  reducers: {
    changed(state, { payload }: PayloadAction<{ key: string; fields: Draft }>) {
      state.byKey[payload.key] = {
        ...state.byKey[payload.key],
        ...payload.fields,
      };
    },
    cleared(state, { payload: key }: PayloadAction<string>) {
      delete state.byKey[key];
    },
  },
});
