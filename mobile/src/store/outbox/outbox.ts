import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Write } from '../../api/writes';
import type { Attachment } from '../../media/attachment';
import { supersedes } from './policy';

export type OutboxItem<Kind extends Write = Write> = {
  /** Also the id of its receipt on the server. */
  id: string;
  write: Kind;
  attachments: Attachment[];
  queuedAt: number;
  /**
   * A `tried` item may have arrived, so it can no longer be discarded.
   * A `sent` one stays until the server's own data shows it.
   */
  state: 'queued' | 'tried' | 'sent' | 'refused';
  /** Why it was refused, where the cause is known. */
  problem?: string;
  /** For a comment or its deletion: the post's count when it was first tried. */
  countBefore?: number;
};

export const outbox = createSlice({
  name: 'outbox',
  initialState: {
    items: [] as OutboxItem[],
    /** Files that are still to be removed from the MediaStore. */
    unwantedUrls: [] as string[],
  },
  reducers: {
    queued(state, { payload }: PayloadAction<OutboxItem>) {
      state.items = state.items.filter(
        ({ write }) => !supersedes(payload.write, write),
      );
      state.items.push(payload);
    },
    changed(
      state,
      { payload }: PayloadAction<Pick<OutboxItem, 'id'> & Partial<OutboxItem>>,
    ) {
      Object.assign(
        state.items.find(({ id }) => id === payload.id) ?? {},
        payload,
      );
    },
    removed(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
    urlsUnwanted(state, { payload }: PayloadAction<string[]>) {
      state.unwantedUrls = [...new Set([...state.unwantedUrls, ...payload])];
    },
    urlRemoved(state, { payload }: PayloadAction<string>) {
      state.unwantedUrls = state.unwantedUrls.filter(url => url !== payload);
    },
  },
});

/** How far each item's upload is, from 0 to 1. Not stored. */
export const uploads = createSlice({
  name: 'uploads',
  initialState: {} as Record<string, number | 'failed'>,
  reducers: {
    moved(
      state,
      { payload }: PayloadAction<{ id: string; progress: number | 'failed' }>,
    ) {
      // A failure stands through the automatic tries, so that its notice does not flicker.
      if (state[payload.id] !== 'failed' || payload.progress === 1) {
        state[payload.id] = payload.progress;
      }
    },
    restarted(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
  extraReducers: builder =>
    builder.addCase(outbox.actions.removed, (state, { payload }) => {
      delete state[payload];
    }),
});
