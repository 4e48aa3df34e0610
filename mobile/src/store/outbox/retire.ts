import isEqual from 'fast-deep-equal';
import { addresseeOf, pairId } from '@porchlight/domain/ids';
import { MINUTE, SECOND } from '@porchlight/domain/limits';
import { conversation, inboxTable } from '../../api/messages';
import { postTable, timeline } from '../../api/posts';
import type { ListSource } from '../../api/sources';
import type { Write } from '../../api/writes';
import { cache } from '../cache';
import { health } from '../health';
import { selectMark, selectStoredMark } from '../marks';
import { selectRow } from '../selectors';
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

/** Once listed it must go: when it has slid off the first page, it would pass for new again. */
function isListed(state: State, { act, id }: Write) {
  const { me } = state;
  const entryIn = ({ key }: ListSource) =>
    state.cache.lists[key]?.entries.find(entry => entry.id === id);
  if (act === 'message') {
    const peerId = addresseeOf(id);
    const entry = entryIn(conversation(me, peerId));
    const summary = selectRow(state, inboxTable, pairId(me, peerId));
    return entry && summary && summary.lastMessageAt >= Number(entry.order);
  }
  return (
    act === 'post' && entryIn(timeline(me)) && selectRow(state, postTable, id)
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
        isListed(state, write) ||
        (since &&
          (hasCaughtUp(state, write) || Date.now() - since > LONGEST_WAIT_MS))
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
