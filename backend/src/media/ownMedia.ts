import {
  FieldPath,
  type DocumentData,
  type Query,
} from 'firebase-admin/firestore';
import type { MediaHolder } from '@porchlight/domain/callables';
import { messagePath } from '@porchlight/domain/ids';
import { urlsOf } from '@porchlight/domain/media';
import type { Member } from '@porchlight/domain/members';
import { callable } from '../platform/callable';
import { db, matching, read } from '../platform/firestore';
import { inPages } from '../platform/pages';

const PAGE_SIZE = 250;

const filesOf = ({ media, urls }: DocumentData): string[] =>
  urls ?? [media ?? []].flat().flatMap(urlsOf);

const holders: Record<MediaHolder, (uid: string) => Query> = {
  posts: uid => matching('posts', 'authorId', uid),
  stories: uid => matching('stories', 'authorId', uid),
  messages: uid =>
    db
      .collectionGroup('messages')
      .where('senderId', '==', uid)
      .where('media.type', '==', 'image'),
  discards: uid => db.collection(`users/${uid}/discards`),
};

async function pageOf(holder: MediaHolder, uid: string, afterId?: string) {
  const query = holders[holder](uid)
    .orderBy(FieldPath.documentId())
    .select('media', 'urls')
    .limit(PAGE_SIZE);
  const cursor =
    afterId && (holder === 'messages' ? messagePath(afterId) : afterId);
  const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
  const last = docs[PAGE_SIZE - 1];
  return {
    urls: docs.flatMap(each => filesOf(each.data())),
    rest: last ? [{ holder, afterId: last.id }] : [],
  };
}

async function evidenceAgainst(uid: string) {
  const urls = new Set<string>();
  await inPages(matching('cases', 'authorId', uid).select('evidence'), cases =>
    cases
      .flatMap(open => open.get('evidence'))
      .flatMap(filesOf)
      .forEach(url => urls.add(url)),
  );
  return urls;
}

/** A page of what the app removes from the store before an account is deleted: all but open evidence. */
export const listOwnMedia = callable(
  'listOwnMedia',
  { for: 'signedIn', perMinute: 60 },
  async ({ rest }, { uid }) => {
    const [member, evidence, ...pages] = await Promise.all([
      read<Member>(`users/${uid}`),
      evidenceAgainst(uid),
      ...rest.map(({ holder, afterId }) => pageOf(holder, uid, afterId)),
    ]);
    const urls = new Set(
      pages.flatMap(page => page.urls).concat(member?.avatarUrl ?? []),
    );
    return {
      urls: [...urls].filter(url => !evidence.has(url)),
      rest: pages.flatMap(page => page.rest),
    };
  },
);
