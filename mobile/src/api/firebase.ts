import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryLocalCache,
  memoryLruGarbageCollector,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { MEGABYTE } from '@porchlight/domain/limits';

export type Firebase = { auth: Auth; db: Firestore; functions: Functions };

export function connectFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
): Firebase {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, {
      // Each new query scans the SDK's own cache, which would otherwise grow to 40 MB.
      localCache: memoryLocalCache({
        garbageCollector: memoryLruGarbageCollector({
          cacheSizeBytes: MEGABYTE,
        }),
      }),
    }),
    functions: getFunctions(app),
  };
}

/** On a phone the SDK does not hear that the network is back, and would wait out its back-off. */
export async function reconnect({ db }: Firebase) {
  await disableNetwork(db);
  await enableNetwork(db);
}
