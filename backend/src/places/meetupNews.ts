import { ownerOf } from '@porchlight/domain/ids';
import type { Post } from '@porchlight/domain/posts';
import { notify } from '../notifications/notify';
import { matching } from '../platform/firestore';
import { inPages } from '../platform/pages';

/** Deleting or removing a meetup that is still to come counts as cancelling it. */
export async function tellThoseGoing(before: Post, after?: Post) {
  const meetup = (after ?? before).meetup;
  if (!meetup || before.meetup?.cancelled || meetup.startsAt < Date.now()) {
    return;
  }
  const type =
    after && !meetup.cancelled ? 'meetup_changed' : 'meetup_cancelled';
  await inPages(matching('rsvps', 'postId', before.id), (answers, tx) =>
    Promise.all(
      answers.map(answer =>
        notify(
          tx,
          {
            cause: `meetups/${before.id}/${type}`,
            type,
            userId: ownerOf(answer.id),
            actorId: before.authorId,
            targetId: before.id,
            detail: before.status === 'visible' ? before.title : '',
            createdAt: Date.now(),
          },
          after?.editedAt ?? 0,
        ),
      ),
    ),
  );
}
