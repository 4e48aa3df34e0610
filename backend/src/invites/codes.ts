import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { customAlphabet } from 'nanoid';
import { CODE_ALPHABET } from '@porchlight/domain/invites';
import { limits } from '@porchlight/domain/limits';
import { db } from '../platform/firestore';

const newCode = customAlphabet(CODE_ALPHABET, limits.codeLength);

/** Codes in a batch are extra; the others each hold one of their owner's three places. */
export function issueCodes(
  tx: Transaction,
  count: number,
  { ownerId, batchId }: { ownerId: string | null; batchId?: string },
): string[] {
  const codes = Array.from({ length: count }, () => newCode());
  for (const code of codes) {
    tx.create(db.doc(`inviteCodes/${code}`), {
      code,
      ownerId,
      usedBy: null,
      state: 'unused',
      batchId: batchId ?? null,
      holdsPlace: !batchId,
      createdAt: FieldValue.serverTimestamp(),
      expiresAt: new Date(Date.now() + limits.codeLifetimeMs),
    });
  }
  return codes;
}
