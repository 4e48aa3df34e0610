import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Member } from '@porchlight/domain/members';
import type { LogEntry } from '@porchlight/domain/reports';
import { db, read } from '../platform/firestore';

/** Stands in for a moderator's id when the operator's command acts. */
export const OPERATOR = 'operator';

export async function nameOf(memberId: string): Promise<string> {
  const member = await read<Member>(`users/${memberId}`);
  return member
    ? `${member.displayName} (@${member.handle})`
    : 'A former member';
}

export async function logAct(
  tx: Transaction,
  moderatorId: string,
  entry: Pick<LogEntry, 'act' | 'subject'> &
    Partial<Pick<LogEntry, 'reason' | 'undo'>>,
) {
  tx.create(db.collection('moderationLog').doc(), {
    reason: '',
    undo: null,
    ...entry,
    moderatorName:
      moderatorId === OPERATOR ? 'The operator' : await nameOf(moderatorId),
    createdAt: FieldValue.serverTimestamp(),
  });
}
