import { otherOfPair, ownerOf } from '@porchlight/domain/ids';
import { notificationOf } from '../notifications/notify';
import { applyEffects } from '../platform/effects';
import { onChange } from '../platform/triggers';

type Like = { userId: string; postId: string; createdAt: number };

export const onLike = onChange('likes', ({ id }) =>
  applyEffects<Like>(`likes/${id}`, async ({ userId, postId, createdAt }) => ({
    counters: [`posts/${postId}#likeCount`],
    documents: [
      await notificationOf({
        cause: `likes/${id}`,
        type: 'like',
        userId: ownerOf(postId),
        actorId: userId,
        targetId: postId,
        createdAt,
      }),
    ],
  })),
);

export const onRsvp = onChange('rsvps', ({ id }) =>
  applyEffects(`rsvps/${id}`, () => ({
    counters: [`posts/${otherOfPair(id)}#goingCount`],
  })),
);
