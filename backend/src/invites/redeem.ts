import type { Transaction } from 'firebase-admin/firestore';
import { inviteStanding, type Invite } from '@porchlight/domain/invites';
import { HOUR, limits } from '@porchlight/domain/limits';
import { callable } from '../platform/callable';
import { db, read, readAccess } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { recentTries } from '../platform/throttle';
import { issueCodes } from './codes';

const faults = {
  used: 'codeUsed',
  revoked: 'codeRevoked',
  expired: 'codeExpired',
} as const;

async function faultOf(invite: Invite, tx: Transaction) {
  const standing = inviteStanding(invite, Date.now());
  if (standing !== 'unused') {
    return faults[standing];
  }
  const ownerIsActive =
    invite.ownerId === null ||
    (await readAccess(invite.ownerId, tx))?.status === 'active';
  return ownerIsActive ? null : faults.revoked;
}

export const redeemInvite = callable(
  'redeemInvite',
  { for: 'verified' },
  async ({ code }, { uid }) => {
    // A refusal is returned, not thrown, so that the wrong try is committed.
    const refused = await db.runTransaction(async tx => {
      const access = await readAccess(uid, tx);
      if (access?.status !== 'pending_code') {
        return access?.status === 'active' ? null : 'notMember';
      }
      const wrongTries = await recentTries(tx, uid, 'wrongCode', HOUR);
      if (wrongTries.count >= limits.wrongCodesPerHour) {
        return 'codeTriesPaused';
      }
      const invite = await read<Invite>(`inviteCodes/${code}`, tx);
      const fault = invite ? await faultOf(invite, tx) : 'codeUnknown';
      if (!invite || fault) {
        wrongTries.add();
        return fault;
      }
      tx.update(db.doc(`inviteCodes/${code}`), { state: 'used', usedBy: uid });
      tx.update(db.doc(`access/${uid}`), { status: 'active' });
      tx.update(db.doc(`accounts/${uid}`), { invitedBy: invite.ownerId });
      issueCodes(tx, limits.codesPerMember, { ownerId: uid });
      return null;
    });
    if (refused) {
      throw refusal(refused);
    }
  },
);
