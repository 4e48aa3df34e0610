import { notificationSchema } from '@porchlight/domain/notifications';
import { authFor } from '../../mobile/src/api/auth';
import type { Firebase } from '../../mobile/src/api/firebase';
import { listen } from '../../mobile/src/api/listen';
import { unreadNotifications } from '../../mobile/src/api/notifications';
import { pageOf } from '../../mobile/src/api/sources';
import type { PushService } from '../../mobile/src/device/pushService';
import { parseRow } from '../../mobile/src/store/live/parseRow';
import { logFailure } from '../../mobile/src/utils/errors';

/** Emits what arrives while the app is open. Its query is the bell's own, so it costs no further reads. */
export function createLocalPushService(firebase: Firebase): PushService {
  const { memberId } = authFor(firebase);
  const signedIn = () => firebase.auth.authStateReady().then(memberId);

  return {
    register: async () => `local:${await signedIn()}`,

    onMessage(handler) {
      let seenUpTo: number | undefined;
      const listening = signedIn().then(me =>
        listen(firebase, pageOf(unreadNotifications(me ?? '')), {
          onError: logFailure('listening for notifications'),
          onDocuments(documents) {
            const unread = documents.flatMap(
              each => parseRow(notificationSchema, each) ?? [],
            );
            unread
              .filter(({ createdAt }) => createdAt > (seenUpTo ?? Infinity))
              .reverse()
              .forEach(each => handler(each));
            seenUpTo = Math.max(seenUpTo ?? 0, unread[0]?.createdAt ?? 0);
          },
        }),
      );
      return () => {
        listening
          .then(stop => stop())
          .catch(logFailure('listening for notifications'));
      };
    },
  };
}
