import { actorFor } from '../../../dev/seed/actors';
import { suspend } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { times, writes } from '../support/samples';
import { newsFor, newsTypesFor, stored, storeMany } from '../support/stored';
import { deliver } from '../support/triggers';

test('200 likes at once count 200', async ({ ada, triggers }) => {
  const postId = await ada.post('Hello');
  await storeMany(200, index => [
    `access/fan${index}`,
    { status: 'active', hidden: [] },
  ]);
  await triggers.take();
  await Promise.all(times(200, index => actorFor(`fan${index}`).like(postId)));
  await Promise.all((await triggers.take()).map(deliver));
  expect(await stored(`posts/${postId}`)).toMatchObject({ likeCount: 200 });
  expect(await newsFor(ada)).toHaveLength(200);
});

test('seven fast taps on the heart count once and notify once, and an unlike leaves nothing', async ({
  ada,
  ben,
  triggers,
}) => {
  const postId = await ada.post('Hello');
  const result = async () => [
    (await stored(`posts/${postId}`)).likeCount,
    await newsTypesFor(ada),
  ];
  const events = [];
  for (let tap = 1; tap <= 7; tap++) {
    await ben.like(postId, tap % 2 === 1);
    events.push(...(await triggers.take()));
  }
  for (const event of events.reverse()) {
    await deliver(event);
  }
  expect(await result()).toEqual([1, ['like']]);
  await ben.like(postId, false);
  await triggers.settle();
  expect(await result()).toEqual([0, []]);
});

test('a comment tells each member once, for the closest reason, and never its author', async ({
  ada,
  ben,
  cleo,
  mod,
  triggers,
}) => {
  const postId = await ada.post('Hello');
  const parentId = await ben.comment(postId, 'First');
  const reply = await cleo.comment(
    postId,
    '@ada @ben @cleo @MOD @mod @nobody',
    { parentId },
  );
  const heard = () =>
    triggers
      .settle()
      .then(() => Promise.all([ada, ben, cleo, mod].map(newsTypesFor)));
  expect(await heard()).toEqual([
    ['comment', 'comment'],
    ['reply'],
    [],
    ['mention'],
  ]);
  await cleo.write(writes.delete('comment', reply));
  expect(await heard()).toEqual([['comment'], [], [], []]);
});

test('a mention follows the edits of its post', async ({
  ada,
  ben,
  cleo,
  triggers,
}) => {
  const postId = await ada.post('Hello @ben');
  await triggers.settle();
  await ada.write(writes.editPost(postId, { text: 'Hello @cleo' }));
  await triggers.settle();
  expect(await newsFor(ben)).toEqual([]);
  expect(await newsFor(cleo)).toMatchObject([
    { type: 'mention', targetId: postId, detail: 'Hello @cleo' },
  ]);
});

test('what was read stays read, also when it returns after a suspension', async ({
  ada,
  ben,
  mod,
  triggers,
}) => {
  await ben.comment(await ada.post('Hello'), 'Nice');
  await triggers.settle();
  const [{ createdAt }] = await newsFor(ada);
  await mod.follow(ada.id);
  for (const step of [
    () => ada.write(writes.readNotifications(createdAt)),
    () => suspend(mod, ben),
    () => mod.call('liftSuspension', { memberId: ben.id }),
  ]) {
    await step();
    await triggers.settle();
    expect(await newsFor(ada, { read: false })).toMatchObject([
      { type: 'follow' },
    ]);
  }
  expect(await newsTypesFor(ada)).toEqual(['comment', 'follow']);
});
