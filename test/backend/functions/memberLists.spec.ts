import { actorFor } from '../../../dev/seed/actors';
import { expect, test } from '../support/fixtures';
import { patch } from '../support/stored';

const listed = async (reader, list, id) =>
  (await reader.call('listMembers', { list, id })).memberIds;

test('followers, following and who is going leave out a blocked member', async ({
  ada,
  ben,
  cleo,
}) => {
  const postId = await cleo.post('Picnic');
  await Promise.all([
    ben.follow(cleo.id),
    cleo.follow(ben.id),
    ben.rsvp(postId),
  ]);
  const lists = [
    ['followers', cleo.id],
    ['following', cleo.id],
    ['going', postId],
  ];
  const seenByAda = () =>
    Promise.all(lists.map(([list, id]) => listed(ada, list, id)));
  expect(await seenByAda()).toEqual([[ben.id], [ben.id], [ben.id]]);

  for (const blocked of [ben, cleo]) {
    await patch(`access/${ada.id}`, { hidden: [blocked.id] });
    expect(await seenByAda()).toEqual([[], [], []]);
  }

  await patch(`access/${ada.id}`, { hidden: [] });
  await patch(`users/${cleo.id}`, { status: 'suspended' });
  await patch(`posts/${postId}`, { status: 'removed' });
  expect(await seenByAda()).toEqual([[], [], []]);
});

test('pages stay full and miss nobody, also among follows of the same moment', async ({
  ada,
  ben,
}) => {
  const fans = Array.from({ length: 25 }, (_, index) => `fan${99 - index}`);
  const at = new Date();
  await Promise.all(fans.map(id => actorFor(id).follow(ben.id, true, { at })));
  await patch(`access/${ada.id}`, { hidden: fans.slice(0, 2) });

  const request = { list: 'followers', id: ben.id };
  const first = await ada.call('listMembers', request);
  expect(first.memberIds).toEqual(fans.slice(2, 22));
  expect(
    await ada.call('listMembers', { ...request, after: first.next }),
  ).toEqual({ memberIds: fans.slice(22), next: null });
});
