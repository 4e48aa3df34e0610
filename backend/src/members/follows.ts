import { otherOfPair, ownerOf } from '@porchlight/domain/ids';
import { syncFollow } from '../feed/fanOut';
import { notificationOf } from '../notifications/notify';
import { applyEffects } from '../platform/effects';
import { onChange } from '../platform/triggers';

export const onFollow = onChange('follows', async ({ id, touches }) => {
  if (!touches()) {
    return;
  }
  const [followerId, followeeId] = [ownerOf(id), otherOfPair(id)];
  await syncFollow(followerId, followeeId);
  await applyEffects<{ createdAt: number }>(`follows/${id}`, async follow => ({
    counters: [
      `users/${followerId}#followingCount`,
      `users/${followeeId}#followerCount`,
    ],
    documents: [
      await notificationOf({
        cause: `follows/${id}`,
        type: 'follow',
        userId: followeeId,
        actorId: followerId,
        targetId: followerId,
        createdAt: follow.createdAt,
      }),
    ],
  }));
});
