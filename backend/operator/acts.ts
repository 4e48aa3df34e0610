import { emailSchema, type Role } from '@porchlight/domain/account';
import { callableInputs } from '@porchlight/domain/callables';
import { randomId } from '@porchlight/domain/ids';
import { handleSchema } from '@porchlight/domain/members';
import type { Case } from '@porchlight/domain/reports';
import { beginErasing } from '../src/accounts/erase';
import { issueCodes } from '../src/invites/codes';
import { holderOf } from '../src/members/handles';
import { decideCase } from '../src/moderation/decide';
import { OPERATOR } from '../src/moderation/log';
import { auth, dataOf, db, readAccess } from '../src/platform/firestore';

export function makeCodes(wanted: number) {
  const { count, batchId } = callableInputs.makeInviteCodes.parse({
    count: wanted,
    batchId: randomId(),
  });
  return db.runTransaction(async tx =>
    issueCodes(tx, count, { ownerId: null, batchId }),
  );
}

async function accountOf(handleOrEmail: string) {
  const email = emailSchema.safeParse(handleOrEmail).data;
  return email
    ? (await auth.getUserByEmail(email)).uid
    : holderOf(handleSchema.parse(handleOrEmail));
}

/** For someone who cannot do it in the app, such as a suspended member. */
export async function erase(handleOrEmail: string) {
  const uid = await accountOf(handleOrEmail);
  if (!uid) {
    throw new Error(`No account matches ${handleOrEmail}.`);
  }
  await beginErasing(uid);
}

export async function setRole(handleOrEmail: string, role: Role) {
  const uid = await accountOf(handleOrEmail);
  await db.runTransaction(async tx => {
    if (!uid || !(await readAccess(uid, tx))?.hasProfile) {
      throw new Error(`No member with a profile matches ${handleOrEmail}.`);
    }
    tx.update(db.doc(`access/${uid}`), { role });
    tx.update(db.doc(`users/${uid}`), { role });
  });
}

export async function openCases(): Promise<Case[]> {
  const { docs } = await db
    .collection('cases')
    .orderBy('openedAt')
    .limit(100)
    .get();
  return docs.flatMap(open => dataOf<Case>(open) ?? []);
}

export const settle = (reportId: string, action: string, reason?: string) =>
  decideCase(
    callableInputs.moderate.parse({ reportId, action, reason }),
    OPERATOR,
  );
