import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { namesAnyOf } from '@porchlight/domain/ids';
import { account } from './account';
import type { Listing } from './live/mergePage';

/** Null is a document that is missing, hidden from this member, or malformed. */
export type StoredRow = {
  value: unknown;
  cached?: boolean;
  outdated?: boolean;
};

export type StoredList = Listing & {
  cached?: boolean;
  denied?: boolean;
  receivedAt: number;
};

/** Only what the server said. Selectors lay the outbox over it. */
export type CacheState = {
  rows: Record<string, StoredRow>;
  lists: Record<string, StoredList>;
  /** Lists that wait for a further page. */
  paging: Record<string, boolean>;
  profilesCheckedTo: number;
};

const initialState: CacheState = {
  rows: {},
  lists: {},
  paging: {},
  profilesCheckedTo: 0,
};

type Received = Partial<Pick<CacheState, 'rows' | 'lists' | 'paging'>> & {
  /** Rows that left their list. They may have been deleted, so they are no longer kept on the phone. */
  doubted?: string[];
};

function assignChanged<Value>(
  draft: Record<string, Value>,
  before: Record<string, Value>,
  next: Record<string, Value> = {},
) {
  for (const [key, value] of Object.entries(next)) {
    // Equal values keep their identity, so that only what changed renders.
    if (!isEqual(before[key], value)) {
      draft[key] = value;
    }
  }
}

export const cache = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    received(state, { payload }: PayloadAction<Received>) {
      const before = original(state);
      assignChanged(state.rows, before.rows, payload.rows);
      assignChanged(state.lists, before.lists, payload.lists);
      assignChanged(state.paging, before.paging, payload.paging);
      payload.doubted?.forEach(path =>
        Object.assign(state.rows[path] ?? {}, { cached: false }),
      );
    },
    listClosed(state, { payload: key }: PayloadAction<string>) {
      delete state.paging[key];
      if (!state.lists[key]?.cached) {
        delete state.lists[key];
      }
    },
    compacted(
      state,
      { payload }: PayloadAction<Pick<CacheState, 'rows' | 'lists'>>,
    ) {
      Object.assign(state, payload);
    },
    authorDropped(
      state,
      { payload }: PayloadAction<{ key: string; authorId: string }>,
    ) {
      const list = state.lists[payload.key];
      if (list) {
        list.entries = list.entries.filter(
          ({ id }) => !namesAnyOf(id, [payload.authorId]),
        );
      }
    },
    profilesChanged(
      state,
      { payload }: PayloadAction<{ paths: string[]; upTo: number }>,
    ) {
      state.profilesCheckedTo = payload.upTo;
      payload.paths.forEach(path =>
        Object.assign(state.rows[path] ?? {}, { outdated: true }),
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(account.actions.accessReceived, (state, { payload }) => {
      for (const records of [state.rows, state.lists]) {
        for (const key of Object.keys(records)) {
          if (namesAnyOf(key, payload?.hidden ?? []) && records[key]?.cached) {
            delete records[key];
          }
        }
      }
    }),
});
