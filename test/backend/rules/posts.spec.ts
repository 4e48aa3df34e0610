import { newOwnedId, pairId } from '@porchlight/domain/ids';
import { DAY, HOUR, limits } from '@porchlight/domain/limits';
import {
  commentTable,
  communityGrid,
  likeTable,
  nextBookmark,
  postsBy,
  postTable,
  rsvpTable,
  thread,
  timeline,
  upcomingMeetups,
} from '../../../mobile/src/api/posts';
import { approvedPlace } from '../support/acts';
import { test } from '../support/fixtures';
import { each, expectRules } from '../support/phones';
import {
  cafe,
  clip,
  photo,
  plan,
  times,
  video,
  writes,
} from '../support/samples';
import { patch } from '../support/stored';

test('the heaviest legal writes fit the limit of 1,000 expressions', async ({
  ada,
  ben,
}) => {
  const family = '👨‍👩‍👧‍👦';
  const text = family.repeat(limits.postText);
  const photos = times(limits.photosPerPost, () => ({
    ...photo(),
    alt: family.repeat(limits.photoDescription),
  }));
  const post = writes.post(ada, { kind: 'photo', text });
  await expectRules({
    allows: {
      post: () => ada.phone.write(post, photos),
      edit: () => ada.phone.write(writes.editPost(post.id, { text })),
      message: () =>
        ada.phone.write(
          writes.message(ada, ben, { text, sharedPostId: post.id }),
          photos,
        ),
    },
  });
});

test('a post carries the media of its kind, within its durations', async ({
  ada,
}) => {
  const post = ([kind, media, title = '']) =>
    ada.phone.write(writes.post(ada, { kind, title }), media);
  await expectRules({
    allows: each(
      {
        text: ['text', []],
        'one photo': ['photo', [photo()]],
        'a video of 60 s': ['video', [video(60)]],
        discussion: ['discussion', [], 'Title'],
        'a take of 2 s': ['voice_take', [clip(2)]],
        'a take of 90 s': ['voice_take', [clip(90)]],
        'a bulletin of 5 min': ['voice_bulletin', [clip(300)], 'News'],
      },
      post,
    ),
    denies: each(
      {
        'an unknown kind': ['poll', []],
        'text with a photo': ['text', [photo()]],
        'text with a title': ['text', [], 'Title'],
        'no photo': ['photo', []],
        'eleven photos': ['photo', times(11, () => photo())],
        'a video as the tenth photo': [
          'photo',
          [...times(9, () => photo()), video()],
        ],
        'a photo of lists': [
          'photo',
          [{ ...photo(), url: ['a'], thumbUrl: ['b'], tint: ['c'] }],
        ],
        'two videos': ['video', [video(), video()]],
        'a video of 61 s': ['video', [video(61)]],
        'a discussion with no title': ['discussion', []],
        'a take of 1 s': ['voice_take', [clip(1)]],
        'a take of 91 s': ['voice_take', [clip(91)]],
        'a bulletin of 301 s': ['voice_bulletin', [clip(301)], 'News'],
        'a bulletin with no headline': ['voice_bulletin', [clip()]],
      },
      post,
    ),
  });
});

test('only its author writes a post, and never its counts or status', async ({
  ada,
  ben,
  mod,
}) => {
  const [id, removed] = [await ada.post('Hello'), await ada.post('Spam')];
  await patch(`posts/${removed}`, { status: 'removed' });
  const edit = writes.editPost(id);
  const postAs = newId =>
    ada.phone.alter({ ...writes.post(ada), id: newId }, { authorId: ada.id });
  await expectRules({
    allows: {
      'a new id': () => postAs(newOwnedId(ada.id)),
      edit: () => ada.phone.write(edit),
      delete: () => ada.phone.write(writes.delete('post', id)),
    },
    denies: {
      ...each(
        {
          'another’s id': newOwnedId(ben.id),
          'an id that names a second member': pairId(
            newOwnedId(ada.id),
            ben.id,
          ),
          'an id too long to comment on': pairId(ada.id, 'a'.repeat(120)),
          'an id too short to share': pairId(ada.id, ''),
          'posting over a removed post': removed,
        },
        postAs,
      ),
      'another author': () =>
        ada.phone.alter(writes.post(ada), { authorId: ben.id }),
      'likes from the start': () =>
        ada.phone.alter(writes.post(ada), { likeCount: 1 }),
      'blank text': () => ada.phone.write(writes.post(ada, { text: ' \n' })),
      'another’s edit': () => ben.phone.write(edit),
      'a moderator’s delete': () => mod.phone.write(writes.delete('post', id)),
      'editing a count': () => ada.phone.alter(edit, { likeCount: 1 }),
      'an unmarked edit': () => ada.phone.alter(edit, { editedAt: null }),
      'editing a removed post': () => ada.phone.write(writes.editPost(removed)),
    },
  });
});

test('a comment belongs to its author and has one level of replies', async ({
  ada,
  ben,
}) => {
  const [postId, otherPost] = [await ada.post('One'), await ada.post('Two')];
  const first = await ben.comment(postId, 'First');
  const reply = await ada.comment(postId, 'Reply', { parentId: first });
  const comment = ([on, parentId = null]) =>
    ben.phone.write(writes.comment(ben, on, { parentId }));
  await expectRules({
    allows: {
      ...each({ comment: [postId], reply: [postId, first] }, comment),
      edit: () => ben.phone.write(writes.editComment(first)),
      delete: () => ben.phone.write(writes.delete('comment', first)),
    },
    denies: {
      ...each(
        {
          'a missing post': [newOwnedId(ada.id)],
          'a reply to a reply': [postId, reply],
          'a reply across posts': [otherPost, first],
        },
        comment,
      ),
      'in another’s name': () => ben.phone.write(writes.comment(ada, postId)),
      'another’s edit': () => ada.phone.write(writes.editComment(first)),
      'another’s delete': () =>
        ada.phone.write(writes.delete('comment', first)),
    },
  });
});

test('a like is its owner’s alone', async ({ ada, ben }) => {
  const postId = await ada.post('Hello');
  await ben.like(postId);
  const id = pairId(ben.id, postId);
  await expectRules({
    allows: {
      read: () => ben.phone.read(likeTable.batch([id])),
      again: () => ben.phone.write(writes.like(postId)),
      unlike: () => ben.phone.write(writes.like(postId, false)),
      'unlike again': () => ben.phone.write(writes.like(postId, false)),
      like: () => ben.phone.write(writes.like(postId)),
    },
    denies: {
      'another’s read': () => ada.phone.read(likeTable.batch([id])),
      'another’s unlike': () => ada.phone.send({ path: likeTable.path(id) }),
      'a second like under another id': () =>
        ben.phone.alter(writes.like(`${postId}x`), { postId }),
      'a missing post': () => ben.phone.write(writes.like(newOwnedId(ada.id))),
    },
  });
});

test('all that hangs on a post closes when it is removed', async ({
  ada,
  ben,
  mod,
}) => {
  const postId = await ada.write(
    writes.meetup(ada, plan(await approvedPlace(ada, mod))),
  );
  const commentId = await ben.comment(postId, 'Nice');
  const attempts = {
    thread: () => ben.phone.list(thread(postId)),
    comments: () => ben.phone.read(commentTable.batch([commentId])),
    comment: () => ben.phone.write(writes.comment(ben, postId)),
    like: () => ben.phone.write(writes.like(postId)),
    going: () => ben.phone.write(writes.rsvp(postId)),
  };
  await expectRules({
    allows: attempts,
    denies: {
      'who is going': () =>
        ben.phone.read({
          collection: 'rsvps',
          where: [['postId', '==', postId]],
        }),
    },
  });
  await patch(postTable.path(postId), { status: 'removed' });
  await expectRules({ denies: attempts });
});

test('members read the shared lists and their own timeline', async ({
  ada,
  ben,
}) => {
  await expectRules({
    allows: each(
      {
        timeline: timeline(ada.id),
        communityGrid,
        upcomingMeetups,
        photos: postsBy(ada.id, ben.id, true),
        'other posts': postsBy(ada.id, ben.id, false),
      },
      ada.phone.list,
    ),
    denies: {
      'another’s timeline': () => ada.phone.list(timeline(ben.id)),
      'another’s bookmarks': () => ada.phone.read(nextBookmark(ben.id)),
    },
  });
});

test('a meetup needs an approved place and a time to come', async ({
  ada,
  ben,
  mod,
}) => {
  const [placeId, pending] = [
    await approvedPlace(ada, mod),
    await ada.suggest(cafe),
  ];
  const meetup = plan(placeId);
  const id = await ada.write(writes.meetup(ada, meetup));
  const cancelled = await ada.write(
    writes.meetup(ada, { ...meetup, cancelled: true }),
  );
  const plain = await ada.post('Hello');
  const create = fields =>
    ada.phone.write(writes.meetup(ada, { ...meetup, ...fields }));
  const change = fields =>
    ada.phone.write(writes.editMeetup(id, { ...meetup, ...fields }));
  const startsAt = Date.now() + 2 * DAY;
  await expectRules({
    allows: {
      plan: () => create({}),
      going: () => ben.phone.write(writes.rsvp(id)),
      'own answers': () =>
        ben.phone.read(rsvpTable.batch([pairId(ben.id, id)])),
      'not going': () => ben.phone.write(writes.rsvp(id, false)),
      move: () => change({ startsAt }),
      cancel: () => change({ startsAt, cancelled: true }),
    },
    denies: {
      ...each(
        {
          'a pending place': { placeId: pending },
          'the past': { startsAt: Date.now() - 2 * HOUR },
          'over a year ahead': { startsAt: Date.now() + 367 * DAY },
        },
        create,
      ),
      'moving to a pending place': () => change({ placeId: pending }),
      'another’s cancelling': () =>
        ben.phone.write(writes.editMeetup(id, { ...meetup, cancelled: true })),
      reviving: () => ada.phone.write(writes.editMeetup(cancelled, meetup)),
      'making a post a meetup': () =>
        ada.phone.write(writes.editPost(plain, { meetup })),
      'going to a cancelled one': () => ben.phone.write(writes.rsvp(cancelled)),
      'going to a plain post': () => ben.phone.write(writes.rsvp(plain)),
      'answering for another': () =>
        ada.phone.alter(writes.rsvp(id), { userId: ben.id }),
      'withdrawing another’s answer': () =>
        ada.phone.send({ path: rsvpTable.path(pairId(ben.id, id)) }),
    },
  });
});
