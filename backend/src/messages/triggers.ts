import { FieldValue } from 'firebase-admin/firestore';
import { addresseeOf, ownerOf } from '@porchlight/domain/ids';
import { urlsOf } from '@porchlight/domain/media';
import type { Message } from '@porchlight/domain/messages';
import { discardMedia } from '../media/discards';
import { updateAll } from '../platform/pages';
import { onChange } from '../platform/triggers';
import { syncConversation, unreadFrom } from './conversation';

export const onMessage = onChange<Message>(
  'conversations/{parentId}/messages',
  async ({ id, before, after, touches }) => {
    if (touches('status')) {
      await syncConversation(ownerOf(id), addresseeOf(id));
    }
    if (before?.media && !after) {
      await discardMedia(
        { targetType: 'message', targetId: id },
        urlsOf(before.media),
      );
    }
  },
);

export const onMessagesRead = onChange<{ upTo: number }>(
  'conversations/{parentId}/markers',
  async ({ id: readerId, parentId: conversationId, after }) => {
    const senderId = conversationId.split('_').find(id => id !== readerId);
    if (!after || !senderId) {
      return;
    }
    await updateAll(
      unreadFrom(conversationId, senderId).where(
        'sentAt',
        '<=',
        new Date(Math.ceil(after.upTo)),
      ),
      { readAt: FieldValue.serverTimestamp() },
    );
    await syncConversation(readerId, senderId);
  },
);
