import { z } from 'zod/v3';
import { limits } from './limits';
import { line } from './text';
import { contentSchema } from './visibility';

export const roomSchema = contentSchema.extend({
  hostId: z.string(),
  title: z.string(),
  state: z.enum(['live', 'ended']),
  /** Who is in the room: member id to the id of their latest join. */
  seats: z.record(z.string()),
  speakerIds: z.array(z.string()),
  mutedIds: z.array(z.string()),
  raisedHands: z.array(z.string()),
  removedIds: z.array(z.string()),
  listenerCount: z.number(),
  noSpeakersSince: z.number().nullable(),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
});
export type Room = z.infer<typeof roomSchema>;
export type Stage = Pick<Room, 'seats' | 'speakerIds' | 'mutedIds'>;

export const roomTitleSchema = line(
  limits.roomTitle,
  'Give your room a title.',
);

export const roomActionSchema = z.enum([
  'raiseHand',
  'lowerHand',
  'approve',
  'mute',
  'unmute',
  'moveToListeners',
  'remove',
  'end',
]);
export type RoomAction = z.infer<typeof roomActionSchema>;

export const reactions = {
  applause: '👏',
  love: '❤️',
  laugh: '😂',
  fire: '🔥',
  idea: '💡',
} as const;
export const reactionSchema = z.enum([
  'applause',
  'love',
  'laugh',
  'fire',
  'idea',
]);
export type Reaction = z.infer<typeof reactionSchema>;

/** One side's latest word on one link. `retry` asks the offering side for a new epoch. */
export const signalSchema = z.object({
  from: z.string(),
  to: z.string(),
  fromSeat: z.string(),
  toSeat: z.string(),
  epoch: z.number(),
  kind: z.enum(['offer', 'answer', 'retry']),
  sdp: z.string(),
});
export type Signal = z.infer<typeof signalSchema>;

export type IceSettings = {
  /** Which addresses may be signalled: local-network ones, any, or only the relay's. */
  reach: 'local' | 'direct' | 'relay';
  servers: { urls: string[]; username?: string; credential?: string }[];
};

export const isAudible = (stage: Stage, memberId: string) =>
  stage.speakerIds.includes(memberId) && !stage.mutedIds.includes(memberId);
