import { DAY, HOUR, SECOND } from '@porchlight/domain/limits';
import { urlsOf } from '@porchlight/domain/media';
import { deleteAccount, sweepAccounts } from '../../../backend/src';
import { auth } from '../../../backend/src/platform/firestore';
import { addInvitee, unusedCodeOf } from '../../../dev/seed/actors';
import { decide, outcomeOf } from '../support/acts';
import { liveALittle } from '../support/community';
import { expect, test } from '../support/fixtures';
import { ago, documentOf, photo, writes } from '../support/samples';
import {
  all,
  countIn,
  idsIn,
  patch,
  stored,
  storeMany,
  tracesOf,
} from '../support/stored';
import {
  deliver,
  deliverCutOff,
  deliverWithEveryCut,
} from '../support/triggers';

// What the privacy notice says is kept: reports, the log, and references that lead nowhere.
const isModeration = trace =>
  /^(reports|cases|queue|moderationLog)\./.test(trace);
const deadReferences = [
  'comments.parentId',
  'messages.sharedPostId',
  'thread.order',
];

test('a deletion that is cut off at every step leaves only what the privacy notice names', async ({
  ada,
  ben,
  cleo,
  mod,
  join,
  triggers,
}) => {
  test.slow();
  await join('Eve', { code: await unusedCodeOf(ada.id) });
  await liveALittle({ ada, ben, cleo, mod, triggers });
  await ben.phone.write(writes.follow(ada.id));
  await triggers.settle();
  await ada.call('deleteAccount', {});
  expect(await deliverWithEveryCut((await triggers.take())[0])).toBeGreaterThan(
    20,
  );
  await triggers.settle();
  // Ben's budget names his last write until he makes another, or for a day.
  await patch(`budgets/${ben.id}`, { spentAt: ago(DAY + HOUR) });
  await sweepAccounts.run({});

  const traces = await tracesOf(
    ada.id,
    ada.email,
    '@ada',
    '"ada"',
    'Lovelace',
    'lovelace',
  );
  expect
    .soft(traces.filter(trace => !isModeration(trace)))
    .toEqual(deadReferences);
  await expect(auth.getUser(ada.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  expect(await all('places')).toMatchObject([
    { status: 'approved', createdBy: null },
  ]);

  await test.step('others’ counts are corrected', async () => {
    expect(await stored(`users/${ben.id}`)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
    expect(await all('posts', { kind: 'photo' })).toMatchObject([
      { likeCount: 0, commentCount: 1 },
    ]);
    expect(await all('posts', { kind: 'meetup' })).toMatchObject([
      { goingCount: 0 },
    ]);
  });

  await test.step('cases by and about the member can still be decided', async () => {
    const cases = await all('cases');
    expect(cases).toHaveLength(2);
    for (const { reports } of cases) {
      await decide(mod, reports[0].id, 'remove');
    }
    expect(await all('queue')).toEqual([]);
    expect(await idsIn('records')).toEqual([ben.id]);
  });
});

test('a first message whose trigger comes after the deletion is erased too', async ({
  ada,
  ben,
  triggers,
}) => {
  await triggers.settle();
  await ada.message(ben.id, 'Goodbye');
  const [late] = await triggers.take();
  await ada.call('deleteAccount', {});
  await triggers.settle();
  await deliver(late);
  await triggers.settle();
  expect(await tracesOf(ada.id)).toEqual([]);
});

test('an account with no code deletes itself, and the sweep finishes if no trigger does', async () => {
  const eve = await addInvitee('eve', false);
  await eve.call('listOwnMedia', {});
  await eve.call('deleteAccount', {});
  await sweepAccounts.run({});
  expect(await tracesOf(eve.id)).toEqual([]);
  expect((await auth.listUsers()).users).toEqual([]);
});

test('a deletion needs a fresh sign-in', async ({ ada }) => {
  const token = { auth_time: (Date.now() - HOUR) / SECOND };
  expect(
    await outcomeOf(deleteAccount.run({ auth: { uid: ada.id, token } })),
  ).toBe('signedOut');
});

test('the app is told every file of its member, and none of another’s', async ({
  ada,
  ben,
}) => {
  const [avatar, ...pictures] = ['avatar', 'post', 'story', 'message'].map(
    photo,
  );
  await ada.write(writes.profile(), { media: [avatar] });
  await ada.post('', { media: [pictures[0]] });
  await ada.story(pictures[1]);
  await ada.message(ben.id, '', { media: [pictures[2]] });
  await ben.message(ada.id, '', { media: [photo()] });
  const { urls } = await ada.call('listOwnMedia', {});
  expect(urls.sort()).toEqual([avatar.url, ...pictures.flatMap(urlsOf)].sort());
});

test('the files of a prolific member come in pages', async ({ ada, ben }) => {
  const pictures = Array.from({ length: 520 }, (_, index) =>
    photo(`p${index}`),
  );
  await storeMany(pictures.length, index => {
    const [write, media] =
      index % 2
        ? [writes.post(ada), [pictures[index]]]
        : [writes.message(ada, ben), pictures[index]];
    const [path, fields] = documentOf(write, ada.id);
    return [path, { ...fields, media }];
  });
  const first = await ada.call('listOwnMedia', {});
  const second = await ada.call('listOwnMedia', { rest: first.rest });
  expect([first.rest.length, second.rest.length]).toEqual([2, 0]);
  expect([...first.urls, ...second.urls].sort()).toEqual(
    pictures.flatMap(urlsOf).sort(),
  );
});

test('a deletion loses 10,000 followers though it is cut off halfway', async ({
  ada,
  triggers,
}) => {
  test.slow();
  await triggers.settle();
  await ada.call('deleteAccount', {});
  const [leaving] = await triggers.take();
  await storeMany(10_000, index =>
    documentOf(writes.follow(ada.id), `fan${index}`),
  );
  await deliverCutOff(leaving, 13);
  expect(await countIn('follows')).toBe(5000);
  await deliver(leaving);
  expect([await countIn('follows'), await countIn('access')]).toEqual([0, 0]);
});

test('the sweep drops receipts after 180 days', async () => {
  await patch('users/ada/receipts/old', { createdAt: ago(181 * DAY) });
  await patch('users/ada/receipts/young', { createdAt: ago(179 * DAY) });
  await sweepAccounts.run({});
  expect(await idsIn('users/ada/receipts')).toEqual(['young']);
});
