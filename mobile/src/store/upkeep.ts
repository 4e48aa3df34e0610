import { closeDiscard, discardSchema, dueDiscards } from '../api/discards';
import { memberTable, profileChanges } from '../api/members';
import { logFailure } from '../utils/errors';
import { account } from './account';
import { cache } from './cache';
import { parseRow } from './live/parseRow';
import { outbox } from './outbox/outbox';
import type { Runtime } from './runtime';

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

export const compareClocks = ({ store, call }: Runtime) =>
  call('serverTime', {}).then(({ now }) =>
    store.dispatch(account.actions.clockCompared(now - Date.now())),
  );
