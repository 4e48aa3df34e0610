import { FieldValue } from 'firebase-admin/firestore';
import type { Access } from '@porchlight/domain/account';
import { isOldEnough } from '@porchlight/domain/age';
import { handlePath } from '../members/handles';
import { callable } from '../platform/callable';
import { auth, db, read, readAccess } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { deleteSignIn } from './signIn';

export const createAccount = callable(
  'createAccount',
  { for: 'signedIn' },
  async ({ birthDate, utcOffset }, { uid }) => {
    await db.runTransaction(async tx => {
      if (await readAccess(uid, tx)) {
        return;
      }
      if (!isOldEnough(birthDate, Date.now(), utcOffset)) {
        await deleteSignIn(uid);
        throw refusal('underAge');
      }
      const { email } = await auth.getUser(uid);
      tx.set(db.doc(`access/${uid}`), {
        status: 'pending_code',
        role: 'member',
        hasProfile: false,
        hidden: [],
        suspensionReason: null,
      } satisfies Access);
      tx.set(db.doc(`accounts/${uid}`), {
        email,
        birthDate,
        invitedBy: null,
        rulesAcceptedAt: FieldValue.serverTimestamp(),
      });
    });
  },
);

/** For a mistyped address, which its owner cannot verify. */
export const correctEmail = callable(
  'correctEmail',
  { for: 'signedIn', perMinute: 5 },
  async ({ email }, { uid }) => {
    if ((await auth.getUser(uid)).emailVerified || !(await readAccess(uid))) {
      throw refusal('notMember');
    }
    await auth.updateUser(uid, { email }).catch((error: { code?: string }) => {
      throw error.code === 'auth/email-already-exists'
        ? refusal('emailTaken')
        : error;
    });
    await db.doc(`accounts/${uid}`).update({ email });
  },
);

export const createProfile = callable(
  'createProfile',
  { for: 'member' },
  (profile, { uid }) =>
    db.runTransaction(async tx => {
      const access = await readAccess(uid, tx);
      if (access?.status !== 'active' || access.hasProfile) {
        return;
      }
      if (await read(handlePath(profile.handle), tx)) {
        throw refusal('handleTaken');
      }
      tx.create(db.doc(handlePath(profile.handle)), { uid });
      tx.update(db.doc(`access/${uid}`), { hasProfile: true });
      tx.create(db.doc(`users/${uid}`), {
        ...profile,
        key: uid,
        avatarUrl: null,
        role: access.role,
        status: 'active',
        underReview: false,
        postCount: 0,
        followerCount: 0,
        followingCount: 0,
        createdAt: FieldValue.serverTimestamp(),
      });
    }),
);
