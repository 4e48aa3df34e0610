import { placeSchema } from '@porchlight/domain/places';
import { placeChanges } from '../../api/places';
import { pageOf, type Cursor } from '../../api/sources';
import { placesChanged, type PlaceFeed } from '../places';
import type { MemberStore } from '../state';
import type { KeepListening } from './keepListening';
import { parseRow } from './parseRow';

type Context = { store: MemberStore; keepListening: KeepListening };

function earliestCursor(store: MemberStore, feed: PlaceFeed) {
  const cursors = Object.values(store.getState().places).map(
    shard => shard.syncedTo[feed],
  );
  return cursors.reduce((a, b) => a && b && (a.order <= b.order ? a : b));
}

/** Reads what has changed on the map since the last visit, page by page, and goes on listening. */
export function syncPlaces(
  { store, keepListening }: Context,
  feed: PlaceFeed,
  onCaughtUp?: () => void,
) {
  const source = placeChanges[feed];
  let stop: () => void;

  function readAfter(cursor?: Cursor) {
    stop = keepListening(pageOf(source, cursor), documents => {
      // A malformed time sorts after all real ones, and cannot serve as a cursor.
      const dated = documents.filter(each => Number.isFinite(each.updatedAt));
      const last = dated.at(-1);
      const upTo = last && { id: last.id, order: Number(last.updatedAt) };
      if (upTo) {
        store.dispatch(
          placesChanged({
            feed,
            upTo,
            changes: documents.map(each => [
              each.id,
              feed === 'approved' ? parseRow(placeSchema, each) : null,
            ]),
          }),
        );
      }
      if (dated.length === source.pageSize) {
        stop();
        readAfter(upTo);
      } else {
        onCaughtUp?.();
      }
    });
  }

  readAfter(earliestCursor(store, feed));
  return () => stop();
}
