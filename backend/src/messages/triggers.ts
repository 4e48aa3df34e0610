import { FieldValue } from 'firebase-admin/firestore';
import { addresseeOf, conversationIdOf, ownerOf } from '@porchlight/domain/ids';
import { urlsOf } from '@porchlight/domain/media';
import type { Message } from '@porchlight/domain/messages';
import { discardMedia } from '../media/discards';
import { read } from '../platform/firestore';
import { updateAll } from '../platform/pages';
import { onChange } from '../platform/triggers';
import {
  eraseConversation,
  syncConversation,
  unreadFrom,
} from './conversation';

type Marker = { upTo: number };

const markRead = (readerId: string, senderId: string, { upTo }: Marker) =>
  updateAll(
    unreadFrom(conversationIdOf(readerId, senderId), senderId).where(
      'sentAt',
      '<=',
      new Date(Math.ceil(upTo)),
    ),
    { readAt: FieldValue.serverTimestamp() },
  );

export const onMessage = onChange<Message>(
  'conversations/{parentId}/messages',
  async ({ id, parentId, before, after, touches }) => {
    const [senderId, readerId] = [ownerOf(id), addresseeOf(id)];
    if (before && after?.status === 'visible' && touches('status')) {
      // The reader's marker may have passed it while it was removed, and would not fire again.
      const marker = await read<Marker>(
        `conversations/${parentId}/markers/${readerId}`,
      );
      await (marker && markRead(readerId, senderId, marker));
    }
    if (touches('status')) {
      const bothPresent = await syncConversation(senderId, readerId);
      if (!bothPresent && !before) {
        // An account's deletion cannot find a conversation whose first trigger has not yet run.
        await eraseConversation(senderId, readerId);
      }
    }
    if (before?.media && !after) {
      await discardMedia(
        { targetType: 'message', targetId: id },
        urlsOf(before.media),
      );
    }
  },
);

export const onMessagesRead = onChange<Marker>(
  'conversations/{parentId}/markers',
  async ({ id: readerId, parentId: conversationId, after }) => {
    const senderId = conversationId.split('_').find(id => id !== readerId);
    if (after && senderId) {
      await markRead(readerId, senderId, after);
      await syncConversation(readerId, senderId);
    }
  },
);
