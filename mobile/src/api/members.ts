import { z } from 'zod/v3';
import { otherOfPair } from '@porchlight/domain/ids';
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

export const ownFollows = (me: string) =>
  list({
    collection: 'follows',
    where: [['followerId', '==', me]],
    orderBy: 'createdAt',
    needs: id => [memberRef(otherOfPair(id))],
    cached: true,
  });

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
