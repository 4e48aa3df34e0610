import { limits } from '@porchlight/domain/limits';
import { urlsOf } from '@porchlight/domain/media';
import { nextBookmark } from '../../../mobile/src/api/posts';
import { expect, test } from '../support/fixtures';
import { documentOf, photo, writes } from '../support/samples';
import { all, countIn, idsIn, storeMany, tracesOf } from '../support/stored';
import {
  deliver,
  deliverCutOff,
  deliverWithEveryCut,
} from '../support/triggers';

async function expectToResume(event, { transactions, from, to }) {
  expect(await deliverCutOff(event, transactions)).toBe(false);
  expect([from, to]).not.toContain(await countIn('timeline'));
  await deliver(event);
  expect(await countIn('timeline')).toBe(to);
}

test('a post reaches 10,000 followers and its deletion takes it back, though both are cut off', async ({
  ada,
  triggers,
}) => {
  test.slow();
  await triggers.settle();
  const postId = await ada.post('Hello');
  const [posted] = await triggers.take();
  await storeMany(10_000, index =>
    documentOf(writes.follow(ada.id), `fan${index}`),
  );
  await expectToResume(posted, { transactions: 10, from: 0, to: 10_001 });

  await ada.write(writes.delete('post', postId));
  const deleted = (await triggers.take()).find(({ name }) => name === 'onPost');
  await expectToResume(deleted, { transactions: 11, from: 10_001, to: 0 });
});

test('a follow brings 600 earlier posts in a step at a time, and an unfollow takes them out though it is cut off', async ({
  ada,
  ben,
  triggers,
}) => {
  await storeMany(600, () => documentOf(writes.post(ada), ada.id));
  await triggers.take();
  const newestFirst = (await all('posts'))
    .sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1))
    .map(({ id }) => id);
  const timeline = () => idsIn(`users/${ben.id}/timeline`);

  await ben.follow(ada.id);
  for (
    let read = limits.postsPerBackfill;
    read <= 600;
    read += limits.postsPerBackfill
  ) {
    await triggers.settle();
    expect(await timeline()).toEqual(newestFirst.slice(0, read).sort());
    expect(await ben.phone.read(nextBookmark(ben.id))).toMatchObject([
      { id: ada.id },
    ]);
    await ben.phone.write(writes.askForEarlierPosts(ada.id));
  }
  await triggers.settle();
  expect(await timeline()).toEqual(newestFirst.toSorted());
  expect(await countIn('bookmarks')).toBe(0);

  await ben.follow(ada.id, false);
  await expectToResume((await triggers.take())[0], {
    transactions: 2,
    from: 600,
    to: 0,
  });
});

test('a request for earlier posts that comes after the unfollow brings nothing', async ({
  ada,
  ben,
  triggers,
}) => {
  await storeMany(2 * limits.postsPerBackfill, () =>
    documentOf(writes.post(ada), ada.id),
  );
  await triggers.take();
  await ben.follow(ada.id);
  await triggers.settle();
  await ben.write(writes.askForEarlierPosts(ada.id));
  const [late] = await triggers.take();
  await ben.follow(ada.id, false);
  await triggers.settle();
  await deliver(late);
  expect([await countIn('timeline'), await countIn('bookmarks')]).toEqual([
    0, 0,
  ]);
});

test('a deleted post loses pages of likes and comments though that is cut off at every step', async ({
  ada,
  triggers,
}) => {
  const postId = await ada.post('Hello');
  await triggers.settle();
  await storeMany(70, index => documentOf(writes.like(postId), `fan${index}`));
  await storeMany(70, () => documentOf(writes.comment(ada, postId), ada.id));
  await triggers.take();
  await ada.write(writes.delete('post', postId));
  expect(await deliverWithEveryCut((await triggers.take())[0])).toBeGreaterThan(
    5,
  );
  expect([await countIn('likes'), await countIn('comments')]).toEqual([0, 0]);
});

test('a deleted post leaves only a list of files for its author’s app to remove', async ({
  ada,
  ben,
  triggers,
}) => {
  const picture = photo();
  const postId = await ada.post('Hello @ben', { media: [picture] });
  await ben.follow(ada.id);
  await ben.like(postId);
  await ben.comment(postId, 'Nice');
  await triggers.settle();
  expect(await idsIn('grid')).toEqual([postId]);
  await ada.write(writes.delete('post', postId));
  await triggers.settle();
  expect(await tracesOf(postId)).toEqual([]);
  expect(await all(`users/${ada.id}/discards`)).toMatchObject([
    { urls: urlsOf(picture), heldFor: null },
  ]);
});
