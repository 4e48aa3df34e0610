import { z } from 'zod/v3';

export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum([
    'like',
    'comment',
    'reply',
    'mention',
    'follow',
    'meetup_changed',
    'meetup_cancelled',
    'place_approved',
    'place_rejected',
    'under_review',
    'removed',
  ]),
  /** Null when the community itself speaks, so that moderators stay unnamed. */
  actorId: z.string().nullable(),
  targetId: z.string(),
  detail: z.string(),
  read: z.boolean(),
  createdAt: z.number(),
});
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationType = Notification['type'];

/** Follows the actor's name where there is one. */
export const notificationWording: Record<NotificationType, string> = {
  like: 'liked your post',
  comment: 'commented on your post',
  reply: 'replied to your comment',
  mention: 'mentioned you',
  follow: 'started following you',
  meetup_changed: 'changed a meetup you’re going to',
  meetup_cancelled: 'cancelled a meetup you were going to',
  place_approved: 'Your place is now on the map',
  place_rejected: 'Your place is not on the map',
  under_review: 'Hidden until a moderator reviews it',
  removed: 'Removed for breaking the community rules',
};
