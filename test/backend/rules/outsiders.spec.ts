import { addInvitee } from '../../../dev/seed/actors';
import { suspend } from '../support/acts';
import { sdk } from '../support/clientSdk';
import { liveALittle } from '../support/community';
import { expect, test } from '../support/fixtures';
import { each, expectRules, isAllowed } from '../support/phones';
import { writes } from '../support/samples';
import { everything, patch } from '../support/stored';

/** One document of each collection, the member's own where there is one. */
async function specimens(member) {
  const closeness = ({ ref }, text) =>
    4 * Number(ref.path.split('/').includes(member.id)) +
    2 * Number(ref.path.includes(member.id)) +
    Number(text.includes(member.id));
  const ranked = (await everything())
    .filter(document => document.get('status') !== 'removed')
    .map(document => [
      closeness(document, JSON.stringify(document.data())),
      document.ref,
    ])
    .sort(([a], [b]) => a - b);
  return Object.fromEntries(ranked.map(([, ref]) => [ref.parent.id, ref]));
}

async function collectionsAllowing(refs, attempt) {
  const names = [];
  for (const [name, ref] of Object.entries(refs)) {
    if (await isAllowed(() => attempt(ref))) {
      names.push(name);
    }
  }
  return names.sort();
}

test('every collection is closed to outsiders and to writes that the app does not make', async ({
  ada,
  ben,
  cleo,
  mod,
  triggers,
  connect,
}) => {
  await liveALittle({ ada, ben, cleo, mod, triggers });
  await suspend(mod, cleo);
  await patch('unknown/document', { ownerId: ada.id });
  await patch(`users/${ada.id}/bookmarks/${ben.id}`, { createdAt: new Date() });
  const refs = await specimens(ada);
  const readable = phone =>
    collectionsAllowing(refs, ref => phone.read(ref.path));
  const listable = phone =>
    collectionsAllowing(refs, ref =>
      phone.read({ collection: ref.parent.path }),
    );

  await test.step('a member lists only stubs and what is their own', async () => {
    expect(await readable(ada.phone)).toEqual(
      expect.arrayContaining([
        'posts',
        'users',
        'messages',
        'stories',
        'rooms',
      ]),
    );
    expect(await listable(ada.phone)).toEqual([
      'bookmarks',
      'grid',
      'inbox',
      'liveRooms',
      'meetups',
      'profileChanges',
      'reactions',
      'rings',
      'thread',
      'timeline',
      'withdrawnPlaces',
    ]);
    expect(
      await collectionsAllowing(refs, ref =>
        sdk.getDocsFromServer(sdk.collectionGroup(mod.phone.db, ref.parent.id)),
      ),
    ).toEqual([]);
  });

  await test.step('nobody writes a role or a paid feature anywhere', async () => {
    for (const { phone } of [ada, mod]) {
      const fields = { role: 'moderator', premium: true };
      expect(
        await collectionsAllowing(refs, ({ path }) =>
          phone.send({ path, fields, merges: true }),
        ),
      ).toEqual([]);
    }
  });

  await test.step('outsiders read nothing but their own account', async () => {
    const own = ['access', 'accounts', 'receipts'];
    const expectShutOut = async (who, phone, allowed) =>
      expect
        .soft([...(await readable(phone)), ...(await listable(phone))], who)
        .toEqual(allowed);
    await expectShutOut('signed out', connect(), []);
    await expectShutOut('no code', connect((await addInvitee('eve')).id), []);
    await expectShutOut(
      'unverified',
      connect(ada.id, { email_verified: false }),
      own,
    );
    await patch(`access/${ada.id}`, { status: 'suspended', role: 'moderator' });
    await expectShutOut('suspended, with a live token', ada.phone, own);
  });
});

test('only a member with a profile writes', async ({
  ada,
  ben,
  cleo,
  connect,
}) => {
  const invitee = await addInvitee('eve');
  await patch(`access/${ben.id}`, { status: 'suspended' });
  await patch(`access/${cleo.id}`, { hasProfile: false });
  const post = ([author, token]) =>
    connect(author.id, token).write(writes.post(author));
  await expectRules({
    allows: each({ member: [ada] }, post),
    denies: each(
      {
        unverified: [ada, { email_verified: false }],
        'no record': [{ id: 'stranger' }],
        'no code': [invitee],
        'no profile': [cleo],
        suspended: [ben],
      },
      post,
    ),
  });
});
