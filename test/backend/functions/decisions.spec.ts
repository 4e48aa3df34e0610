import { decide, openRoom, outcomeOf, report } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { all, idsIn, newsFor, stored } from '../support/stored';

test('when two moderators act at once, the first decision stands', async ({
  ada,
  ben,
  mod,
  join,
}) => {
  const second = await join('Second', { moderator: true });
  const postId = await ada.post('Hello');
  const reportId = await report(ben, 'post', postId);
  const race = () =>
    Promise.all(
      [
        decide(mod, reportId, 'remove'),
        decide(second, reportId, 'dismiss'),
      ].map(outcomeOf),
    );
  const outcomes = await race();
  expect(outcomes.toSorted()).toEqual(['alreadyDecided', 'done']);
  expect(await race()).toEqual(outcomes);
  expect(await stored(`posts/${postId}`)).toMatchObject({
    status: outcomes[0] === 'done' ? 'removed' : 'visible',
  });
  expect(await all('moderationLog')).toHaveLength(1);
});

test('nobody judges their own case, or learns by trying who reported them', async ({
  ben,
  mod,
  join,
}) => {
  const postId = await mod.post('Hello');
  const reportId = await report(ben, 'post', postId);
  for (const id of [reportId, `nobody_${postId}_post`]) {
    expect(await outcomeOf(decide(mod, id, 'dismiss'))).toBe('ownCase');
  }
  await decide(await join('Second', { moderator: true }), reportId, 'remove');
  const [logId] = await idsIn('moderationLog');
  expect(await outcomeOf(mod.call('undoRemoval', { logId }))).toBe('ownCase');
});

test('a removal closes every report, is logged, tells the author and can be undone', async ({
  ada,
  ben,
  mod,
  triggers,
}) => {
  const postId = await ada.post('Hello');
  async function standing() {
    await triggers.settle();
    const [post, user, record] = await Promise.all(
      [`posts/${postId}`, `users/${ada.id}`, `records/${ada.id}`].map(stored),
    );
    return {
      status: post.status,
      postCount: user.postCount,
      removals: record.removals,
    };
  }
  await report(mod, 'post', postId);
  await triggers.settle();
  await decide(mod, await report(ben, 'post', postId), 'remove');
  expect(await standing()).toEqual({
    status: 'removed',
    postCount: 0,
    removals: 1,
  });
  expect(await all('reports', { state: 'actioned' })).toHaveLength(2);
  expect(await newsFor(ada)).toMatchObject([
    { type: 'removed', actorId: null },
  ]);

  const [logId] = await idsIn('moderationLog', {
    act: 'remove',
    moderatorName: 'Mod (@mod)',
  });
  await mod.call('undoRemoval', { logId });
  await mod.call('undoRemoval', { logId });
  expect(await standing()).toEqual({
    status: 'visible',
    postCount: 1,
    removals: 0,
  });
  expect(await all('moderationLog', { act: 'restore' })).toHaveLength(1);
});

test('removing a room ends it', async ({ ada, mod }) => {
  const roomId = await openRoom(ada);
  await decide(mod, await report(mod, 'room', roomId), 'remove');
  expect(await stored(`rooms/${roomId}`)).toMatchObject({
    state: 'ended',
    status: 'removed',
  });
});

test('a member cannot be removed, nor suspended without a reason', async ({
  ada,
  mod,
}) => {
  const reportId = await report(mod, 'user', ada.id);
  const act = action => outcomeOf(mod.call('moderate', { reportId, action }));
  expect([
    await act('remove'),
    await act('suspend'),
    await act('dismiss'),
  ]).toEqual(['invalid', 'reasonNeeded', 'done']);
});
