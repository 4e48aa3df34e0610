import type { Transaction } from 'firebase-admin/firestore';
import { ownerOf } from '@porchlight/domain/ids';
import { caseIdOf, type ReportTarget } from '@porchlight/domain/reports';
import { openReportsOn } from '../moderation/targets';
import {
  db,
  fixedId,
  isPresent,
  matching,
  readAccess,
} from '../platform/firestore';
import { inPages } from '../platform/pages';

const isUnderReport = async (target: ReportTarget, tx: Transaction) =>
  !(await tx.get(openReportsOn(target).limit(1))).empty;

/**
 * Only the app can reach the MediaStore, so the server leaves the owner's app a list of
 * files to remove. While a report is open they are evidence, and the list is held back.
 */
export async function discardMedia(target: ReportTarget, urls: string[]) {
  if (urls.length === 0) {
    return;
  }
  const ownerId = ownerOf(target.targetId);
  await db.runTransaction(async tx => {
    const held = await isUnderReport(target, tx);
    if (isPresent(await readAccess(ownerId, tx))) {
      tx.set(db.doc(`users/${ownerId}/discards/${fixedId(urls)}`), {
        urls,
        heldFor: held ? caseIdOf(target) : null,
      });
    }
  });
}

export const releaseHeldMedia = (target: ReportTarget) =>
  inPages(
    matching(
      `users/${ownerOf(target.targetId)}/discards`,
      'heldFor',
      caseIdOf(target),
    ),
    async (held, tx) =>
      !(await isUnderReport(target, tx)) &&
      held.forEach(({ ref }) => tx.update(ref, { heldFor: null })),
  );
