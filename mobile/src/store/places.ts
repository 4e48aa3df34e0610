import { createAction, createReducer } from '@reduxjs/toolkit';
import type { Place } from '@porchlight/domain/places';
import type { placeChanges } from '../api/places';
import type { Cursor } from '../api/sources';

export type PlaceFeed = keyof typeof placeChanges;

/** Each shard has its own cursors, so losing one only means reading the map again. */
export type PlaceShard = {
  byId: Record<string, Place>;
  syncedTo: Partial<Record<PlaceFeed, Cursor>>;
};

// A storage row must stay small, so the map is spread over several.
export const PLACE_SHARDS = 16;

const shardOf = (id: string) =>
  Array.from(id).reduce((sum, letter) => sum + letter.charCodeAt(0), 0) %
  PLACE_SHARDS;

export const placesChanged = createAction<{
  feed: PlaceFeed;
  /** Null takes a place off the map. */
  changes: [id: string, place: Place | null][];
  upTo: Cursor;
}>('places/changed');

export const placeShardReducer = (shard: number) =>
  createReducer<PlaceShard>({ byId: {}, syncedTo: {} }, builder =>
    builder.addCase(placesChanged, (state, { payload }) => {
      state.syncedTo[payload.feed] = payload.upTo;
      for (const [id, place] of payload.changes) {
        if (!place) {
          delete state.byId[id];
        } else if (shardOf(id) === shard) {
          state.byId[id] = place;
        }
      }
    }),
  );
