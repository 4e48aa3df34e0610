import { z } from 'zod/v3';
import { mediaRefSchema } from './media';
import { excerpt } from './text';
import { contentSchema } from './visibility';

export const messageSchema = contentSchema.extend({
  // Not stored: the rules close a whole conversation while one side is suspended.
  authorActive: z.boolean().default(true),
  senderId: z.string(),
  text: z.string(),
  media: mediaRefSchema.nullable(),
  sharedPostId: z.string().nullable(),
  sentAt: z.number(),
  readAt: z.number().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** One member's view of a conversation. Its id is theirs paired with the other member's. */
export const inboxEntrySchema = z.object({
  id: z.string(),
  lastMessageAt: z.number(),
  lastMessageId: z.string(),
  preview: z.string(),
  unread: z.number(),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export function previewOf(
  message: Pick<Message, 'text' | 'sharedPostId'>,
): string {
  return (
    excerpt(message.text) || (message.sharedPostId ? 'Shared a post' : 'Photo')
  );
}
