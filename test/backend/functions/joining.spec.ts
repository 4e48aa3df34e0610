import { mock } from 'node:test';
import { auth } from '../../../backend/src/platform/firestore';
import { makeCodes } from '../../../backend/operator/acts';
import { actorFor, addInvitee } from '../../../dev/seed/actors';
import { outcomeOf, tally } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { all, everything, stored } from '../support/stored';

test.describe('at 00:30 on 10 March 2021 in UTC+5:30', () => {
  const newcomer = async () =>
    actorFor((await auth.createUser({ email: 'new@porchlight.test' })).uid);
  const signUp = (actor, birthDate, utcOffset) =>
    outcomeOf(
      actor.call('createAccount', { birthDate, utcOffset, acceptsRules: true }),
    );

  // A time to come would put every gRPC deadline in the past.
  test.beforeEach(() =>
    mock.method(Date, 'now', () => Date.parse('2021-03-10T00:30+05:30')),
  );
  test.afterEach(() => mock.restoreAll());

  test('a 16th birthday is accepted, stored as picked, and not changed by a second call', async () => {
    const actor = await newcomer();
    expect(await signUp(actor, '2005-03-10', 330)).toBe('done');
    expect(await signUp(actor, '1990-01-01', 330)).toBe('done');
    expect(await stored(`accounts/${actor.id}`)).toMatchObject({
      birthDate: '2005-03-10',
      email: 'new@porchlight.test',
    });
    expect(await stored(`access/${actor.id}`)).toMatchObject({
      status: 'pending_code',
      role: 'member',
    });
  });

  for (const [who, birthDate, utcOffset] of [
    ['a day too young', '2005-03-11', 330],
    ['whose birthday has not begun in their zone', '2005-03-10', 0],
  ]) {
    test(`someone ${who} is refused each time, and nothing is kept`, async () => {
      const actor = await newcomer();
      expect(await signUp(actor, birthDate, utcOffset)).toBe('underAge');
      expect(await signUp(actor, birthDate, utcOffset)).toBe('underAge');
      expect((await auth.listUsers()).users).toEqual([]);
      expect(await everything()).toEqual([]);
    });
  }

  test('a zone or a day that does not exist is refused', async () => {
    const actor = await newcomer();
    expect(await signUp(actor, '2005-03-11', 2000)).toBe('invalid');
    expect(await signUp(actor, '1990-02-30', 0)).toBe('invalid');
  });
});

test('only an unverified address can be corrected, and only to a free one', async ({
  ada,
}) => {
  const typo = await addInvitee('typo', false);
  const correct = (actor, email) =>
    outcomeOf(actor.call('correctEmail', { email }));
  expect(await correct(ada, 'other@porchlight.test')).toBe('notMember');
  expect(await correct(typo, ada.email)).toBe('emailTaken');
  expect(await correct(typo, ' Right@porchlight.test')).toBe('done');
  for (const record of [
    await auth.getUser(typo.id),
    await stored(`accounts/${typo.id}`),
  ]) {
    expect(record.email).toBe('right@porchlight.test');
  }
});

test('one of those who race for a handle gets it, in any letter case', async () => {
  const handles = ['porch', 'Porch', 'PORCH', '@porch', ' pOrch '];
  const racers = [];
  for (const code of await makeCodes(handles.length)) {
    racers.push(await addInvitee(`racer${racers.length}`));
    await racers.at(-1).call('redeemInvite', { code });
  }
  const claims = wanted =>
    racers.map((racer, index) =>
      racer.call('createProfile', {
        handle: wanted[index],
        displayName: 'Racer',
        bio: '',
      }),
    );
  expect(
    await tally(claims(['ab', 'a'.repeat(21), 'zoë', 'a b c', 'a/b/c'])),
  ).toEqual({ invalid: 5 });
  expect(await tally(claims(handles))).toEqual({ done: 1, handleTaken: 4 });
  expect(await all('users')).toMatchObject([
    { handle: 'porch', role: 'member' },
  ]);
});
