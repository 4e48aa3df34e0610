import { conversationIdOf, pairId } from '@porchlight/domain/ids';
import { previewOf, type Message } from '@porchlight/domain/messages';
import { dataOf, db, isPresent, readAccess } from '../platform/firestore';
import { deleteAll } from '../platform/pages';

const inboxEntry = (memberId: string, peerId: string) =>
  db.doc(`users/${memberId}/inbox/${pairId(memberId, peerId)}`);

const messagesIn = (conversationId: string) =>
  db
    .collection(`conversations/${conversationId}/messages`)
    .where('status', '==', 'visible');

export const unreadFrom = (conversationId: string, senderId: string) =>
  messagesIn(conversationId)
    .where('senderId', '==', senderId)
    .where('readAt', '==', null);

/**
 * Rebuilds a conversation and both inbox entries from its messages, so counts cannot drift.
 * Resolves with false if one of the two accounts is gone.
 */
export function syncConversation(memberId: string, peerId: string) {
  const id = conversationIdOf(memberId, peerId);

  return db.runTransaction(async tx => {
    const sideOf = async (self: string, other: string) => {
      const [access, unread] = await Promise.all([
        readAccess(self, tx),
        tx.get(unreadFrom(id, other).count()),
      ]);
      return {
        entry: inboxEntry(self, other),
        present: isPresent(access),
        open: access?.status === 'active' && !access.hidden.includes(other),
        unread: unread.data().count,
      };
    };
    const [latest, ...sides] = await Promise.all([
      tx.get(messagesIn(id).orderBy('sentAt', 'desc').limit(1)),
      sideOf(memberId, peerId),
      sideOf(peerId, memberId),
    ]);
    const last = dataOf<Message>(latest.docs[0]);
    const lastMessageAt = latest.docs[0]?.get('sentAt');

    const bothPresent = sides.every(({ present }) => present);
    if (last && bothPresent) {
      tx.set(db.doc(`conversations/${id}`), {
        memberIds: id.split('_'),
        lastMessageAt,
      });
    }
    for (const { entry, unread } of sides) {
      if (last && sides.every(({ open }) => open)) {
        tx.set(entry, {
          lastMessageAt,
          lastMessageId: last.id,
          preview: previewOf(last),
          unread,
          hasUnread: unread > 0,
        });
      } else {
        tx.delete(entry);
      }
    }
    return bothPresent;
  });
}

export async function eraseConversation(memberId: string, peerId: string) {
  const ref = db.doc(`conversations/${conversationIdOf(memberId, peerId)}`);
  await deleteAll(ref.collection('messages'));
  await deleteAll(ref.collection('markers'));
  await inboxEntry(memberId, peerId).delete();
  await inboxEntry(peerId, memberId).delete();
  await ref.delete();
}
