import type { Transaction } from 'firebase-admin/firestore';
import { ownerOf } from '@porchlight/domain/ids';
import type { MediaRef } from '@porchlight/domain/media';
import {
  targetNames,
  targetPath,
  type Evidence,
  type ReportTarget,
} from '@porchlight/domain/reports';
import type { Room } from '@porchlight/domain/rooms';
import { excerpt } from '@porchlight/domain/text';
import type { Content } from '@porchlight/domain/visibility';
import { notify } from '../notifications/notify';
import { db, matching } from '../platform/firestore';
import { saveRoom } from '../rooms/roomStore';
import { ended } from '../rooms/stage';

/** The fields, across every kind of target, that moderation reads. */
export type Reported = Partial<{
  status: string;
  underReview: boolean;
  title: string;
  text: string;
  media: MediaRef | MediaRef[] | null;
  sharedPostId: string | null;
  displayName: string;
  bio: string;
  avatarUrl: string | null;
}>;

export const openReportsOn = ({ targetType, targetId }: ReportTarget) =>
  matching('reports', 'targetId', targetId)
    .where('targetType', '==', targetType)
    .where('state', '==', 'open');

export function evidenceOf(item: Reported = {}): Evidence {
  return {
    title:
      item.title ??
      item.displayName ??
      (item.sharedPostId ? 'Shared a post' : ''),
    text: item.text ?? item.bio ?? '',
    media: item.avatarUrl
      ? [{ url: item.avatarUrl, type: 'image' }]
      : [item.media ?? []].flat(),
  };
}

export function describe(target: ReportTarget, item?: Reported): string {
  const { title, text } = evidenceOf(item);
  const words = excerpt(title || text, 60);
  return targetNames[target.targetType] + (words && ` “${words}”`);
}

export function statusOf({ targetType }: ReportTarget, item: Reported) {
  if (targetType === 'user') {
    return item.underReview ? 'hidden' : 'visible';
  }
  return item.status;
}

/** Hides, removes or restores a target, and tells its author of the first two. */
export async function setStatus(
  tx: Transaction,
  target: ReportTarget,
  item: Reported,
  status: Content['status'],
) {
  const path = targetPath(target);
  if (target.targetType === 'user') {
    tx.update(db.doc(path), { underReview: status === 'hidden' });
  } else if (target.targetType === 'room' && status === 'removed') {
    saveRoom(tx, { ...ended(item as Room), status });
  } else {
    tx.update(db.doc(path), { status });
  }
  if (status !== 'visible') {
    await notify(tx, {
      cause: `${path}/${status}/${Date.now()}`,
      type: status === 'hidden' ? 'under_review' : 'removed',
      userId: ownerOf(target.targetId),
      actorId: null,
      targetId: ownerOf(target.targetId),
      detail: `Your ${describe(target, item)}`,
      createdAt: Date.now(),
    });
  }
}
