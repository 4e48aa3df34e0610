import type { Access } from '@porchlight/domain/account';
import { otherOfPair, ownerOf, randomId } from '@porchlight/domain/ids';
import { eraseConversation } from '../messages/conversation';
import { forgetRemovals, leaveAllRooms } from '../rooms/roomStore';
import { db, matching } from '../platform/firestore';
import {
  deleteAll,
  inPages,
  STUBS_PER_PAGE,
  updateAll,
} from '../platform/pages';
import { deleteSignIn } from './signIn';

// Each deletion fires the trigger that corrects counts, timelines and notifications.
const owned = {
  follows: ['followerId', 'followeeId'],
  blocks: ['blockerId', 'blockedId'],
  posts: ['authorId'],
  comments: ['authorId'],
  stories: ['authorId'],
  rooms: ['hostId'],
  likes: ['userId'],
  rsvps: ['userId'],
  storyViews: ['userId'],
  notifications: ['userId', 'actorId'],
  handles: ['uid'],
};

const holdNoText = ['follows', 'likes', 'rsvps', 'storyViews'];

const keptWithoutName = {
  inviteCodes: ['ownerId', 'usedBy'],
  accounts: ['invitedBy'],
  places: ['createdBy'],
};

const pairs = (fieldsOf: Record<string, string[]>) =>
  Object.entries(fieldsOf).flatMap(([collection, fields]) =>
    fields.map(field => ({ collection, field })),
  );

async function eraseConversations(uid: string) {
  const conversations = db
    .collection('conversations')
    .where('memberIds', 'array-contains', uid)
    .limit(1);
  for (;;) {
    const [conversation] = (await conversations.get()).docs;
    if (!conversation) {
      return;
    }
    await eraseConversation(
      ownerOf(conversation.id),
      otherOfPair(conversation.id),
    );
  }
}

// A case stays open when its reporter leaves, who may be leaving because of it.
const unnameReports = (uid: string) =>
  inPages(matching('reports', 'reporterId', uid), (reports, tx) =>
    reports.forEach(report => {
      tx.delete(report.ref);
      tx.set(db.doc(`reports/${randomId()}`), {
        ...report.data(),
        reporterId: null,
      });
    }),
  );

/** Shuts the account out at once. A trigger does the rest. */
export const beginErasing = (uid: string) =>
  db.doc(`access/${uid}`).set({
    status: 'deleting',
    role: 'member',
    hasProfile: false,
    hidden: [],
    suspensionReason: null,
  } satisfies Access);

/** Safe to cut off and run again: `access` goes last, and marks the work as unfinished. */
export async function eraseAccount(uid: string) {
  await deleteSignIn(uid);
  await leaveAllRooms(uid);
  await forgetRemovals(uid);
  for (const { collection, field } of pairs(owned)) {
    await deleteAll(
      matching(collection, field, uid),
      holdNoText.includes(collection) ? STUBS_PER_PAGE : undefined,
    );
  }
  await eraseConversations(uid);
  await unnameReports(uid);
  await deleteAll(
    matching('inviteCodes', 'ownerId', uid).where('state', 'in', [
      'unused',
      'revoked',
    ]),
  );
  await deleteAll(
    matching('places', 'createdBy', uid).where('status', 'in', [
      'pending',
      'rejected',
    ]),
  );
  for (const { collection, field } of pairs(keptWithoutName)) {
    await updateAll(matching(collection, field, uid), { [field]: null });
  }
  await db.recursiveDelete(db.doc(`users/${uid}`));
  for (const collection of [
    'budgets',
    'records',
    'suspensions',
    'accounts',
    'access',
  ]) {
    await db.doc(`${collection}/${uid}`).delete();
  }
}
