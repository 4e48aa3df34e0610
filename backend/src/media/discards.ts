import { ownerOf } from '@porchlight/domain/ids';
import { caseIdOf, type ReportTarget } from '@porchlight/domain/reports';
import { openReportsOn } from '../moderation/targets';
import { db, fixedId, isPresent, readAccess } from '../platform/firestore';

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
    const reports = await tx.get(openReportsOn(target).limit(1));
    if (isPresent(await readAccess(ownerId, tx))) {
      tx.set(db.doc(`users/${ownerId}/discards/${fixedId(urls)}`), {
        urls,
        heldFor: reports.empty ? null : caseIdOf(target),
      });
    }
  });
}
