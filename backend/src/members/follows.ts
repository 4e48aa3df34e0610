import { otherOfPair, ownerOf } from '@porchlight/domain/ids';
import { bringPosts, syncFollow } from '../feed/backfill';
import { notificationOf } from '../notifications/notify';
import { applyEffects } from '../platform/effects';
import { onChange } from '../platform/triggers';

type Follow = { createdAt: number; askedForMoreAt?: number };

export const onFollow = onChange<Follow>(
  'follows',
  async ({ id, after, touches }) => {
    if (!touches()) {
      await (after?.askedForMoreAt && bringPosts(id, 'bookmark'));
      return;
    }
    const [followerId, followeeId] = [ownerOf(id), otherOfPair(id)];
    await syncFollow(id);
    await applyEffects<Follow>(`follows/${id}`, async follow => ({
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
  },
);
