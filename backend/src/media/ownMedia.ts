import type { DocumentData, Query } from 'firebase-admin/firestore';
import { urlsOf } from '@porchlight/domain/media';
import type { Member } from '@porchlight/domain/members';
import { callable } from '../platform/callable';
import { db, matching, read } from '../platform/firestore';
import { inPages } from '../platform/pages';

const attached = ({ media }: DocumentData) =>
  [media ?? []].flat().flatMap(urlsOf);

async function urlsIn(query: Query, pick = attached) {
  const urls: string[] = [];
  await inPages(query, page =>
    urls.push(...page.flatMap(document => pick(document.data()))),
  );
  return urls;
}

/** What the app removes from the store before an account is deleted: all but open evidence. */
export const listOwnMedia = callable(
  'listOwnMedia',
  { for: 'signedIn', perMinute: 5 },
  async (_, { uid }) => {
    const [member, evidence, ...owned] = await Promise.all([
      read<Member>(`users/${uid}`),
      urlsIn(matching('cases', 'authorId', uid), open =>
        open.evidence.flatMap(attached),
      ),
      urlsIn(matching('posts', 'authorId', uid)),
      urlsIn(matching('stories', 'authorId', uid)),
      urlsIn(db.collectionGroup('messages').where('senderId', '==', uid)),
      urlsIn(db.collection(`users/${uid}/discards`), ({ urls }) => urls),
    ]);
    const urls = new Set(owned.flat().concat(member?.avatarUrl ?? []));
    return { urls: [...urls].filter(url => !evidence.includes(url)) };
  },
);
