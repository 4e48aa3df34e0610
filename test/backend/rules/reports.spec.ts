import { newOwnedId } from '@porchlight/domain/ids';
import {
  caseQueue,
  caseTable,
  moderationLog,
  suspensions,
} from '../../../mobile/src/api/moderation';
import { publish, report } from '../support/acts';
import { test } from '../support/fixtures';
import { each, expectRules } from '../support/phones';
import { writes } from '../support/samples';

test('a member reports what others made, once', async ({ ada, ben }) => {
  for (const [type, make] of Object.entries(publish)) {
    const complaint = writes.report(type, await make(ada, ben));
    await expectRules({
      allows: { [type]: () => ben.phone.write(complaint) },
      denies: { [`own ${type}`]: () => ada.phone.write(complaint) },
    });
    await expectRules({
      denies: { [`${type} again`]: () => ben.phone.write(complaint) },
    });
  }
});

test('a member reports only what they could see, in their own name', async ({
  ada,
  ben,
  cleo,
}) => {
  const messageId = await ada.message(ben.id, 'hi');
  const complaint = writes.report('user', ada.id);
  await expectRules({
    allows: { profile: () => cleo.phone.write(complaint) },
    denies: {
      'others’ message': () =>
        cleo.phone.write(writes.report('message', messageId)),
      'a missing post': () =>
        cleo.phone.write(writes.report('post', newOwnedId(ada.id))),
      'an unknown type': () => cleo.phone.write(writes.report('place', ada.id)),
      'in another’s name': () =>
        cleo.phone.alter(complaint, { reporterId: ben.id }),
      'under a second id': () =>
        cleo.phone.alter(writes.report('user', 'other'), { targetId: ada.id }),
      'own evidence': () =>
        cleo.phone.alter(complaint, { evidence: { text: 'Made up' } }),
    },
  });
});

test('moderators read cases, but not those about themselves', async ({
  ada,
  ben,
  mod,
  triggers,
}) => {
  await report(ben, 'user', ada.id);
  await report(ben, 'user', mod.id);
  await triggers.settle();
  const about = ({ id }) => ({
    case: caseTable.path(`${id}_user`),
    cases: caseTable.batch([`${id}_user`]),
    report: `reports/${ben.id}_${id}_user`,
  });
  const readsBy = ({ phone }) => ({
    ...each(about(ada), phone.read),
    ...each({ caseQueue, moderationLog, suspensions }, phone.list),
  });
  await expectRules({ allows: readsBy(mod), denies: readsBy(ben) });
  await expectRules({ denies: each(about(mod), mod.phone.read) });
});
