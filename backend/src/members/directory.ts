import { FieldValue } from 'firebase-admin/firestore';
import { handleSchema, type Member } from '@porchlight/domain/members';
import { searchKey, searchTerms } from '@porchlight/domain/search';
import { discardMedia } from '../media/discards';
import { callable } from '../platform/callable';
import { applyEffects } from '../platform/effects';
import { db, matching, read } from '../platform/firestore';
import { onChange } from '../platform/triggers';
import { holderOf } from './handles';

const RESULTS = 20;

const isListed = (member?: Member) =>
  member?.status === 'active' && !member.underReview;

async function ifListed(uid?: string | null): Promise<string[]> {
  return uid && isListed(await read<Member>(`users/${uid}`)) ? [uid] : [];
}

const except = (memberIds: string[], unwanted: string[]) =>
  [...new Set(memberIds)].filter(id => !unwanted.includes(id));

export const onMember = onChange<Member>(
  'users',
  async ({ id, before, touches }) => {
    if (touches('displayName', 'avatarUrl', 'status', 'underReview')) {
      await applyEffects<Member>(`users/${id}`, member => ({
        documents: [
          // Phones cache names and avatars, and watch these stubs to learn which are outdated.
          {
            path: `profileChanges/${id}`,
            fields: { changedAt: FieldValue.serverTimestamp() },
          },
          isListed(member) && {
            path: `directory/${id}`,
            fields: {
              name: searchKey(member.displayName),
              terms: searchTerms(member.handle, member.displayName),
            },
          },
        ],
      }));
    }
    if (before?.avatarUrl && touches('avatarUrl')) {
      await discardMedia({ targetType: 'user', targetId: id }, [
        before.avatarUrl,
      ]);
    }
  },
);

export const searchMembers = callable(
  'searchMembers',
  { for: 'member' },
  async ({ query }, { hidden }) => {
    const handle = handleSchema.safeParse(query).data;
    const [exact, found] = await Promise.all([
      handle ? holderOf(handle).then(ifListed) : [],
      db
        .collection('directory')
        .where('terms', 'array-contains', searchKey(query))
        .orderBy('name')
        .select()
        .limit(RESULTS)
        .get(),
    ]);
    return {
      memberIds: except([...exact, ...found.docs.map(({ id }) => id)], hidden),
    };
  },
);

export const findHandle = callable(
  'findHandle',
  { for: 'member' },
  async ({ handle }, { hidden }) => {
    const memberId = await holderOf(handle);
    return {
      memberId: memberId && !hidden.includes(memberId) ? memberId : null,
    };
  },
);

export const suggestMembers = callable(
  'suggestMembers',
  { for: 'member' },
  async (_, { uid, hidden }) => {
    const [inviter, popular] = await Promise.all([
      read<{ invitedBy: string | null }>(`accounts/${uid}`).then(account =>
        ifListed(account?.invitedBy),
      ),
      matching('users', 'status', 'active')
        .where('underReview', '==', false)
        .orderBy('followerCount', 'desc')
        .select()
        .limit(RESULTS)
        .get(),
    ]);
    const candidates = [...inviter, ...popular.docs.map(({ id }) => id), uid];
    const follows = await matching('follows', 'followerId', uid)
      .where('followeeId', 'in', candidates)
      .get();
    const followed = follows.docs.map(follow => follow.get('followeeId'));
    return {
      memberIds: except(candidates, [uid, ...hidden, ...followed]),
      inviterId: inviter[0] ?? null,
    };
  },
);
