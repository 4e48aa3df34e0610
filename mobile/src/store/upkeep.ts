import isEqual from 'fast-deep-equal';
import { bookmarkIdOf, ownerOf } from '@porchlight/domain/ids';
import { closeDiscard, discardSchema, dueDiscards } from '../api/discards';
import { memberTable, profileChanges } from '../api/members';
import { timeline } from '../api/posts';
import { logFailure } from '../utils/errors';
import { account } from './account';
import { cache } from './cache';
import type { Entry } from './live/mergePage';
import { parseRow } from './live/parseRow';
import { outbox } from './outbox/outbox';
import type { Runtime } from './runtime';
import { watch } from './state';

// What an admitted member's app does in the background.

/** Lets names be cached for good, at the price of one listener. */
export function watchProfileChanges({ store, keepListening, rows }: Runtime) {
  const query = profileChanges(store.getState().cache.profilesCheckedTo);
  return keepListening(query, documents => {
    const stored = store.getState().cache;
    const fresh = documents.filter(
      ({ changedAt }) => Number(changedAt) > stored.profilesCheckedTo,
    );
    if (!fresh[0]) {
      return;
    }
    const mayBeMore =
      stored.profilesCheckedTo > 0 && fresh.length === query.limit;
    const paths = mayBeMore
      ? Object.keys(stored.rows).filter(path =>
          path.startsWith(memberTable.path('')),
        )
      : fresh.map(({ id }) => memberTable.path(id));
    store.dispatch(
      cache.actions.profilesChanged({
        paths,
        upTo: Number(fresh[0].changedAt),
      }),
    );
    rows.review();
  });
}

export function watchDiscards({
  store,
  keepListening,
  firebase,
  me,
  save,
}: Runtime) {
  return keepListening(dueDiscards(me), documents => {
    for (const discard of documents.flatMap(
      each => parseRow(discardSchema, each) ?? [],
    )) {
      store.dispatch(outbox.actions.urlsUnwanted(discard.urls));
      save()
        .then(() => closeDiscard(firebase, me, discard.id))
        .catch(logFailure('closing a discard'));
    }
  });
}

/** Asks for a followed member's earlier posts once the feed has been read down to their bookmark. */
export function watchBookmarks({ store, sender, me }: Runtime) {
  const { key } = timeline(me);
  let reached: Entry[] = [];
  return watch(
    store,
    state => state.cache.lists[key]?.entries,
    (entries = []) => {
      const before = reached;
      reached = entries.filter(({ id }) => id === bookmarkIdOf(ownerOf(id)));
      for (const bookmark of reached) {
        if (!before.some(known => isEqual(known, bookmark))) {
          sender.queue({ act: 'askForEarlierPosts', id: ownerOf(bookmark.id) });
        }
      }
    },
  );
}

export const compareClocks = ({ store, call }: Runtime) =>
  call('serverTime', {}).then(({ now }) =>
    store.dispatch(account.actions.clockCompared(now - Date.now())),
  );
