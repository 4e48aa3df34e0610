import fc from 'fast-check';
import { conversationIdOf, ownerOf, pairId } from '@porchlight/domain/ids';
import { expect, test } from '../support/fixtures';
import { photo, plan, writes } from '../support/samples';
import { all, idsIn, newsTypesFor, stored } from '../support/stored';
import { deliver } from '../support/triggers';

const acts = {
  post: ({ me }) => writes.meetup(me, plan('cafe')),
  story: ({ me }) => writes.story(me),
  follow: ({ other, on }) => writes.follow(other.id, on),
  like: ({ postId, on }) => postId && writes.like(postId, on),
  rsvp: ({ postId, on }) => postId && writes.rsvp(postId, on),
  comment: ({ me, postId }) => postId && writes.comment(me, postId),
  delete: ({ postId, commentId, on }) =>
    on
      ? commentId && writes.delete('comment', commentId)
      : postId && writes.delete('post', postId),
  message: ({ me, other, on }) =>
    on ? writes.message(me, other) : writes.readMessages(other.id),
};

const step = fc.record({
  act: fc.constantFrom(...Object.keys(acts), 'follow', 'like', 'message'),
  who: fc.shuffledSubarray([0, 1, 2], { minLength: 2 }),
  target: fc.nat(),
  on: fc.constantFrom(true, true, false),
  /** Picks among all the events so far, delivered or not. */
  deliveries: fc.array(fc.nat(), { maxLength: 3 }),
});

const pick = (items, number) => items[number % items.length];
// Ids are random, so only this order is the same in each run of a seed.
const oldestFirst = async collection =>
  (await all(collection))
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(({ id }) => id);
const count = async (collection, filters) =>
  (await all(collection, filters)).length;

async function expectRecountOfPost({ id: postId, ...post }) {
  const comments = await idsIn('comments', { postId });
  expect(post).toMatchObject({
    likeCount: await count('likes', { postId }),
    goingCount: await count('rsvps', { postId }),
    commentCount: comments.length,
  });
  expect(await idsIn(`posts/${postId}/thread`)).toEqual(comments);
}

async function expectRecountOfMember({ id }) {
  const followed = (await all('follows', { followerId: id })).map(
    ({ followeeId }) => followeeId,
  );
  const followers = await all('follows', { followeeId: id });
  expect(await stored(`users/${id}`)).toMatchObject({
    postCount: await count('posts', { authorId: id }),
    followerCount: followers.length,
    followingCount: followed.length,
  });

  for (const [list, source] of Object.entries({
    timeline: 'posts',
    rings: 'stories',
  })) {
    const implied = (await idsIn(source)).filter(item =>
      [id, ...followed].includes(ownerOf(item)),
    );
    expect(await idsIn(`users/${id}/${list}`), list).toEqual(implied);
  }

  const received = async collection =>
    (await all(collection)).filter(
      item => ownerOf(item.postId) === id && ownerOf(item.id) !== id,
    );
  const news = await newsTypesFor({ id });
  expect(news.filter(type => type !== 'meetup_cancelled')).toEqual([
    ...(await received('comments')).fill('comment'),
    ...followers.fill('follow'),
    ...(await received('likes')).fill('like'),
  ]);
}

async function expectRecountOfUnread(reader, sender) {
  const path = `conversations/${conversationIdOf(reader.id, sender.id)}`;
  const marker = await stored(`${path}/markers/${reader.id}`);
  const messages = await all(`${path}/messages`, { senderId: sender.id });
  const entry = await stored(
    `users/${reader.id}/inbox/${pairId(reader.id, sender.id)}`,
  );
  expect(entry?.unread ?? 0).toBe(
    messages.filter(({ sentAt }) => sentAt > (marker?.upTo ?? 0)).length,
  );
}

for (const seed of [1, 2, 3, 4]) {
  test(`late, repeated and shuffled events end as a recount does (seed ${seed})`, async ({
    ada,
    ben,
    cleo,
    triggers,
  }) => {
    const members = [ada, ben, cleo];
    await ada.write(acts.post({ me: ada }));
    await triggers.settle();

    const events = [];
    for (const { act, who, target, on, deliveries } of fc.sample(
      fc.noBias(step),
      { seed, numRuns: 50 },
    )) {
      const [me, other] = who.map(index => members[index]);
      const postId = pick(await oldestFirst('posts'), target);
      const commentId = pick(await oldestFirst('comments'), target);
      const write = acts[act]({ me, other, postId, commentId, on });
      await (write &&
        me.write(write, { media: act === 'story' ? [photo()] : [] }));
      events.push(...(await triggers.take()));
      for (const number of events.length > 0 ? deliveries : []) {
        await deliver(pick(events, number));
      }
    }
    const [order] = fc.sample(
      fc.shuffledSubarray([...events.keys()], { minLength: events.length }),
      { seed, numRuns: 1 },
    );
    for (const index of order) {
      await deliver(events[index]);
    }
    await triggers.settle();

    await Promise.all((await all('posts')).map(expectRecountOfPost));
    for (const member of members) {
      await expectRecountOfMember(member);
      await Promise.all(
        members.map(sender => expectRecountOfUnread(member, sender)),
      );
    }
  });
}
