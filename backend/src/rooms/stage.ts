import { limits } from '@porchlight/domain/limits';
import type { Room, RoomAction } from '@porchlight/domain/rooms';
import { refusal } from '../platform/refusal';

const plus = (ids: string[], id: string) => [...new Set([...ids, id])];
const minus = (ids: string[], id: string) => ids.filter(each => each !== id);

export const ended = (room: Room): Room => ({
  ...room,
  state: 'ended',
  seats: {},
  speakerIds: [],
  mutedIds: [],
  raisedHands: [],
  removedIds: [],
});

const offStage = (room: Room, memberId: string): Room => ({
  ...room,
  speakerIds: minus(room.speakerIds, memberId),
  mutedIds: minus(room.mutedIds, memberId),
  raisedHands: minus(room.raisedHands, memberId),
});

export function unseated(room: Room, memberId: string): Room {
  const seats = { ...room.seats };
  delete seats[memberId];
  return memberId === room.hostId
    ? ended(room)
    : { ...offStage(room, memberId), seats };
}

function onStage(room: Room, memberId: string): Room {
  if (room.speakerIds.includes(memberId)) {
    return room;
  }
  if (memberId !== room.hostId && !room.raisedHands.includes(memberId)) {
    throw refusal('handNotRaised');
  }
  if (room.speakerIds.length >= limits.roomSpeakers) {
    throw refusal('stageFull');
  }
  return {
    ...room,
    speakerIds: plus(room.speakerIds, memberId),
    mutedIds: plus(room.mutedIds, memberId),
    raisedHands: minus(room.raisedHands, memberId),
  };
}

const mayAct: Record<RoomAction, ('self' | 'host')[]> = {
  raiseHand: ['self'],
  lowerHand: ['self', 'host'],
  approve: ['host'],
  mute: ['self', 'host'],
  unmute: ['self'],
  moveToListeners: ['self', 'host'],
  remove: ['host'],
  end: ['host'],
};

export function afterAction(
  room: Room,
  actorId: string,
  action: RoomAction,
  memberId: string,
): Room {
  const allowed = mayAct[action].some(
    who => actorId === (who === 'self' ? memberId : room.hostId),
  );
  if (!allowed) {
    throw refusal(actorId === room.hostId ? 'invalid' : 'notHost');
  }
  if (!Object.hasOwn(room.seats, memberId)) {
    if (action === 'remove') {
      return room;
    }
    throw refusal('notInRoom');
  }
  const speaks = room.speakerIds.includes(memberId);

  switch (action) {
    case 'raiseHand':
      return speaks
        ? room
        : { ...room, raisedHands: plus(room.raisedHands, memberId) };
    case 'lowerHand':
      return { ...room, raisedHands: minus(room.raisedHands, memberId) };
    case 'approve':
      return onStage(room, memberId);
    case 'mute':
      return speaks
        ? { ...room, mutedIds: plus(room.mutedIds, memberId) }
        : room;
    case 'unmute':
      if (!speaks) {
        throw refusal('notSpeaker');
      }
      return { ...room, mutedIds: minus(room.mutedIds, memberId) };
    case 'moveToListeners':
      return offStage(room, memberId);
    case 'remove':
      return unseated(
        { ...room, removedIds: plus(room.removedIds, memberId) },
        memberId,
      );
    case 'end':
      return ended(room);
  }
}
