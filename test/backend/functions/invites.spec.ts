import { DAY, HOUR, limits, MINUTE } from '@porchlight/domain/limits';
import { addInvitee, unusedCodeOf } from '../../../dev/seed/actors';
import { outcomeOf, tally } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { ago, times } from '../support/samples';
import { all, idsIn, patch, stored } from '../support/stored';

const redeem = (invitee, code) =>
  outcomeOf(invitee.call('redeemInvite', { code }));

test('50 redeems of one code at once have one winner', async ({ ada }) => {
  const code = await unusedCodeOf(ada.id);
  const invitees = await Promise.all(
    times(50, index => addInvitee(`guest${index}`)),
  );
  expect(
    await tally(invitees.map(each => each.call('redeemInvite', { code }))),
  ).toEqual({ done: 1, codeUsed: 49 });
  const { usedBy } = await stored(`inviteCodes/${code}`);
  expect(await idsIn('access', { status: 'active' })).toEqual(
    [ada.id, usedBy].sort(),
  );
});

test('a pasted code admits its holder with three codes of their own, however often it is sent', async ({
  ada,
}) => {
  const eve = await addInvitee('eve');
  const pasted = ` ${(await unusedCodeOf(ada.id)).toLowerCase()} `;
  expect([await redeem(eve, pasted), await redeem(eve, pasted)]).toEqual([
    'done',
    'done',
  ]);
  expect(await stored(`accounts/${eve.id}`)).toMatchObject({
    invitedBy: ada.id,
  });
  const codes = await all('inviteCodes', { ownerId: eve.id });
  expect(codes).toHaveLength(3);
  for (const { id, expiresAt } of codes) {
    expect(id).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(Math.abs(expiresAt - Date.now() - 14 * DAY)).toBeLessThan(MINUTE);
  }
});

test('each bad code has its own refusal, and only a used one spends a place', async ({
  ada,
  ben,
}) => {
  const [used, revoked, expired] = await idsIn('inviteCodes', {
    ownerId: ada.id,
  });
  const revoke = (member, code) =>
    outcomeOf(member.call('revokeInvite', { code }));
  await redeem(await addInvitee('first'), used);
  expect([
    await revoke(ada, used),
    await revoke(ben, revoked),
    await revoke(ada, revoked),
  ]).toEqual(['codeUsed', 'codeUnknown', 'done']);
  await patch(`inviteCodes/${expired}`, { expiresAt: ago(1) });

  const eve = await addInvitee('eve');
  for (const [refusal, code] of Object.entries({
    invalid: 'short',
    codeUnknown: 'ABCD2345',
    codeUsed: used,
    codeRevoked: revoked,
    codeExpired: expired,
  })) {
    expect(await redeem(eve, code)).toBe(refusal);
  }

  await ada.call('renewInvites', {});
  await ada.call('renewInvites', {});
  const unused = await idsIn('inviteCodes', {
    ownerId: ada.id,
    state: 'unused',
  });
  expect(unused.filter(code => code !== expired)).toHaveLength(2);
});

test('ten wrong tries pause that account for an hour', async ({ ada }) => {
  const eve = await addInvitee('eve');
  for (let tries = 0; tries < limits.wrongCodesPerHour; tries++) {
    expect(await redeem(eve, 'ABCD2345')).toBe('codeUnknown');
  }
  const redeemGood = async invitee =>
    redeem(invitee, await unusedCodeOf(ada.id));
  expect(await redeemGood(eve)).toBe('codeTriesPaused');
  expect(await redeemGood(await addInvitee('other'))).toBe('done');
  await patch(`users/${eve.id}/tries/wrongCode`, {
    times: times(10, () => Date.now() - HOUR),
  });
  expect(await redeemGood(eve)).toBe('done');
});

test('a moderator’s batch is made once, beside their own three codes', async ({
  mod,
}) => {
  const make = () =>
    mod.call('makeInviteCodes', { batchId: 'batch', count: 5 });
  expect(await make()).toEqual(await make());
  await mod.call('renewInvites', {});
  expect(await idsIn('inviteCodes', { ownerId: mod.id })).toHaveLength(8);
  expect(await all('moderationLog')).toMatchObject([{ act: 'make_codes' }]);
});
