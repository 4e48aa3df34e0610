import { urlsOf } from '@porchlight/domain/media';
import { changeOf } from '../../../mobile/src/api/writes';
import { expect, test } from '../support/fixtures';
import { photo, writes } from '../support/samples';
import { all, countIn, idsIn, storeMany, tracesOf } from '../support/stored';
import { deliver, deliverCutOff } from '../support/triggers';

function documentOf(write, memberId) {
  const { path, fields } = changeOf(write, memberId, [], new Date());
  return [path, fields];
}

async function expectToResume(event, { transactions, from, to }) {
  expect(await deliverCutOff(event, transactions)).toBe(false);
  expect([from, to]).not.toContain(await countIn('timeline'));
  await deliver(event);
  expect(await countIn('timeline')).toBe(to);
}

test('a post reaches 10,000 followers though its fan-out is cut off', async ({
  ada,
  triggers,
}) => {
  test.slow();
  await triggers.settle();
  await ada.post('Hello');
  const [posted] = await triggers.take();
  await storeMany(10_000, index =>
    documentOf(writes.follow(ada.id), `fan${index}`),
  );
  await expectToResume(posted, { transactions: 10, from: 0, to: 10_001 });
});

test('a deleted post leaves every timeline though that is cut off', async ({
  ada,
  triggers,
}) => {
  await storeMany(600, index =>
    documentOf(writes.follow(ada.id), `fan${index}`),
  );
  await triggers.take();
  const postId = await ada.post('Hello');
  await triggers.settle();
  await ada.write(writes.delete('post', postId));
  await expectToResume((await triggers.take())[0], {
    transactions: 2,
    from: 601,
    to: 0,
  });
});

test('a follow brings 600 earlier posts in and an unfollow takes them out, though both are cut off', async ({
  ada,
  ben,
  triggers,
}) => {
  await storeMany(600, () => documentOf(writes.post(ada), ada.id));
  await triggers.take();
  await ben.follow(ada.id);
  await expectToResume((await triggers.take())[0], {
    transactions: 1,
    from: 0,
    to: 600,
  });
  await ben.follow(ada.id, false);
  await expectToResume((await triggers.take())[0], {
    transactions: 1,
    from: 600,
    to: 0,
  });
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
