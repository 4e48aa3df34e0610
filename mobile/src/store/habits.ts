import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Region } from '../device/map';

const IDS_REMEMBERED = 500;

const remembering = (ids: string[], id: string) =>
  [...ids.filter(each => each !== id), id].slice(-IDS_REMEMBERED);

/** What only this phone knows of its member. */
export const habits = createSlice({
  name: 'habits',
  initialState: {
    heardPostIds: [] as string[],
    reportedCaseIds: [] as string[],
    mapRegion: null as Region | null,
  },
  reducers: {
    heard(state, { payload }: PayloadAction<string>) {
      state.heardPostIds = remembering(state.heardPostIds, payload);
    },
    reported(state, { payload }: PayloadAction<string>) {
      state.reportedCaseIds = remembering(state.reportedCaseIds, payload);
    },
    mapMoved(state, { payload }: PayloadAction<Region>) {
      state.mapRegion = payload;
    },
  },
});
