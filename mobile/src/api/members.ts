import { z } from 'zod/v3';
import { otherOfPair, ownerOf, pairId } from '@porchlight/domain/ids';
import { inviteSchema, type Invite } from '@porchlight/domain/invites';
import { memberSchema, type Member } from '@porchlight/domain/members';
import {
  keyed,
  list,
  marksTable,
  type QuerySpec,
  type RowRef,
  type Table,
} from './sources';

export const accessPath = (memberId: string) => `access/${memberId}`;

/** For a profile screen, whose counts move. */
export const liveMemberTable: Table<Member> = {
  schema: memberSchema,
  cached: true,
  ...keyed('users', [['status', '==', 'active']]),
};

/** For names and avatars. `profileChanges` says when one is outdated. */
export const memberTable: Table<Member> = {
  ...liveMemberTable,
  readOnce: true,
};

export const memberRef = (id: string): RowRef => ({ table: memberTable, id });

export const profileChanges = (since: number) =>
  ({
    collection: 'profileChanges',
    where: [['changedAt', '>', new Date(Math.ceil(since))]],
    orderBy: 'changedAt',
    limit: 5,
  }) satisfies QuerySpec;

export const followTable = marksTable('follows', 'followerId', 'followeeId');

export const followSides = {
  followers: { field: 'followeeId', listed: ownerOf },
  following: { field: 'followerId', listed: otherOfPair },
};
export type FollowSide = keyof typeof followSides;

export function followList(me: string, memberId: string, side: FollowSide) {
  const { field, listed } = followSides[side];
  return list({
    collection: 'follows',
    where: [[field, '==', memberId]],
    orderBy: 'createdAt',
    cached: memberId === me,
    needs: id => [
      memberRef(listed(id)),
      { table: followTable, id: pairId(me, listed(id)) },
    ],
  });
}

export const blockTable: Table<{ name: string }> = {
  schema: z.object({ name: z.string() }),
  path: id => `blocks/${id}`,
  ignoresBlocks: true,
};

export const blockList = (me: string) =>
  list({
    collection: 'blocks',
    where: [['blockerId', '==', me]],
    orderBy: 'createdAt',
    table: blockTable,
    ignoresBlocks: true,
  });

export const inviteTable: Table<Invite> = {
  schema: inviteSchema,
  path: code => `inviteCodes/${code}`,
};

export const inviteList = (me: string) =>
  list({
    collection: 'inviteCodes',
    where: [['ownerId', '==', me]],
    orderBy: 'createdAt',
    table: inviteTable,
  });
