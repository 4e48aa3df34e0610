import { z } from 'zod/v3';
import { emailSchema } from './account';
import { birthDateSchema, utcOffsetSchema } from './age';
import { idSchema } from './ids';
import { codeSchema } from './invites';
import { limits } from './limits';
import { handleSchema, profileSchema } from './members';
import { placeDetailsSchema } from './places';
import { moderatorReasonSchema, verdictSchema } from './reports';
import { roomActionSchema, roomTitleSchema, type IceSettings } from './rooms';
import { line } from './text';

const nothing = z.object({});
const listCursor = z.object({
  seconds: z.number().int().min(0).max(1e10),
  nanoseconds: z.number().int().min(0).lt(1e9),
  id: idSchema,
});
const mediaHolder = z.enum(['posts', 'stories', 'messages', 'discards']);
export type MediaHolder = z.infer<typeof mediaHolder>;
const mediaCursors = z
  .array(z.object({ holder: mediaHolder, afterId: idSchema.optional() }))
  .max(mediaHolder.options.length)
  .default(mediaHolder.options.map(holder => ({ holder })));
const reason = moderatorReasonSchema.optional();

/** The input of each callable function. All are safe to repeat. */
export const callableInputs = {
  createAccount: z.object({
    birthDate: birthDateSchema,
    utcOffset: utcOffsetSchema,
    acceptsRules: z.literal(true),
  }),
  correctEmail: z.object({ email: emailSchema }),
  redeemInvite: z.object({ code: codeSchema }),
  createProfile: profileSchema.extend({ handle: handleSchema }),
  renewInvites: nothing,
  revokeInvite: z.object({ code: codeSchema }),
  listOwnMedia: z.object({ rest: mediaCursors }),
  deleteAccount: nothing,
  serverTime: nothing,

  searchMembers: z.object({ query: line(limits.searchQuery) }),
  suggestMembers: nothing,
  listMembers: z.object({
    list: z.enum(['followers', 'following', 'going']),
    id: idSchema,
    after: listCursor.optional(),
  }),
  findHandle: z.object({ handle: handleSchema }),

  startRoom: z.object({ roomId: idSchema, title: roomTitleSchema }),
  joinRoom: z.object({ roomId: idSchema, seat: idSchema }),
  leaveRoom: z.object({ roomId: idSchema, seat: idSchema }),
  roomAction: z.object({
    roomId: idSchema,
    action: roomActionSchema,
    memberId: idSchema.optional(),
  }),

  moderate: z.object({ reportId: idSchema, action: verdictSchema, reason }),
  undoRemoval: z.object({ logId: idSchema }),
  liftSuspension: z.object({ memberId: idSchema }),
  makeInviteCodes: z.object({
    batchId: idSchema,
    count: z.number().int().min(1).max(limits.codeBatch),
  }),
  approvePlace: z.object({
    placeId: idSchema,
    approve: z.boolean().default(true),
    reason,
  }),
  correctPlace: placeDetailsSchema.extend({ placeId: idSchema }),
  withdrawPlace: z.object({ placeId: idSchema, reason: moderatorReasonSchema }),
};

type Results = {
  listOwnMedia: { urls: string[]; rest: z.infer<typeof mediaCursors> };
  serverTime: { now: number };
  searchMembers: { memberIds: string[] };
  suggestMembers: { memberIds: string[]; inviterId: string | null };
  listMembers: { memberIds: string[]; next: z.infer<typeof listCursor> | null };
  findHandle: { memberId: string | null };
  joinRoom: { ice: IceSettings };
  makeInviteCodes: { codes: string[] };
};

type Inputs = typeof callableInputs;
export type CallableName = keyof Inputs;
export type CallableInput<Name extends CallableName> = z.input<Inputs[Name]>;
export type CheckedInput<Name extends CallableName> = z.output<Inputs[Name]>;
export type CallableResult<Name extends CallableName> =
  Name extends keyof Results ? Results[Name] : void;
