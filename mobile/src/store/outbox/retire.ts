import isEqual from 'fast-deep-equal';
import { MINUTE, SECOND } from '@porchlight/domain/limits';
import { timeline } from '../../api/posts';
import type { Write } from '../../api/writes';
import { cache } from '../cache';
import { health } from '../health';
import { selectMark, selectStoredMark } from '../marks';
import type { MemberStore, State } from '../state';
import { outbox } from './outbox';

const CHECK_EVERY_MS = 3 * SECOND;
// Long enough for a trigger that starts cold.
const LONGEST_WAIT_MS = MINUTE;

function hasCaughtUp(state: State, { act, id }: Write) {
  return (
    (act === 'like' || act === 'rsvp') &&
    isEqual(selectMark(state, act, id), selectStoredMark(state, act, id))
  );
}

/** Takes sent items out of the outbox once the server's own data can be trusted to show them. */
export function retireSentItems(store: MemberStore) {
  let firstSeen = new Map<string, number>();

  const timer = setInterval(() => {
    const state = store.getState();
    const sent = state.outbox.items.filter(item => item.state === 'sent');
    for (const { id, write } of sent) {
      const since = firstSeen.get(id);
      if (
        since &&
        (hasCaughtUp(state, write) || Date.now() - since > LONGEST_WAIT_MS)
      ) {
        if (write.act === 'follow' && !write.on) {
          // Pages of the feed that are no longer live would not hear of it.
          store.dispatch(
            cache.actions.authorDropped({
              key: timeline(state.me).key,
              authorId: write.id,
            }),
          );
        }
        store.dispatch(outbox.actions.removed(id));
      }
    }
    // Offline, the server's data cannot arrive, so the wait starts over.
    const waiting = health.selectors.isOffline(state) ? [] : sent;
    firstSeen = new Map(
      waiting.map(({ id }) => [id, firstSeen.get(id) ?? Date.now()]),
    );
  }, CHECK_EVERY_MS);

  return () => clearInterval(timer);
}
