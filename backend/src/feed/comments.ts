import { threadOrder, type Comment } from '@porchlight/domain/comments';
import { ownerOf } from '@porchlight/domain/ids';
import type { NotificationType } from '@porchlight/domain/notifications';
import { excerpt } from '@porchlight/domain/text';
import { mentionedMembers } from '../members/handles';
import { notificationOf } from '../notifications/notify';
import { applyEffects } from '../platform/effects';
import { read } from '../platform/firestore';
import { onChange } from '../platform/triggers';

async function notificationsOf(comment: Comment) {
  // Each member hears once, for the closest reason, which is set last.
  const reasons = new Map<string, NotificationType>();
  for (const memberId of await mentionedMembers(comment.text)) {
    reasons.set(memberId, 'mention');
  }
  reasons.set(ownerOf(comment.postId), 'comment');
  if (comment.parentId) {
    reasons.set(ownerOf(comment.parentId), 'reply');
  }
  return Promise.all(
    [...reasons].map(([userId, type]) =>
      notificationOf({
        cause: `comments/${comment.id}`,
        type,
        userId,
        actorId: comment.authorId,
        targetId: comment.postId,
        detail: excerpt(comment.text),
        createdAt: comment.createdAt,
      }),
    ),
  );
}

async function stubOf(comment: Comment) {
  const { id, postId, parentId, createdAt } = comment;
  const parent = parentId
    ? ((await read<Comment>(`comments/${parentId}`)) ?? {
        id: parentId,
        createdAt,
      })
    : null;
  return {
    path: `posts/${postId}/thread/${id}`,
    fields: { key: id },
    initial: { order: threadOrder(comment, parent) },
  };
}

export const onComment = onChange('comments', ({ id }) =>
  applyEffects<Comment>(`comments/${id}`, async comment =>
    comment.status === 'visible' && comment.authorActive
      ? {
          counters: [`posts/${comment.postId}#commentCount`],
          documents: [
            await stubOf(comment),
            ...(await notificationsOf(comment)),
          ],
        }
      : {},
  ),
);
