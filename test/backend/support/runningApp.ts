import { mock } from 'node:test';
import { randomId } from '@porchlight/domain/ids';
import {
  demoFirebaseOptions,
  LOOPBACK,
} from '../../../dev/emulators/demoProject';
import { openRuntime } from '../../../mobile/src/store/runtime';
import { appSdk, authSdk, sdk } from './clientSdk';
import { openFaultyLink } from './faultyLink';
import { expect, test as base } from './fixtures';

export { expect };

function connectThrough(link, memberId) {
  const app = appSdk.initializeApp(
    { ...demoFirebaseOptions, projectId: process.env.GCLOUD_PROJECT },
    randomId(),
  );
  const db = sdk.getFirestore(app);
  sdk.connectFirestoreEmulator(db, LOOPBACK, link.port, {
    mockUserToken: { sub: memberId, email_verified: true },
  });
  return { db, auth: authSdk.initializeAuth(app) };
}

/** A member's real store and outbox, on a phone whose disk is a map and whose network can fail. */
async function openApp(memberId, link) {
  let disk = new Map();
  let hasNetwork = true;
  let reportNetwork;

  const deviceWith = rows => ({
    storage: {
      getItem: async key => rows.get(key) ?? null,
      setItem: async (key, value) => rows.set(key, value),
      removeItem: async key => rows.delete(key),
    },
    watchNetwork(onChange) {
      reportNetwork = onChange;
      onChange(hasNetwork);
      return () => {};
    },
    files: { locate: async name => name, removeKept: async () => {} },
    mediaStore: {
      async upload({ name }, type) {
        await app.duringUpload(type);
        return { url: `media:${name}`, type };
      },
    },
  });
  const start = () =>
    openRuntime(connectThrough(link, memberId), deviceWith(disk), memberId);

  const app = {
    link,
    runtime: await start(),
    duringUpload: async () => {},
    state: () => app.runtime.store.getState(),
    unsent: () =>
      app.state().outbox.items.filter(({ state }) => state !== 'sent'),

    /** Returns the new item. */
    queue(write, attachments?) {
      app.runtime.sender.queue(write, attachments);
      return app.state().outbox.items.at(-1);
    },

    setOnline(online) {
      hasNetwork = online;
      link.isDown = !online;
      if (!online) {
        link.cut();
      }
      reportNetwork(online);
    },

    /** As if killed: nothing that the old run still does reaches the disk. */
    async stop() {
      await app.runtime.save();
      disk = new Map(disk);
      link.cut();
      await app.runtime.close('nothing');
      await appSdk.deleteApp(app.runtime.firebase.db.app);
    },

    async restart() {
      await app.stop();
      app.runtime = await start();
    },
  };
  return app;
}

export function attachment(type) {
  const id = randomId();
  const part = suffix => ({ name: id + suffix, bytes: 1000 });
  const file =
    type === 'video'
      ? { file: part('.mp4'), durationSec: 10 }
      : { file: part('.jpg') };
  return {
    id,
    type,
    width: 800,
    height: 600,
    thumb: part('-thumb.jpg'),
    ...file,
  };
}

export const test = base.extend({
  /** Ada's app. */
  async app({ ada }, provide) {
    // The app logs each fault that these tests cause.
    const warn = mock.method(console, 'warn', () => {});
    const app = await openApp(ada.id, await openFaultyLink());
    await provide(app);
    await app.stop();
    app.link.close();
    warn.mock.restore();
  },
});
