import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '@porchlight/domain/callables';
import { ownerOf } from '@porchlight/domain/ids';
import {
  caseIdOf,
  targetPath,
  type ReportTarget,
  type Verdict,
} from '@porchlight/domain/reports';
import { db, isPresent, read, readAccess } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { logAct, nameOf } from './log';
import {
  describe,
  openReportsOn,
  setStatus,
  statusOf,
  type Reported,
} from './targets';

type Report = ReportTarget & {
  state: string;
  handledBy?: string;
  verdict?: Verdict;
};

export const addToRecord = (
  tx: Transaction,
  memberId: string,
  field: 'removals' | 'suspensions',
  by = 1,
) =>
  tx.set(
    db.doc(`records/${memberId}`),
    { [field]: FieldValue.increment(by) },
    { merge: true },
  );

function suspend(
  tx: Transaction,
  memberId: string,
  name: string,
  reason: string,
) {
  tx.update(db.doc(`access/${memberId}`), {
    status: 'suspended',
    suspensionReason: reason,
  });
  tx.set(db.doc(`suspensions/${memberId}`), {
    name,
    reason,
    createdAt: FieldValue.serverTimestamp(),
  });
  addToRecord(tx, memberId, 'suspensions');
}

/** Closes every open report on the target in one transaction, so the first decision stands. */
export const decideCase = (
  { reportId, action, reason = '' }: CheckedInput<'moderate'>,
  moderatorId: string,
) =>
  db.runTransaction(async tx => {
    const report = await read<Report>(`reports/${reportId}`, tx);
    if (!report) {
      throw refusal('gone');
    }
    const target = { targetType: report.targetType, targetId: report.targetId };
    const caseId = caseIdOf(target);
    const authorId = ownerOf(caseId);
    if (authorId === moderatorId) {
      throw refusal('ownCase');
    }
    if (report.state !== 'open') {
      if (report.handledBy === moderatorId && report.verdict === action) {
        return;
      }
      throw refusal('alreadyDecided');
    }
    if (action === 'suspend' && !reason) {
      throw refusal('reasonNeeded');
    }
    if (action === 'remove' && target.targetType === 'user') {
      throw refusal('invalid', 'Dismiss this report, or suspend the member.');
    }

    const [open, item, access, name] = await Promise.all([
      tx.get(openReportsOn(target).select()),
      read<Reported>(targetPath(target), tx),
      readAccess(authorId, tx),
      nameOf(authorId),
    ]);

    open.forEach(({ ref }) =>
      tx.update(ref, {
        state: action === 'dismiss' ? 'dismissed' : 'actioned',
        handledBy: moderatorId,
        verdict: action,
      }),
    );
    tx.delete(db.doc(`cases/${caseId}`));
    tx.delete(db.doc(`queue/${caseId}`));

    const removes = action === 'remove' && item && isPresent(access);
    if (removes) {
      await setStatus(tx, target, item, 'removed');
      addToRecord(tx, authorId, 'removals');
    } else if (item && statusOf(target, item) === 'hidden') {
      await setStatus(tx, target, item, 'visible');
    }
    if (action === 'suspend' && access?.status === 'active') {
      suspend(tx, authorId, name, reason);
    }
    await logAct(tx, moderatorId, {
      act: action,
      subject: `${name}: ${describe(target, item)}`,
      reason,
      undo: removes && target.targetType !== 'room' ? target : null,
    });
  });
