import { limits, MINUTE } from '@porchlight/domain/limits';
import { liveRooms, roomChannel } from '../../../mobile/src/api/rooms';
import { openRoom } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { each, expectRules, isAllowed } from '../support/phones';
import { ago } from '../support/samples';
import { patch } from '../support/stored';

const offer = (from, to) => ({
  from: from.id,
  to: to.id,
  fromSeat: 'seat',
  toSeat: 'seat',
  epoch: 1,
  kind: 'offer',
  sdp: 'v=0',
});

test('only those in a room use its channel, each in their own name', async ({
  ada,
  ben,
  cleo,
}) => {
  const roomId = await openRoom(ada, ben);
  await patch(`rooms/${roomId}/heartbeats/${ben.id}`, { at: ago(MINUTE) });
  function attemptsBy({ phone }, name) {
    const channel = roomChannel(phone, roomId, name.id);
    return {
      beat: channel.beat,
      react: () => channel.react('love'),
      signal: () => channel.signal(offer(name, ada)),
      signals: () => phone.read(channel.signals),
    };
  }
  await expectRules({ denies: attemptsBy(cleo, cleo) });
  await expectRules({
    allows: attemptsBy(ben, ben),
    denies: attemptsBy(ada, ben),
  });

  const collection = name => ({ collection: `rooms/${roomId}/${name}` });
  await expectRules({
    allows: {
      list: () => cleo.phone.list(liveRooms),
      reactions: () => ben.phone.read(collection('reactions')),
    },
    denies: {
      'reactions from outside': () => cleo.phone.read(collection('reactions')),
      heartbeats: () => ada.phone.read(collection('heartbeats')),
      'everyone’s signals': () => ada.phone.read(collection('signals')),
    },
  });
});

test('a signal links two present seats and has a size limit', async ({
  ada,
  ben,
  cleo,
  mod,
  join,
}) => {
  const eve = await join('Eve');
  const roomId = await openRoom(ada, ben, cleo, eve);
  const channel = roomChannel(ben.phone, roomId, ben.id);
  await patch(`rooms/${roomId}`, { speakerIds: [ada.id, cleo.id] });
  await patch(`access/${ben.id}`, { hidden: [cleo.id] });
  const signal = fields => channel.signal({ ...offer(ben, ada), ...fields });
  await expectRules({
    allows: { longest: () => signal({ sdp: 'a'.repeat(limits.signalLength) }) },
    denies: {
      ...each(
        {
          'too long': { sdp: 'a'.repeat(limits.signalLength + 1) },
          'a list': { sdp: ['a'] },
          'an old seat': { fromSeat: 'old' },
          'their old seat': { toSeat: 'old' },
          'to an outsider': { to: mod.id },
          'to oneself': { to: ben.id },
          'between listeners': { to: eve.id },
          'across a block': { to: cleo.id },
          'from another': { from: cleo.id },
          kind: { kind: 'shout' },
          epoch: { epoch: 'one' },
          'an unknown field': { extra: 1 },
        },
        signal,
      ),
      'an unknown reaction': () => channel.react('boo'),
    },
  });
});

test('a changed app cannot flood a room', async ({ ada, ben }) => {
  const roomId = await openRoom(ada, ben);
  const channel = roomChannel(ben.phone, roomId, ben.id);
  for (const [path, gapMs, write] of [
    [`heartbeats/${ben.id}`, limits.heartbeatMs / 4, channel.beat],
    [`reactions/${ben.id}`, limits.reactionGapMs, () => channel.react('fire')],
    [
      `signals/${ben.id}_${ada.id}`,
      limits.signalGapMs,
      () => channel.signal(offer(ben, ada)),
    ],
  ]) {
    const document = `rooms/${roomId}/${path}`;
    await patch(document, { at: ago(MINUTE) });
    const start = Date.now();
    let accepted = 0;
    for (let attempt = 0; attempt < 10; attempt++) {
      accepted += Number(await isAllowed(write));
    }
    expect(accepted, path).toBeGreaterThan(0);
    expect(accepted, path).toBeLessThanOrEqual(
      1 + (Date.now() - start) / gapMs,
    );
    await expectRules({
      denies: { 'starting over': () => ben.phone.sendBare({ path: document }) },
    });
    await patch(document, { at: ago(gapMs) });
    await expectRules({ allows: { [`${path} after the gap`]: write } });
  }
});

test('a room under review goes on only for those in it', async ({
  ada,
  ben,
  cleo,
}) => {
  const path = `rooms/${await openRoom(ada, ben)}`;
  await patch(path, { status: 'hidden' });
  await expectRules({
    allows: { inside: () => ben.phone.read(path) },
    denies: { outside: () => cleo.phone.read(path) },
  });
});
