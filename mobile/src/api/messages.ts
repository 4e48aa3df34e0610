import {
  conversationIdOf,
  messagePath,
  otherOfPair,
  ownerOf,
} from '@porchlight/domain/ids';
import {
  inboxEntrySchema,
  messageSchema,
  type InboxEntry,
  type Message,
} from '@porchlight/domain/messages';
import { memberRef } from './members';
import { list, type Table } from './sources';

export const messageTable: Table<Message> = {
  schema: messageSchema,
  path: messagePath,
  cached: true,
};

export const inboxTable: Table<InboxEntry> = {
  schema: inboxEntrySchema,
  path: id => `users/${ownerOf(id)}/inbox/${id}`,
  cached: true,
};

export const inbox = (me: string) =>
  list({
    collection: `users/${me}/inbox`,
    orderBy: 'lastMessageAt',
    table: inboxTable,
    needs: id => [memberRef(otherOfPair(id))],
    cached: true,
  });

export const unreadConversations = (me: string) =>
  list({
    collection: `users/${me}/inbox`,
    where: [['hasUnread', '==', true]],
    orderBy: 'lastMessageAt',
    pageSize: 10,
    cached: true,
  });

export const conversation = (me: string, peerId: string) =>
  list({
    collection: `conversations/${conversationIdOf(me, peerId)}/messages`,
    where: [['status', '==', 'visible']],
    orderBy: 'sentAt',
    pageSize: 30,
    table: messageTable,
    cached: true,
  });
