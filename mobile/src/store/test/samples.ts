import { threadOrder } from '@porchlight/domain/comments';
import { addresseeOf, ownerOf } from '@porchlight/domain/ids';
import { freshPost } from '@porchlight/domain/posts';

const content = id => ({
  id,
  key: id,
  authorId: ownerOf(id),
  status: 'visible',
  authorActive: true,
  createdAt: Date.now(),
});

const wording = { kind: 'text', title: '', text: 'Evening', meetup: null };

export const range = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

export const post = (id, fields) => ({
  ...content(id),
  ...freshPost({ id, ...wording }, []),
  ...fields,
});

export const comment = (id, fields) => ({
  ...content(id),
  postId: addresseeOf(id),
  parentId: null,
  text: 'Nice',
  editedAt: null,
  ...fields,
});

export const story = id => ({
  ...content(id),
  media: { type: 'image', url: 'store:story.jpg' },
});

export const message = (id, sentAt = Date.now()) => ({
  ...content(id),
  senderId: ownerOf(id),
  text: 'hi',
  media: null,
  sharedPostId: null,
  sentAt,
  readAt: null,
});

export const member = (id, fields) => ({
  id,
  key: id,
  handle: id,
  displayName: id,
  avatarUrl: null,
  bio: '',
  role: 'member',
  status: 'active',
  underReview: false,
  postCount: 0,
  followerCount: 0,
  followingCount: 0,
  createdAt: 1,
  ...fields,
});

export const access = (id, hidden = []) => ({
  id,
  status: 'active',
  role: 'member',
  hasProfile: true,
  hidden,
  suspensionReason: null,
});

export const photo = id => ({
  id,
  type: 'image',
  file: { name: `${id}.jpg`, bytes: 1000 },
});

export const writes = {
  post: id => ({ act: 'post', id, post: wording }),
  editPost: (id, text) => ({
    act: 'editPost',
    id,
    wording: { title: '', text, meetup: null },
  }),
  comment: id => ({ act: 'comment', id, text: 'Nice', parentId: null }),
  message: id => ({ act: 'message', id, text: 'hi', sharedPostId: null }),
  delete: (targetType, id) => ({ act: 'delete', targetType, id }),
};

/** What the triggers leave behind for posts in Ana's feed. */
export function putInFeed(server, ...posts) {
  server.put('posts', ...posts);
  server.put(
    'users/ana/timeline',
    ...posts.map(({ id, createdAt }) => ({ id, createdAt })),
  );
}

export function putInThread(server, row, parent = null) {
  server.put('comments', row);
  server.put(`posts/${row.postId}/thread`, {
    id: row.id,
    order: threadOrder(row, parent),
  });
}
