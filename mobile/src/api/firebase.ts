import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export type Firebase = { auth: Auth; db: Firestore; functions: Functions };

export function connectFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
): Firebase {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}

/** On a phone the SDK does not hear that the network is back, and would wait out its back-off. */
export async function reconnect({ db }: Firebase) {
  await disableNetwork(db);
  await enableNetwork(db);
}
