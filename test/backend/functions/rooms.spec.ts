import { newOwnedId, pairId } from '@porchlight/domain/ids';
import { HOUR, limits, MINUTE } from '@porchlight/domain/limits';
import { sweepRooms } from '../../../backend/src';
import { openRoom, outcomeOf, tally } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { ago, times } from '../support/samples';
import { idsIn, patch, stored, tracesOf } from '../support/stored';

async function roomOf(host, ...guests) {
  const roomId = await openRoom(host, ...guests);
  const path = `rooms/${roomId}`;
  return {
    id: roomId,
    path,
    now: () => stored(path),
    act: (member, action, on?) =>
      member.call('roomAction', { roomId, action, memberId: on?.id }),
    join: (member, seat = 'seat') =>
      outcomeOf(member.call('joinRoom', { roomId, seat })),
    leave: (member, seat = 'seat') =>
      member.call('leaveRoom', { roomId, seat }),
    seat: ids =>
      patch(path, { seats: Object.fromEntries(ids.map(id => [id, 'seat'])) }),
  };
}

test('the host runs the stage, and only a member opens their own microphone', async ({
  ada,
  ben,
  cleo,
}) => {
  const room = await roomOf(ada, ben);
  for (const [actor, action, outcome, ...roles] of [
    [ada, 'approve', 'handNotRaised'],
    [ben, 'unmute', 'notSpeaker'],
    [ben, 'raiseHand', 'done', 'raisedHands'],
    [ben, 'approve', 'notHost', 'raisedHands'],
    [ada, 'lowerHand', 'done'],
    [ben, 'raiseHand', 'done', 'raisedHands'],
    [ada, 'approve', 'done', 'speakerIds', 'mutedIds'],
    [ada, 'unmute', 'invalid', 'speakerIds', 'mutedIds'],
    [ben, 'unmute', 'done', 'speakerIds'],
    [cleo, 'mute', 'notHost', 'speakerIds'],
    [ben, 'end', 'notHost', 'speakerIds'],
    [ada, 'mute', 'done', 'speakerIds', 'mutedIds'],
    [ben, 'moveToListeners', 'done'],
    [ada, 'remove', 'done'],
    [ben, 'raiseHand', 'notInRoom'],
  ]) {
    const result = await outcomeOf(room.act(actor, action, ben));
    const stage = await room.now();
    const held = ['raisedHands', 'speakerIds', 'mutedIds'].filter(role =>
      stage[role].includes(ben.id),
    );
    expect([result, ...held], `${actor.name}: ${action}`).toEqual([
      outcome,
      ...roles,
    ]);
  }
  expect(await room.join(ben)).toBe('roomRemoved');
});

test('approvals that race stop at ten speakers', async ({ ada }) => {
  const room = await roomOf(ada);
  const speakers = times(8, index => `speaker${index}`);
  const hands = times(3, index => `hand${index}`);
  await room.seat([...speakers, ...hands]);
  await patch(room.path, {
    speakerIds: [ada.id, ...speakers],
    raisedHands: hands,
  });
  expect(
    await tally(hands.map(id => room.act(ada, 'approve', { id }))),
  ).toEqual({ done: 1, stageFull: 2 });
  expect((await room.now()).speakerIds).toHaveLength(10);
});

test('the thirtieth seat goes to one of two who race for it', async ({
  ada,
  ben,
  cleo,
}) => {
  const room = await roomOf(ada);
  await room.seat(times(28, index => `guest${index}`));
  expect((await Promise.all([room.join(ben), room.join(cleo)])).sort()).toEqual(
    ['done', 'roomFull'],
  );
  expect(await room.join(ada, 'again')).toBe('done');
  expect(await room.now()).toMatchObject({ listenerCount: 29 });
});

test('a room ends when its host leaves, but not by a late goodbye from an earlier join', async ({
  ada,
  ben,
  triggers,
}) => {
  const room = await roomOf(ada, ben);
  const listed = () => triggers.settle().then(() => idsIn('liveRooms'));
  await room.join(ada, 'second');
  await room.leave(ada);
  expect(await listed()).toEqual([room.id]);
  await room.leave(ada, 'second');
  expect(await listed()).toEqual([]);
  expect(await room.join(ben)).toBe('roomEnded');

  await patch(room.path, { endedAt: ago(HOUR + MINUTE) });
  await sweepRooms.run({});
  expect(await tracesOf(room.id)).toEqual([]);
});

test('a room ends after five minutes with no speakers', async ({ ada }) => {
  const room = await roomOf(ada);
  await room.act(ada, 'moveToListeners');
  const { noSpeakersSince } = await room.now();
  for (const [minutes, state] of [
    [4, 'live'],
    [5, 'ended'],
  ]) {
    await patch(room.path, {
      noSpeakersSince: new Date(noSpeakersSince - minutes * MINUTE),
    });
    await sweepRooms.run({});
    expect(await room.now()).toMatchObject({ state });
  }
});

test('the sweep drops a listener whose app died, and ends the room of such a host', async ({
  ada,
  ben,
  cleo,
  triggers,
}) => {
  const room = await roomOf(ada, ben, cleo);
  await room.act(ben, 'raiseHand');
  await patch(`${room.path}/signals/${pairId(ada.id, ben.id)}`, {
    from: ada.id,
    to: ben.id,
  });
  await triggers.settle();
  async function kill({ id }) {
    await patch(`${room.path}/heartbeats/${id}`, {
      at: ago(limits.presenceMs + 1),
    });
    await sweepRooms.run({});
    await triggers.settle();
    return room.now();
  }
  expect(await kill(ben)).toMatchObject({
    state: 'live',
    listenerCount: 1,
    raisedHands: [],
  });
  expect(await idsIn(`${room.path}/signals`)).toEqual([]);
  expect(await kill(ada)).toMatchObject({ state: 'ended', listenerCount: 0 });
});

test('a member hosts one room at a time, under an id of their own, and cannot flood the list', async ({
  ada,
}) => {
  const start = roomId =>
    outcomeOf(ada.call('startRoom', { roomId, title: 'Hello' }));
  const [first, second] = times(2, () => newOwnedId(ada.id));
  for (const [roomId, outcome] of [
    [newOwnedId('another'), 'invalid'],
    [pairId(ada.id, 'a'.repeat(260)), 'invalid'],
    [first, 'done'],
    [second, 'done'],
    [second, 'done'],
    [newOwnedId(ada.id), 'tooFast'],
  ]) {
    expect(await start(roomId)).toBe(outcome);
  }
  expect(await idsIn('rooms', { state: 'live' })).toEqual([second]);
});

test('a late repeat of an earlier start does not end the present room', async ({
  ada,
}) => {
  const [earlier, present] = [await openRoom(ada), await openRoom(ada)];
  await ada.call('startRoom', { roomId: earlier, title: 'Hello' });
  expect(await idsIn('rooms', { state: 'live' })).toEqual([present]);
});
