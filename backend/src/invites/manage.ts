import { inviteStanding, type Invite } from '@porchlight/domain/invites';
import { limits } from '@porchlight/domain/limits';
import { logAct } from '../moderation/log';
import { callable } from '../platform/callable';
import { dataOf, db, matching, read } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { issueCodes } from './codes';

const replaceLapsedCodes = (ownerId: string) =>
  db.runTransaction(async tx => {
    const { docs } = await tx.get(
      matching('inviteCodes', 'ownerId', ownerId).where(
        'holdsPlace',
        '==',
        true,
      ),
    );
    const lapsed = docs.filter(document => {
      const invite = dataOf<Invite>(document);
      const standing = invite && inviteStanding(invite, Date.now());
      return standing === 'expired' || standing === 'revoked';
    });
    lapsed.forEach(({ ref }) => tx.update(ref, { holdsPlace: false }));
    issueCodes(tx, limits.codesPerMember - docs.length + lapsed.length, {
      ownerId,
    });
  });

export const renewInvites = callable(
  'renewInvites',
  { for: 'member' },
  (_, { uid }) => replaceLapsedCodes(uid),
);

export const revokeInvite = callable(
  'revokeInvite',
  { for: 'member', perMinute: 20 },
  async ({ code }, { uid }) => {
    await db.runTransaction(async tx => {
      const invite = await read<Invite>(`inviteCodes/${code}`, tx);
      if (invite?.ownerId !== uid) {
        throw refusal('codeUnknown');
      }
      if (invite.state === 'used') {
        throw refusal('codeUsed', 'Someone has already joined with that code.');
      }
      tx.update(db.doc(`inviteCodes/${code}`), { state: 'revoked' });
    });
    await replaceLapsedCodes(uid);
  },
);

export const makeInviteCodes = callable(
  'makeInviteCodes',
  { for: 'moderator', perMinute: 10 },
  ({ batchId, count }, { uid }) =>
    db.runTransaction(async tx => {
      const made = await tx.get(
        matching('inviteCodes', 'ownerId', uid).where('batchId', '==', batchId),
      );
      if (!made.empty) {
        return { codes: made.docs.map(({ id }) => id) };
      }
      await logAct(tx, uid, {
        act: 'make_codes',
        subject: `a batch of ${count}`,
      });
      return { codes: issueCodes(tx, count, { ownerId: uid, batchId }).sort() };
    }),
);
