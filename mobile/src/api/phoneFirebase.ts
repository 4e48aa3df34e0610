import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import type { KeyValueStorage } from '../device/basics';
import { connectFirebase, type Firebase } from './firebase';

/** Firebase with a sign-in that outlasts a restart of the app. */
export const connectPhoneFirebase = (
  options: FirebaseOptions,
  storage: KeyValueStorage,
): Firebase => connectFirebase(options, getReactNativePersistence(storage));
