import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package's typings describe its browser build, which lacks this export.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
