import pLimit from 'p-limit';
import { useSyncExternalStore } from 'react';
import { authFor } from '../../../api/auth';
import type { Firebase } from '../../../api/firebase';
import type { Device } from '../../../device/device';
import {
  openRuntime,
  type Clearing,
  type Runtime,
} from '../../../store/runtime';
import { explain, logFailure } from '../../../utils/errors';
import { createRequiredContext } from '../../../utils/requiredContext';

const LAST_MEMBER_KEY = 'porchlight:member';

type SessionState = {
  /** Null when signed out; absent while starting. */
  runtime?: Runtime | null;
  /** Why the member is on the way in again. */
  notice?: string;
  /** Saved work could not be read. Nothing has been overwritten. */
  failure?: unknown;
};

/** Follows who is signed in, and keeps their runtime open. */
export function createSession(firebase: Firebase, device: Device) {
  const auth = authFor(firebase);
  const listeners = new Set<() => void>();
  const inTurn = pLimit(1);
  let state: SessionState = {};

  function set(fields: SessionState) {
    state = { ...state, ...fields };
    listeners.forEach(listener => listener());
  }

  async function switchTo(
    memberId: string | null,
    clearing: Clearing = 'cache',
  ) {
    const { runtime } = state;
    if (runtime?.me === memberId) {
      return;
    }
    if (runtime || !memberId) {
      set({ runtime: null });
      await Promise.all([
        runtime?.close(clearing),
        device.storage.removeItem(LAST_MEMBER_KEY),
      ]);
    }
    if (memberId) {
      set({ runtime: await openRuntime(firebase, device, memberId) });
      await device.storage
        .setItem(LAST_MEMBER_KEY, memberId)
        .catch(logFailure('remembering the member'));
    }
  }

  function follow(findMember: () => Promise<string | null>) {
    inTurn(async () => switchTo(await findMember())).catch(failure =>
      set({ failure }),
    );
  }

  return {
    auth,
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    start() {
      // Firebase's first word can take a minute on a bad network, so the last member opens without it.
      follow(() => device.storage.getItem(LAST_MEMBER_KEY));
      const stop = auth.watchMember(() => follow(async () => auth.memberId()));
      return () => {
        stop();
        inTurn(async () => {
          await state.runtime?.close('nothing');
          state = {};
        }).catch(logFailure('closing the session'));
      };
    },

    /** Keeps the present screen until all the steps are done, though they sign someone in. */
    enter: (steps: () => Promise<void>) =>
      inTurn(async () => {
        set({ notice: undefined });
        await steps().catch((error: unknown) => {
          // The screen is about to change, so the next one has to say what went wrong.
          if (auth.memberId() !== (state.runtime?.me ?? null)) {
            set({ notice: explain(error) });
          }
          throw error;
        });
      }),

    signOut: (clearing: Clearing, notice?: string) =>
      inTurn(async () => {
        set({ notice });
        await Promise.all([switchTo(null, clearing), auth.signOut()]);
      }),
  };
}

export const [SessionContext, useSession] =
  createRequiredContext<ReturnType<typeof createSession>>('Session');

export function useSessionState() {
  const { subscribe, getState } = useSession();
  return useSyncExternalStore(subscribe, getState);
}
