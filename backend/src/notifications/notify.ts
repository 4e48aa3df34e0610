import type { Transaction } from 'firebase-admin/firestore';
import type { Notification } from '@porchlight/domain/notifications';
import { namesAnyOf } from '@porchlight/domain/ids';
import type { Derived } from '../platform/effects';
import {
  db,
  fixedId,
  isPresent,
  read,
  readAccess,
} from '../platform/firestore';

type News = Omit<Notification, 'id' | 'read' | 'detail'> & {
  detail?: string;
  /** One cause notifies each member once. */
  cause: string;
};

/** The notification to store, or null where its reader must not hear of it. */
export async function notificationOf({
  cause,
  detail = '',
  createdAt,
  ...news
}: News): Promise<Derived | null> {
  const { userId, actorId, targetId } = news;
  if (userId === actorId) {
    return null;
  }
  const [reader, actor, marker] = await Promise.all([
    readAccess(userId),
    actorId ? readAccess(actorId) : undefined,
    read<{ upTo: number }>(`users/${userId}/markers/notifications`),
  ]);
  if (
    !isPresent(reader) ||
    (actorId && !isPresent(actor)) ||
    namesAnyOf(`${actorId}/${targetId}`, reader.hidden)
  ) {
    return null;
  }
  return {
    path: `notifications/${actorId ?? 'community'}_${fixedId(cause, userId)}`,
    fields: { detail },
    initial: {
      ...news,
      // A restored notification may have been read, and the same marker would fire no trigger again.
      read: Math.floor(createdAt) <= (marker?.upTo ?? 0),
      actorActive: actor?.status !== 'suspended',
      createdAt: new Date(createdAt),
    },
  };
}

/**
 * For news that stands by itself, from within the transaction that causes it.
 * It replaces a notification of the same cause from before `changedAt`.
 */
export async function notify(tx: Transaction, news: News, changedAt = 0) {
  const notification = await notificationOf(news);
  const earlier = notification && (await read<Notification>(notification.path));
  if (notification && (!earlier || earlier.createdAt < changedAt)) {
    const { path, initial, fields } = notification;
    tx.set(db.doc(path), { ...initial, ...fields });
  }
}
