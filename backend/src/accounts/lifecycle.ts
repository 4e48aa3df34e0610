import type { Access } from '@porchlight/domain/account';
import { DAY, MINUTE, SECOND } from '@porchlight/domain/limits';
import { applyStanding } from '../moderation/standing';
import { callable } from '../platform/callable';
import { logFailure } from '../platform/failures';
import { db, matching, readAccess } from '../platform/firestore';
import { deleteAll, STUBS_PER_PAGE } from '../platform/pages';
import { refusal } from '../platform/refusal';
import { every, onChange } from '../platform/triggers';
import { beginErasing, eraseAccount } from './erase';

const FRESH_SIGN_IN_MS = 5 * MINUTE;
const RECEIPT_LIFETIME_MS = 180 * DAY;

export const deleteAccount = callable(
  'deleteAccount',
  { for: 'signedIn' },
  async (_, { uid, token }) => {
    if (Date.now() - token.auth_time * SECOND > FRESH_SIGN_IN_MS) {
      throw refusal('signedOut');
    }
    await beginErasing(uid);
  },
);

export const onAccess = onChange<Access>(
  'access',
  async ({ id, before, after, touches }) => {
    if (!after || !touches('status')) {
      return;
    }
    if ((await readAccess(id))?.status === 'deleting') {
      await eraseAccount(id);
    } else if ([before?.status, after.status].includes('suspended')) {
      await applyStanding(id);
    }
  },
);

export const sweepAccounts = every('60 minutes', async () => {
  const unfinished = await matching('access', 'status', 'deleting')
    .limit(20)
    .get();
  for (const { id } of unfinished.docs) {
    await eraseAccount(id).catch(logFailure(`access/${id}`));
  }
  await deleteAll(
    db
      .collectionGroup('receipts')
      .where('createdAt', '<', new Date(Date.now() - RECEIPT_LIFETIME_MS)),
    STUBS_PER_PAGE,
  );
  // A budget names its owner's last write, and so perhaps a member who has since been erased.
  await deleteAll(
    db.collection('budgets').where('spentAt', '<', new Date(Date.now() - DAY)),
    STUBS_PER_PAGE,
  );
});
