import { commentSchema, type Comment } from '@porchlight/domain/comments';
import { ownerOf, pairId } from '@porchlight/domain/ids';
import { HOUR } from '@porchlight/domain/limits';
import { postSchema, type Post } from '@porchlight/domain/posts';
import { memberRef } from './members';
import {
  keyed,
  list,
  marksTable,
  published,
  type QuerySpec,
  type Table,
} from './sources';

export const postTable: Table<Post> = {
  schema: postSchema,
  cached: true,
  ...keyed('posts', published),
};

export const commentTable: Table<Comment> = {
  schema: commentSchema,
  cached: true,
  ...keyed('comments', published),
};

export const likeTable = marksTable('likes', 'userId', 'postId');
export const rsvpTable = marksTable('rsvps', 'userId', 'postId');

const TILES_PER_PAGE = 24;

const postRef = (id: string) => ({ table: postTable, id });
const likeRef = (me: string, postId: string) => ({
  table: likeTable,
  id: pairId(me, postId),
});

export const timeline = (me: string) =>
  list({
    collection: `users/${me}/timeline`,
    orderBy: 'createdAt',
    needs: id => [postRef(id), memberRef(ownerOf(id)), likeRef(me, id)],
    growsByFollowing: true,
    cached: true,
  });

/** The followed member whose earlier posts the timeline will lack first. */
export const nextBookmark = (me: string): QuerySpec => ({
  collection: `users/${me}/bookmarks`,
  orderBy: 'createdAt',
  limit: 1,
});

export const communityGrid = list({
  collection: 'grid',
  orderBy: 'createdAt',
  pageSize: TILES_PER_PAGE,
  needs: id => [postRef(id), memberRef(ownerOf(id))],
  cached: true,
});

const otherKinds = postSchema.shape.kind.options.filter(
  kind => kind !== 'photo',
);

export const postsBy = (me: string, authorId: string, photos: boolean) =>
  list({
    collection: 'posts',
    where: [
      ['authorId', '==', authorId],
      ['kind', 'in', photos ? ['photo'] : otherKinds],
      ...published,
    ],
    orderBy: 'createdAt',
    table: postTable,
    cached: true,
    ...(photos
      ? { pageSize: TILES_PER_PAGE }
      : { needs: id => [likeRef(me, id)] }),
  });

export const thread = (postId: string) =>
  list({
    collection: `posts/${postId}/thread`,
    orderBy: 'order',
    ascending: true,
    needs: id => [{ table: commentTable, id }, memberRef(ownerOf(id))],
    cached: true,
  });

/** A meetup counts as upcoming for this long after its start, for those who come late. */
export const MEETUP_LENGTH_MS = 2 * HOUR;

export const upcomingMeetups = list({
  collection: 'meetups',
  orderBy: 'startsAt',
  ascending: true,
  pageSize: 60,
  startAfter: () => ({ order: Date.now() - MEETUP_LENGTH_MS }),
  needs: id => [postRef(id)],
  cached: true,
});
