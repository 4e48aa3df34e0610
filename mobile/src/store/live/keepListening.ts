import { MINUTE, SECOND } from '@porchlight/domain/limits';
import type { PlainDocument } from '@porchlight/domain/plain';
import type { Firebase } from '../../api/firebase';
import { listen } from '../../api/listen';
import { isDenial } from '../../api/problems';
import type { QuerySpec } from '../../api/sources';
import { logFailure } from '../../utils/errors';
import { backOff, type Timer } from '../../utils/timing';
import { health } from '../health';
import type { MemberStore } from '../state';

export const SLOW_AFTER_MS = 6 * SECOND;

export type KeepListening = ReturnType<typeof createListening>;

/** Listeners that report when they are slow, and come back by themselves after a failure. */
export const createListening =
  (firebase: Firebase, store: MemberStore) =>
  (
    target: QuerySpec | string,
    onDocuments: (documents: PlainDocument[]) => void,
    onDenied?: () => void,
  ) => {
    let unsubscribe: () => void;
    let slowTimer: Timer | undefined;
    let retryTimer: Timer | undefined;
    let stalled = false;
    let failures = 0;

    function setStalled(next: boolean) {
      clearTimeout(slowTimer);
      slowTimer = undefined;
      if (next !== stalled) {
        stalled = next;
        store.dispatch(health.actions.stallChanged(next));
      }
    }

    function awaitAnswer() {
      slowTimer ??= setTimeout(() => setStalled(true), SLOW_AFTER_MS);
    }

    function open() {
      awaitAnswer();
      unsubscribe = listen(firebase, target, {
        onOutOfTouch: awaitAnswer,
        onDocuments(documents) {
          failures = 0;
          setStalled(false);
          onDocuments(documents);
        },
        onError(error) {
          // A denial is an answer, though one that a moderator or an unblock can change.
          const denied = isDenial(error);
          const wait = backOff(
            failures++,
            denied ? 4 * SECOND : SECOND,
            MINUTE,
          );
          retryTimer = setTimeout(open, wait);
          setStalled(!denied);
          (denied && onDenied ? onDenied : logFailure('listening'))(error);
        },
      });
    }

    open();
    return () => {
      unsubscribe();
      clearTimeout(retryTimer);
      setStalled(false);
    };
  };
