import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { ownerOf } from '@porchlight/domain/ids';
import { limits, MINUTE } from '@porchlight/domain/limits';
import {
  caseIdOf,
  targetPath,
  type Complaint,
  type Evidence,
  type ReportTarget,
} from '@porchlight/domain/reports';
import { releaseHeldMedia } from '../media/discards';
import { dataOf, db, fixedId, read } from '../platform/firestore';
import { onChange } from '../platform/triggers';
import { nameOf } from './log';
import {
  evidenceOf,
  openReportsOn,
  setStatus,
  statusOf,
  type Reported,
} from './targets';

type Report = ReportTarget &
  Complaint & {
    id: string;
    state: string;
    createdAt: number;
    evidence?: Evidence;
  };

// These keep a case well under Firestore's 1 MB.
const REPORTS_SHOWN = 20;
const VERSIONS_SHOWN = 3;
// Firestore can read up to an hour into the past.
const READABLE_PAST_MS = 55 * MINUTE;

/** Copies the target as it was when reported, even if it changed before this ran. */
async function keepEvidence(report: DocumentSnapshot, target: ReportTarget) {
  const { createTime } = report;
  if (!createTime || report.get('evidence')) {
    return;
  }
  const isRecent = Date.now() - createTime.toMillis() < READABLE_PAST_MS;
  const item = await db.runTransaction(
    tx => read<Reported>(targetPath(target), tx),
    {
      readOnly: true,
      readTime: isRecent ? createTime : undefined,
    },
  );
  await report.ref.update({ evidence: evidenceOf(item) });
}

async function backgroundOf(authorId: string) {
  const [authorName, account, record] = await Promise.all([
    nameOf(authorId),
    read<{ invitedBy: string | null }>(`accounts/${authorId}`),
    read<{ removals?: number; suspensions?: number }>(`records/${authorId}`),
  ]);
  return {
    authorId,
    authorName,
    inviterName: account?.invitedBy ? await nameOf(account.invitedBy) : null,
    removals: record?.removals ?? 0,
    suspensions: record?.suspensions ?? 0,
  };
}

const syncCase = (target: ReportTarget) =>
  db.runTransaction(async tx => {
    const open = openReportsOn(target);
    const [earliest, total, item] = await Promise.all([
      tx.get(open.orderBy('createdAt').limit(REPORTS_SHOWN)),
      tx.get(open.count()),
      read<Reported>(targetPath(target), tx),
    ]);
    const reports = earliest.docs.flatMap(each => dataOf<Report>(each) ?? []);
    if (!reports[0]) {
      return;
    }
    const key = caseIdOf(target);
    const openedAt = new Date(reports[0].createdAt);
    const reportCount = total.data().count;
    const versions = new Map(
      reports.flatMap(({ evidence }) =>
        evidence ? [[fixedId(evidence), evidence] as const] : [],
      ),
    );
    tx.set(db.doc(`queue/${key}`), { openedAt });
    tx.set(db.doc(`cases/${key}`), {
      ...target,
      ...(await backgroundOf(ownerOf(key))),
      key,
      openedAt,
      reportCount,
      reports: reports.map(({ id, reason, note }) => ({ id, reason, note })),
      evidence: [...versions.values()].slice(0, VERSIONS_SHOWN),
    });
    if (
      item &&
      reportCount >= limits.reportsToHide &&
      statusOf(target, item) === 'visible'
    ) {
      await setStatus(tx, target, item, 'hidden');
    }
  });

export const onReport = onChange<Report>(
  'reports',
  async ({ id, before, after, touches }) => {
    if (!after) {
      return;
    }
    const target = { targetType: after.targetType, targetId: after.targetId };
    if (!before) {
      await keepEvidence(await db.doc(`reports/${id}`).get(), target);
      await syncCase(target);
    } else if (touches('state')) {
      await releaseHeldMedia(target);
    }
  },
);
