import { unusedCodeOf } from '../../../dev/seed/actors';
import { suspend } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { times, writes } from '../support/samples';
import { patch, stored } from '../support/stored';

const search = async (member, query) =>
  (await member.call('searchMembers', { query })).memberIds;

test('search ignores letter case, accents and an @', async ({
  ada,
  join,
  triggers,
}) => {
  const zoe = await join('Zoë O’Brien-Müller', { handle: 'night_owl' });
  await triggers.settle();
  for (const query of [
    'zoe',
    'ZOË',
    'zo',
    "o'brien",
    'muller',
    'Zoe OBrien',
    '@Night_Owl',
    'owl',
    ' nig ',
  ]) {
    expect.soft(await search(ada, query), query).toEqual([zoe.id]);
  }
  for (const query of ['', '@', 'zoey', '__name__', 'a/b']) {
    expect.soft(await search(ada, query), query).toEqual([]);
  }
});

test('a changed name is found, and phones are told that theirs is outdated', async ({
  ada,
  ben,
  triggers,
}) => {
  await ben.write(writes.profile({ displayName: 'Old' }));
  await triggers.settle();
  const changedAt = async () =>
    (await stored(`profileChanges/${ben.id}`)).changedAt;
  const before = await changedAt();
  await ben.write(writes.profile({ displayName: 'New' }));
  await triggers.settle();
  expect([await search(ada, 'old'), await search(ada, 'new')]).toEqual([
    [],
    [ben.id],
  ]);
  expect(await changedAt()).toBeGreaterThan(before);
});

test('the longest name that the rules admit still fits the directory', async ({
  ada,
  ben,
  triggers,
}) => {
  const displayName = times(400, index =>
    String.fromCharCode(0xac01 + index),
  ).join('\u3000');
  expect(await ben.phone.write(writes.profile({ displayName }))).toBe('sent');
  await triggers.settle();
  expect(await search(ada, displayName[0])).toEqual([ben.id]);
});

test('the blocked, the suspended and those under review are neither found nor suggested', async ({
  ada,
  ben,
  cleo,
  mod,
  triggers,
}) => {
  await ada.write(writes.block(ben.id));
  await suspend(mod, cleo);
  await patch(`users/${mod.id}`, { underReview: true });
  await triggers.settle();
  for (const [seeker, { handle }] of [
    [ada, ben],
    [ben, ada],
    [ada, cleo],
    [ada, mod],
  ]) {
    expect(await search(seeker, handle), handle).toEqual([]);
    expect((await seeker.call('suggestMembers', {})).memberIds).toEqual([]);
  }
  expect(await ben.call('findHandle', { handle: 'ada' })).toEqual({
    memberId: null,
  });
  expect(await mod.call('findHandle', { handle: '@Ada' })).toEqual({
    memberId: ada.id,
  });
});

test('suggestions start with the inviter, then the most followed, less those already followed', async ({
  ada,
  ben,
  cleo,
  mod,
  join,
  triggers,
}) => {
  const eve = await join('Eve', { code: await unusedCodeOf(ada.id) });
  await ben.follow(cleo.id);
  await eve.follow(mod.id);
  await triggers.settle();
  expect(await eve.call('suggestMembers', {})).toEqual({
    inviterId: ada.id,
    memberIds: [ada.id, cleo.id, ben.id],
  });
});
