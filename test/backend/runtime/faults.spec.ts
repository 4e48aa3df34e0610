import fc from 'fast-check';
import { setTimeout as pause } from 'node:timers/promises';
import { addresseeOf } from '@porchlight/domain/ids';
import { changeOf } from '../../../mobile/src/api/writes';
import { previewRef } from '../../../mobile/src/media/attachment';
import { attachment, expect, test } from '../support/runningApp';
import { photo, plan, writes } from '../support/samples';
import { admin, stored } from '../support/stored';

const SEED = Number(process.env.SEED ?? 1);
const ACTIONS = 500;

const actions = {
  post: ({ ada, text }) => [writes.post(ada, { text })],
  photoPost: ({ ada, text }) => [
    writes.post(ada, { kind: 'photo', text }),
    'image',
    'image',
  ],
  videoPost: ({ ada, text }) => [
    writes.post(ada, { kind: 'video', text }),
    'video',
  ],
  editPost: ({ own, text }) => [writes.editPost(own.postId, { text })],
  deletePost: async ({ ada, text }) => [
    writes.delete('post', await ada.post(text)),
  ],
  comment: ({ ada, peer, text }) => [
    writes.comment(ada, peer.postId, { text }),
  ],
  editComment: ({ own, text }) => [writes.editComment(own.commentId, text)],
  story: ({ ada }) => [writes.story(ada), 'image'],
  viewStory: async ({ peer }) => [writes.viewStory(await peer.story(photo()))],
  message: ({ ada, peer, text }) => [writes.message(ada, peer, { text })],
  photoMessage: ({ ada, peer, text }) => [
    writes.message(ada, peer, { text }),
    'image',
  ],
  readMessages: ({ peer }) => [writes.readMessages(peer.id)],
  readNotifications: () => [writes.readNotifications()],
  follow: ({ peer, on }) => [writes.follow(peer.id, on)],
  like: ({ peer, on }) => [writes.like(peer.postId, on)],
  rsvp: ({ peer, on }) => [writes.rsvp(peer.postId, on)],
  block: ({ mod, on }) => [writes.block(mod.id, on)],
  profile: ({ text }) => [writes.profile({ bio: text })],
  place: ({ text }) => [writes.place({ name: text })],
  report: async ({ peer, text }) => [
    writes.report('story', await peer.story(photo()), { note: text }),
  ],
};

const faults = {
  cut: app => app.link.cut(),
  lostAnswer: app => (app.link.losesNextAnswer = true),
  offline: app => app.setOnline(false),
  restart: app => app.restart(),
  offlineRestart: app => {
    app.setOnline(false);
    return app.restart();
  },
};

const burst = fc.record({
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(...Object.keys(actions)),
      peer: fc.nat(1),
      on: fc.boolean(),
    }),
    { minLength: 20, maxLength: 20 },
  ),
  fault: fc.constantFrom(...Object.keys(faults)),
  faultAt: fc.integer({ min: 5, max: 15 }),
  faultAfterMs: fc.nat(80),
});

// Of several taps on one heart, only the last has to be sent.
const isReplaceable = write => 'on' in write || 'upTo' in write;

/** What a member would see out of order: their posts, a thread, a conversation, one thing's edits. */
const sequenceOf = ({ act, id }) =>
  ({
    post: act,
    story: act,
    comment: act + addresseeOf(id),
    message: act + addresseeOf(id),
  })[act] ?? act + id;

async function expectOnceAndInOrder(items, me) {
  const { docs } = await admin.collection(`users/${me}/receipts`).get();
  const arrivals = new Map(
    docs.map(({ id, createTime }) => [id, createTime.valueOf()]),
  );
  expect(
    items.filter(({ id, write }) => !arrivals.has(id) && !isReplaceable(write)),
    'lost',
  ).toEqual([]);
  expect((await stored(`budgets/${me}`)).count, 'commits').toBe(arrivals.size);

  const arrived = items.filter(({ id }) => arrivals.has(id));
  for (const sequence of new Set(
    arrived.map(({ write }) => sequenceOf(write)),
  )) {
    const order = arrived
      .filter(({ write }) => sequenceOf(write) === sequence)
      .map(({ id }) => arrivals.get(id));
    expect(order, sequence).toEqual(order.toSorted());
  }
}

async function expectLastWordStored(items, me) {
  const uploaded = each =>
    JSON.parse(JSON.stringify(previewRef(each)).replaceAll('local:', 'media:'));
  const changes = items.map(({ write, attachments }) =>
    changeOf(write, me, attachments.map(uploaded), expect.any(Number)),
  );
  for (const [path, fields] of new Map(
    changes.map(change => [change.path, change.fields]),
  )) {
    expect(await stored(path), path).toEqual(
      fields ? expect.objectContaining(fields) : null,
    );
  }
}

test(`${ACTIONS} actions under faults: none lost, doubled or out of order (seed ${SEED})`, async ({
  app,
  ada,
  ben,
  cleo,
  mod,
}) => {
  test.setTimeout(180_000);
  const postId = await ada.post('Hello');
  const own = { postId, commentId: await ada.comment(postId, 'Nice') };
  const peers = await Promise.all(
    [ben, cleo].map(async peer => ({
      ...peer,
      postId: await peer.write(writes.meetup(peer, plan('cafe'))),
    })),
  );
  app.duringUpload = async () => {
    await pause(5);
    if (app.link.isDown) {
      throw new Error('The network is gone.');
    }
  };

  const items = [];
  const waiting = () =>
    expect.poll(() => app.unsent().length, {
      intervals: [20],
      timeout: 45_000,
    });
  for (const { steps, fault, faultAt, faultAfterMs } of fc.sample(
    fc.noBias(burst),
    { seed: SEED, numRuns: ACTIONS / 20 },
  )) {
    for (const [index, { action, peer, on }] of steps.entries()) {
      if (index === faultAt) {
        await pause(faultAfterMs);
        await faults[fault](app);
      }
      const [write, ...media] = await actions[action]({
        ada,
        mod,
        own,
        on,
        peer: peers[peer],
        text: `Number ${items.length}`,
      });
      items.push(app.queue(write, media.map(attachment)));
    }
    app.setOnline(true);
    // The next fault then strikes while items are on their way.
    await waiting().toBeLessThan(10);
  }
  await waiting().toBe(0);

  expect(items).toHaveLength(ACTIONS);
  expect(app.link.lostAnswers).toBeGreaterThan(0);
  await expectOnceAndInOrder(items, ada.id);
  await expectLastWordStored(items, ada.id);
});
