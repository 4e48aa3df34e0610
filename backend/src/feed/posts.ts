import { urlsOf } from '@porchlight/domain/media';
import type { Post } from '@porchlight/domain/posts';
import { excerpt } from '@porchlight/domain/text';
import { discardMedia } from '../media/discards';
import { mentionedMembers } from '../members/handles';
import { notificationOf } from '../notifications/notify';
import { tellThoseGoing } from '../places/meetupNews';
import { applyEffects } from '../platform/effects';
import { matching } from '../platform/firestore';
import { deleteAll } from '../platform/pages';
import { onChange } from '../platform/triggers';
import { syncItem } from './fanOut';

async function effectsOf(post: Post) {
  const { id, authorId, authorActive, meetup, createdAt } = post;
  if (post.status !== 'visible') {
    return {};
  }
  const mentions = (await mentionedMembers(post.text)).map(userId =>
    notificationOf({
      cause: `posts/${id}`,
      type: 'mention',
      userId,
      actorId: authorId,
      targetId: id,
      detail: excerpt(post.text),
      createdAt,
    }),
  );
  return {
    counters: [`users/${authorId}#postCount`],
    documents: [
      authorActive &&
        post.kind === 'photo' && {
          path: `grid/${id}`,
          fields: { createdAt: new Date(createdAt) },
        },
      authorActive &&
        meetup?.cancelled === false && {
          path: `meetups/${id}`,
          fields: { startsAt: new Date(meetup.startsAt) },
        },
      ...(await Promise.all(mentions)),
    ],
  };
}

export const onPost = onChange<Post>(
  'posts',
  async ({ id, before, after, touches }) => {
    if (touches()) {
      await syncItem('posts', id);
    }
    if (touches('text', 'status', 'authorActive', 'meetup')) {
      await applyEffects(`posts/${id}`, effectsOf);
    }
    if (before && touches('meetup')) {
      await tellThoseGoing(before, after);
    }
    if (after?.status === 'removed' && touches('status')) {
      await tellThoseGoing(after);
    }
    if (before && !after) {
      await discardMedia(
        { targetType: 'post', targetId: id },
        before.media.flatMap(urlsOf),
      );
      for (const collection of ['comments', 'likes', 'rsvps']) {
        await deleteAll(matching(collection, 'postId', id));
      }
    }
  },
);
