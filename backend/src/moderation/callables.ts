import { ownerOf } from '@porchlight/domain/ids';
import { targetPath, type LogEntry } from '@porchlight/domain/reports';
import { callable } from '../platform/callable';
import { db, read, readAccess } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { addToRecord, decideCase } from './decide';
import { logAct, nameOf } from './log';
import { setStatus, type Reported } from './targets';

export const moderate = callable(
  'moderate',
  { for: 'moderator' },
  (decision, { uid }) => {
    // Refused before the lookup, whose answer would show whether a given member had reported them.
    if (decision.reportId.split('_')[1] === uid) {
      throw refusal('ownCase');
    }
    return decideCase(decision, uid);
  },
);

export const undoRemoval = callable(
  'undoRemoval',
  { for: 'moderator' },
  ({ logId }, { uid }) =>
    db.runTransaction(async tx => {
      const entry = await read<LogEntry>(`moderationLog/${logId}`, tx);
      if (!entry?.undo) {
        return;
      }
      const authorId = ownerOf(entry.undo.targetId);
      if (authorId === uid) {
        throw refusal('ownCase');
      }
      const item = await read<Reported>(targetPath(entry.undo), tx);
      if (!item) {
        throw refusal('gone');
      }
      await setStatus(tx, entry.undo, item, 'visible');
      addToRecord(tx, authorId, 'removals', -1);
      tx.update(db.doc(`moderationLog/${logId}`), { undo: null });
      await logAct(tx, uid, { act: 'restore', subject: entry.subject });
    }),
);

export const liftSuspension = callable(
  'liftSuspension',
  { for: 'moderator' },
  ({ memberId }, { uid }) =>
    db.runTransaction(async tx => {
      if ((await readAccess(memberId, tx))?.status === 'suspended') {
        tx.update(db.doc(`access/${memberId}`), {
          status: 'active',
          suspensionReason: null,
        });
        tx.delete(db.doc(`suspensions/${memberId}`));
        await logAct(tx, uid, { act: 'lift', subject: await nameOf(memberId) });
      }
    }),
);
