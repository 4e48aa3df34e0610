import {
  FieldPath,
  Timestamp,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { Member } from '@porchlight/domain/members';
import type { Post } from '@porchlight/domain/posts';
import { whyHidden } from '@porchlight/domain/visibility';
import { callable } from '../platform/callable';
import { matching, read } from '../platform/firestore';

const PAGE_SIZE = 20;

async function seesMember(id: string, hidden: string[]) {
  return (
    !hidden.includes(id) &&
    (await read<Member>(`users/${id}`))?.status === 'active'
  );
}

async function seesPost(id: string, hidden: string[]) {
  return !whyHidden((await read<Post>(`posts/${id}`)) ?? null, {
    hidden,
    now: Date.now(),
  });
}

const lists = {
  followers: {
    collection: 'follows',
    of: 'followeeId',
    listed: 'followerId',
    sees: seesMember,
  },
  following: {
    collection: 'follows',
    of: 'followerId',
    listed: 'followeeId',
    sees: seesMember,
  },
  going: {
    collection: 'rsvps',
    of: 'postId',
    listed: 'userId',
    sees: seesPost,
  },
};

/** Reads on past those that are left out, since a cursor that stopped at one would name them. */
async function firstMatches(
  query: Query,
  isShown: (mark: QueryDocumentSnapshot) => boolean,
  count: number,
): Promise<QueryDocumentSnapshot[]> {
  const { docs } = await query.limit(count).get();
  const shown = docs.filter(isShown);
  return docs.length < count || shown.length === count
    ? shown
    : shown.concat(
        await firstMatches(
          query.startAfter(docs.at(-1)),
          isShown,
          count - shown.length,
        ),
      );
}

/** Rules cannot leave one member out of a list, and a blocked member must not learn where the other is going. */
export const listMembers = callable(
  'listMembers',
  { for: 'member' },
  async ({ list, id, after }, { hidden }) => {
    const { collection, of, listed, sees } = lists[list];
    const query = matching(collection, of, id)
      .orderBy('createdAt', 'desc')
      .orderBy(FieldPath.documentId(), 'desc');
    const [allowed, marks] = await Promise.all([
      sees(id, hidden),
      firstMatches(
        after
          ? query.startAfter(
              new Timestamp(after.seconds, after.nanoseconds),
              after.id,
            )
          : query,
        mark => !hidden.includes(mark.get(listed)),
        PAGE_SIZE,
      ),
    ]);
    const page = allowed ? marks : [];
    const last = page[PAGE_SIZE - 1];
    const { seconds, nanoseconds } = last?.get('createdAt') ?? {};
    return {
      memberIds: page.map(mark => mark.get(listed)),
      next: last ? { seconds, nanoseconds, id: last.id } : null,
    };
  },
);
