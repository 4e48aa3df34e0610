import { randomId } from '@porchlight/domain/ids';
import { SECOND } from '@porchlight/domain/limits';
import type { Write } from '../../api/writes';
import type { Attachment } from '../../media/attachment';
import { releaseAttachment, uploadedUrls } from '../../media/upload';
import { logFailure } from '../../utils/errors';
import { backOff, type Timer } from '../../utils/timing';
import { health } from '../health';
import { serverNow } from '../selectors';
import { watch } from '../state';
import { createDelivery, type OutboxContext } from './deliver';
import { outbox, uploads } from './outbox';
import { laneOf } from './policy';
import { retireSentItems } from './retire';

type Lane = { busy: boolean; failures: number; rest?: Timer };

/** Sends what is queued, lane by lane, and never gives up on a passing fault. */
export function startSender(context: OutboxContext) {
  const { store, device, save } = context;
  const deliver = createDelivery(context);
  const lanes = new Map<string, Lane>();
  let stopped = false;

  function run(name: string, attempt: () => Promise<boolean>) {
    const lane = lanes.get(name) ?? { busy: false, failures: 0 };
    if (lane.busy || lane.rest) {
      return;
    }
    lane.busy = true;
    lanes.set(name, lane);
    const finish = (done: boolean) => {
      lane.busy = false;
      if (done || stopped) {
        lanes.delete(name);
        pump();
      } else {
        lane.rest = setTimeout(
          () => wake([lane]),
          backOff(lane.failures++, SECOND, 30 * SECOND),
        );
      }
    };
    attempt().then(finish, (error: unknown) => {
      logFailure('sending')(error);
      finish(false);
    });
  }

  async function removeFromStore(url: string) {
    await device.mediaStore?.remove(url);
    store.dispatch(outbox.actions.urlRemoved(url));
    return true;
  }

  function pump() {
    const state = store.getState();
    if (stopped || !state.health.networked) {
      return;
    }
    for (const item of state.outbox.items) {
      if (item.state === 'queued' || item.state === 'tried') {
        run(laneOf(item.write), () => deliver(item));
      }
    }
    state.outbox.unwantedUrls.forEach(url =>
      run('media', () => removeFromStore(url)),
    );
  }

  function wake(resting: Iterable<Lane> = lanes.values()) {
    for (const lane of resting) {
      clearTimeout(lane.rest);
      lane.rest = undefined;
    }
    pump();
  }

  const stops = [
    retireSentItems(store),
    watch(store, state => state.outbox, pump),
    watch(
      store,
      state => state.health.networked,
      () => wake(),
    ),
    watch(store, health.selectors.isOffline, () => wake()),
  ];
  pump();

  return {
    queue(write: Write, attachments: Attachment[] = []) {
      const queuedAt = serverNow(store.getState());
      store.dispatch(
        outbox.actions.queued({
          id: randomId(),
          write,
          attachments,
          queuedAt,
          state: 'queued',
        }),
      );
      save().catch(logFailure('saving the outbox'));
    },

    retry(id: string) {
      store.dispatch(uploads.actions.restarted(id));
      if (
        store
          .getState()
          .outbox.items.some(item => item.id === id && item.state === 'refused')
      ) {
        store.dispatch(
          outbox.actions.changed({ id, state: 'queued', problem: undefined }),
        );
      }
      wake();
    },

    /** Resolves with false if the item may already have arrived. */
    async discard(id: string) {
      const item = store.getState().outbox.items.find(each => each.id === id);
      if (item?.state !== 'queued' && item?.state !== 'refused') {
        return false;
      }
      store.dispatch(outbox.actions.removed(id));
      store.dispatch(
        outbox.actions.urlsUnwanted(item.attachments.flatMap(uploadedUrls)),
      );
      await Promise.all(
        item.attachments.map(each => releaseAttachment(device, each)),
      );
      return true;
    },

    stop() {
      stopped = true;
      stops.forEach(stop => stop());
      wake();
    },
  };
}
