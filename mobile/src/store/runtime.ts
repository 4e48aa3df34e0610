import { configureStore, Tuple } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { accessSchema } from '@porchlight/domain/account';
import { authFor } from '../api/auth';
import { callerFor } from '../api/call';
import { reconnect, type Firebase } from '../api/firebase';
import { accessPath } from '../api/members';
import type { BasicDevice } from '../device/basics';
import type { MediaDevice } from '../device/media';
import { tidyUp } from '../media/tidyUp';
import { discardAttachment, releaseAttachment } from '../media/upload';
import { logFailure } from '../utils/errors';
import { account } from './account';
import { health } from './health';
import { createListening } from './live/keepListening';
import { createListWatcher } from './live/listWatcher';
import { parseRow } from './live/parseRow';
import { createRowWatcher } from './live/rowWatcher';
import { startSender } from './outbox/sender';
import { openShelf } from './persistence/shelf';
import { selectHidden } from './selectors';
import { restoreReducer, watch, type MemberStore, type State } from './state';

type RuntimeDevice = MediaDevice &
  Pick<BasicDevice, 'storage' | 'watchNetwork'>;

/** What to take off the phone on closing. */
export type Clearing = keyof typeof cleared;

const cleared = {
  nothing: [],
  cache: ['replaceable'],
  everything: ['replaceable', 'precious'],
} as const;

function removeUnsentFiles(device: MediaDevice, { outbox, drafts }: State) {
  return tidyUp([
    ...Object.values(drafts.byKey).flatMap(({ attachments = [] }) =>
      attachments.map(each => discardAttachment(device, each)),
    ),
    ...outbox.items.flatMap(({ attachments, state }) => {
      const mayBePublished = state === 'tried' || state === 'sent';
      return attachments.map(each =>
        (mayBePublished ? releaseAttachment : discardAttachment)(device, each),
      );
    }),
    ...outbox.unwantedUrls.map(async url => device.mediaStore?.remove(url)),
  ]);
}

export type Runtime = Awaited<ReturnType<typeof openRuntime>>;

/** One member's store, listeners and outbox. Another member gets another runtime, so nothing can mix. */
export async function openRuntime(
  firebase: Firebase,
  device: RuntimeDevice,
  me: string,
) {
  const shelf = openShelf(device.storage, me, keys =>
    store.dispatch(health.actions.savesChanged(keys)),
  );
  const store: MemberStore = configureStore({
    reducer: await restoreReducer(me, shelf),
    middleware: () => new Tuple(),
    devTools: false,
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const restoring = persistStore(store, null, () => resolve(restoring));
  });
  const save = () => Promise.all([persistor.flush(), shelf.saveAgain()]);

  const keepListening = createListening(firebase, store);
  const rows = createRowWatcher(store, keepListening);
  const lists = createListWatcher({ store, keepListening, rows });

  let hidden = selectHidden(store.getState());
  function onHiddenChange(next: string[]) {
    rows.restart();
    const unblocked = hidden.some(id => !next.includes(id));
    hidden = next;
    // Their rows were dropped, and a page that has not changed would not bring them again.
    for (const list of lists
      .all()
      .filter(({ source }) => unblocked && source.table)) {
      list.refresh().catch(logFailure('refreshing a list'));
    }
  }

  const stops = [
    rows.close,
    watch(store, selectHidden, onHiddenChange),
    watch(
      store,
      state => state.health.networked,
      networked =>
        networked && reconnect(firebase).catch(logFailure('reconnecting')),
    ),
    device.watchNetwork(connected =>
      store.dispatch(health.actions.networkChanged(connected)),
    ),
    authFor(firebase).watchIdentity(identity =>
      store.dispatch(account.actions.identityReceived(identity)),
    ),
    keepListening(accessPath(me), ([document]) =>
      store.dispatch(
        account.actions.accessReceived(parseRow(accessSchema, document)),
      ),
    ),
  ];
  const sender = startSender({ store, firebase, device, save });

  return {
    me,
    firebase,
    store,
    save,
    keepListening,
    rows,
    lists,
    sender,
    call: callerFor(firebase),
    lostSavedWork: shelf.damaged.length > 0,

    async close(clearing: Clearing) {
      sender.stop();
      lists.all().forEach(list => list.close());
      stops.forEach(stop => stop());
      await save();
      await shelf.close([...cleared[clearing]]);
      if (clearing === 'everything') {
        await removeUnsentFiles(device, store.getState());
      }
    },
  };
}
