import { targetPath } from '@porchlight/domain/reports';
import { whyHidden } from '@porchlight/domain/visibility';
import { actorFor } from '../../../dev/seed/actors';
import { messageTable } from '../../../mobile/src/api/messages';
import { commentTable, postTable } from '../../../mobile/src/api/posts';
import { roomTable } from '../../../mobile/src/api/rooms';
import { storyTable } from '../../../mobile/src/api/stories';
import { decide, publish, report, suspend } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { isAllowed } from '../support/phones';
import { times, writes } from '../support/samples';
import { admin, stored } from '../support/stored';

const tables = {
  post: postTable,
  comment: commentTable,
  story: storyTable,
  message: messageTable,
  room: roomTable,
};

const toEach = act => async cast => {
  for (const target of cast.targets) {
    await act(target, cast);
  }
};

// Ada is the author and Ben the reader.
const fates = {
  untouched: { reason: null, profileShows: true, befall: async () => {} },
  removed: {
    reason: 'removed',
    profileShows: true,
    befall: toEach(async ({ targetType, targetId }, { ben, mod }) =>
      decide(mod, await report(ben, targetType, targetId), 'remove'),
    ),
  },
  'reported three times': {
    reason: 'under_review',
    profileShows: true,
    befall: toEach(({ targetType, targetId }) =>
      Promise.all(
        times(3, index =>
          report(actorFor(`reporter${index}`), targetType, targetId),
        ),
      ),
    ),
  },
  deleted: {
    reason: 'gone',
    profileShows: true,
    befall: toEach(target => admin.doc(targetPath(target)).delete()),
  },
  'by a suspended member': {
    reason: 'suspended',
    profileShows: false,
    befall: ({ ada, mod }) => suspend(mod, ada),
  },
  'by someone the reader blocked': {
    reason: 'blocked',
    profileShows: false,
    befall: ({ ada, ben }) => ben.write(writes.block(ada.id)),
  },
  'by someone who blocked the reader': {
    reason: 'blocked',
    profileShows: false,
    befall: ({ ada, ben }) => ada.write(writes.block(ben.id)),
  },
};

for (const [fate, { reason, profileShows, befall }] of Object.entries(fates)) {
  test(`the rules and the app agree on content that is ${fate}`, async ({
    ada,
    ben,
    mod,
    triggers,
  }) => {
    const targets = [];
    for (const targetType of Object.keys(tables)) {
      targets.push({
        targetType,
        targetId: await publish[targetType](ada, ben),
      });
    }
    await triggers.settle();
    await befall({ ada, ben, mod, targets });
    await triggers.settle();

    const { hidden } = await stored(`access/${ben.id}`);
    for (const { targetType, targetId } of targets) {
      const { path, schema } = tables[targetType];
      const item = schema.nullable().parse(await stored(path(targetId)));
      // A message carries no mark of a suspension: the whole conversation closes instead.
      const isUnmarked = targetType === 'message' && reason === 'suspended';
      expect
        .soft(
          {
            rules: await isAllowed(() => ben.phone.read(path(targetId))),
            app: whyHidden(item, { hidden, now: Date.now() }),
          },
          targetType,
        )
        .toEqual({ rules: !reason, app: isUnmarked ? null : reason });
    }
    expect(
      await ben.phone.read({ collection: `users/${ben.id}/inbox` }),
    ).toHaveLength(reason ? 0 : 1);
    expect(await isAllowed(() => ben.phone.read(`users/${ada.id}`))).toBe(
      profileShows,
    );
  });
}
