import { mock } from 'node:test';
import { auth } from '../../../backend/src/platform/firestore';
import { addInvitee, unusedCodeOf } from '../../../dev/seed/actors';
import { unreadConversations } from '../../../mobile/src/api/messages';
import { decide, outcomeOf, publish, report, suspend } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { documentOf, writes } from '../support/samples';
import {
  all,
  countIn,
  newsTypesFor,
  stored,
  storeMany,
} from '../support/stored';
import {
  deliver,
  deliverCutOff,
  deliverWithEveryCut,
} from '../support/triggers';

test('a suspension hides all of a member and lifting it restores all but removals, though both are cut off', async ({
  ada,
  ben,
  mod,
  triggers,
}) => {
  for (const make of Object.values(publish)) {
    await make(ada, ben);
  }
  await decide(
    mod,
    await report(ben, 'post', await ada.post('Spam')),
    'remove',
  );
  await triggers.settle();
  const [eve, code] = [await addInvitee('eve'), await unusedCodeOf(ada.id)];

  const shown = async collection =>
    (
      await all(collection, {
        authorId: ada.id,
        status: 'visible',
        authorActive: true,
      })
    ).length;
  async function aftermath() {
    const events = await triggers.take();
    const change = events.find(
      ({ name, params }) => name === 'onAccess' && params.id === ada.id,
    );
    expect(await deliverWithEveryCut(change)).toBeGreaterThan(5);
    await triggers.settle();
    return {
      profile: (await stored(`users/${ada.id}`)).status,
      reason: (await stored(`access/${ada.id}`)).suspensionReason,
      listed: (await all('suspensions')).length,
      content: await Promise.all(['posts', 'comments', 'stories'].map(shown)),
      news: await newsTypesFor(ben),
      badge: (await ben.phone.list(unreadConversations(ben.id))).length,
      code: await outcomeOf(eve.call('redeemInvite', { code })),
    };
  }

  await suspend(mod, ada);
  expect(await aftermath()).toEqual({
    profile: 'suspended',
    reason: 'Broke the rules',
    listed: 1,
    content: [0, 0, 0],
    news: [],
    badge: 0,
    code: 'codeRevoked',
  });
  expect(await all('rooms')).toMatchObject([{ state: 'ended' }]);

  await mod.call('liftSuspension', { memberId: ada.id });
  expect(await aftermath()).toEqual({
    profile: 'active',
    reason: null,
    listed: 0,
    content: [1, 1, 1],
    news: ['comment'],
    badge: 1,
    code: 'done',
  });
});

test('a suspension’s event that comes after the lifting hides nothing', async ({
  ada,
  mod,
  triggers,
}) => {
  const postId = await ada.post('Hello');
  await triggers.settle();
  await suspend(mod, ada);
  const late = await triggers.take();
  await mod.call('liftSuspension', { memberId: ada.id });
  await triggers.settle();
  for (const event of late) {
    await deliver(event);
  }
  expect(await stored(`posts/${postId}`)).toMatchObject({ authorActive: true });
});

test('a suspension revokes the member’s sign-in', async ({
  ada,
  mod,
  triggers,
}) => {
  const revoke = mock.method(auth, 'revokeRefreshTokens');
  await suspend(mod, ada);
  await triggers.settle();
  revoke.mock.restore();
  expect(revoke.mock.calls.map(call => call.arguments)).toEqual([[ada.id]]);
});

test('a suspension and its lifting reach pages of photos and the grid, though cut off between pages', async ({
  ada,
  mod,
  triggers,
}) => {
  await storeMany(70, () =>
    documentOf(writes.post(ada, { kind: 'photo' }), ada.id),
  );
  await triggers.settle();
  const shown = async () => (await all('posts', { authorActive: true })).length;
  async function expectToResume(transactions, to) {
    const change = (await triggers.take()).find(
      ({ name }) => name === 'onAccess',
    );
    await deliverCutOff(change, transactions);
    expect([0, 70]).not.toContain(await shown());
    await deliver(change);
    await triggers.settle();
    expect([await shown(), await countIn('grid')]).toEqual([to, to]);
  }

  await suspend(mod, ada);
  await expectToResume(3, 0);
  await mod.call('liftSuspension', { memberId: ada.id });
  await expectToResume(2, 70);
});

test('a suspension hides a member who has deleted their sign-in', async ({
  ada,
  mod,
  triggers,
}) => {
  const postId = await ada.post('Abuse');
  await auth.deleteUser(ada.id);
  await suspend(mod, ada);
  await triggers.settle();
  expect(await stored(`posts/${postId}`)).toMatchObject({
    authorActive: false,
  });
});
