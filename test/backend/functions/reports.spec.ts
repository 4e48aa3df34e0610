import { DAY } from '@porchlight/domain/limits';
import { urlsOf } from '@porchlight/domain/media';
import { caseSchema, targetPath } from '@porchlight/domain/reports';
import { sweepStories } from '../../../backend/src';
import { actorFor, unusedCodeOf } from '../../../dev/seed/actors';
import { dueDiscards } from '../../../mobile/src/api/discards';
import { decide, openRoom, outcomeOf, publish, report } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { ago, photo, writes } from '../support/samples';
import { all, idsIn, newsTypesFor, patch, stored } from '../support/stored';
import { deliver } from '../support/triggers';

const media = [photo('original')];
const coverUps = {
  'an edit': [
    'post',
    { text: 'Original' },
    (ada, id) => ada.write(writes.editPost(id)),
  ],
  'a new name': ['user', { title: 'Ada' }, ada => ada.write(writes.profile())],
  'a deletion': [
    'message',
    { text: 'Original', media },
    (ada, id) => ada.write(writes.delete('message', id)),
  ],
  expiry: [
    'story',
    { media },
    (_, id) =>
      patch(`stories/${id}`, { createdAt: ago(DAY) }).then(() =>
        sweepStories.run({}),
      ),
  ],
};

for (const [name, [type, evidence, coverUp]] of Object.entries(coverUps)) {
  for (const when of ['before', 'after']) {
    test(`evidence survives ${name} ${when} the report’s trigger ran`, async ({
      ada,
      ben,
      triggers,
    }) => {
      const id = await publish[type](ada, ben);
      await report(ben, type, id);
      await (when === 'after' && triggers.settle());
      await coverUp(ada, id);
      await triggers.settle();
      expect(await all('cases')).toMatchObject([{ evidence: [evidence] }]);
    });
  }
}

test('reported media stays in the store until its case is closed', async ({
  ada,
  ben,
  mod,
  triggers,
}) => {
  const postId = await publish.post(ada);
  const reportId = await report(ben, 'post', postId);
  const due = () =>
    triggers.settle().then(() => ada.phone.read(dueDiscards(ada.id)));
  await triggers.settle();
  await ada.write(writes.delete('post', postId));
  expect(await due()).toEqual([]);
  expect(await ada.call('listOwnMedia', {})).toEqual({ urls: [], rest: [] });
  await decide(mod, reportId, 'remove');
  expect(await due()).toMatchObject([{ urls: media.flatMap(urlsOf) }]);
});

test('a target has one case, with its reports, its versions and the author’s record', async ({
  ada,
  ben,
  mod,
  join,
  triggers,
}) => {
  const eve = await join('Eve', { code: await unusedCodeOf(ada.id) });
  await decide(
    mod,
    await report(ben, 'post', await eve.post('Earlier')),
    'remove',
  );
  const postId = await eve.post('Original');
  await report(ada, 'post', postId, { note: 'Again' });
  await eve.write(writes.editPost(postId));
  await report(ben, 'post', postId, { reason: 'other' });
  await triggers.settle();
  expect(caseSchema.array().parse(await all('cases'))).toMatchObject([
    {
      authorName: 'Eve (@eve)',
      inviterName: 'Ada (@ada)',
      removals: 1,
      reportCount: 2,
      reports: [{ reason: 'spam', note: 'Again' }, { reason: 'other' }],
      evidence: [{ text: 'Original' }, { text: 'Edited' }],
    },
  ]);
});

for (const [targetType, make] of Object.entries(publish)) {
  test(`three reports hide a ${targetType} until they are dismissed`, async ({
    ada,
    mod,
    triggers,
  }) => {
    const targetId = await make(ada, mod);
    const reportAs = name => report(actorFor(name), targetType, targetId);
    async function isHidden() {
      await triggers.settle();
      const item = await stored(targetPath({ targetType, targetId }));
      return item.underReview ?? item.status === 'hidden';
    }
    await reportAs('first');
    await reportAs('second');
    expect(await isHidden()).toBe(false);

    const reportId = await reportAs('third');
    const [third] = await triggers.take();
    await deliver(third);
    await deliver(third);
    expect(await isHidden()).toBe(true);
    expect(await newsTypesFor(ada)).toEqual(['under_review']);
    expect(await stored(`access/${ada.id}`)).toMatchObject({
      status: 'active',
    });

    await decide(mod, reportId, 'dismiss');
    await deliver(third);
    expect(await isHidden()).toBe(false);
    expect(await all('reports', { state: 'dismissed' })).toHaveLength(3);
    expect([...(await all('cases')), ...(await all('queue'))]).toEqual([]);
  });
}

test('a hidden room leaves the list and takes nobody new', async ({
  ada,
  ben,
  cleo,
  triggers,
}) => {
  const roomId = await openRoom(ada, ben);
  await triggers.settle();
  await patch(`rooms/${roomId}`, { status: 'hidden' });
  await triggers.settle();
  const join = member =>
    outcomeOf(member.call('joinRoom', { roomId, seat: 'again' }));
  expect(await idsIn('liveRooms')).toEqual([]);
  expect([await join(ben), await join(cleo)]).toEqual(['done', 'gone']);
});
