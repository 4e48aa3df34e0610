import {
  doc,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';
import { limits } from '@porchlight/domain/limits';
import type { Firebase } from './firebase';
import { isDenial } from './problems';
import type { Change } from './writes';

export type Outcome = 'sent' | 'refused' | 'overBudget';

/**
 * Makes one change exactly once, however often it is called with the same receipt.
 * It rejects on a passing fault. A plain write would not do: offline it waits in memory
 * and goes out later, and after a lost acknowledgement it looks like a refusal.
 */
export async function commit(
  firebase: Firebase,
  me: string,
  receipt: string,
  change: Change,
): Promise<Outcome> {
  const { db } = firebase;
  const budgetRef = doc(db, `budgets/${me}`);
  const receiptRef = doc(db, `users/${me}/receipts/${receipt}`);
  const target = doc(db, change.path);

  const once = <Result>(work: (tx: Transaction) => Promise<Result>) =>
    runTransaction(db, work, { maxAttempts: 1 });

  async function look(tx: Transaction) {
    const [stored, budget] = await Promise.all([
      tx.get(receiptRef),
      tx.get(budgetRef),
    ]);
    const spent: number | undefined = budget.get('count');
    return { sent: stored.exists(), spent };
  }

  function write(tx: Transaction, spent: number | undefined) {
    const now = serverTimestamp();
    const step = {
      count: (spent ?? 0) + 1,
      spentAt: now,
      spentOn: target,
      receipt,
    };
    tx.set(
      budgetRef,
      spent === undefined ? { ...step, windowStart: now } : step,
      { merge: true },
    );
    tx.set(receiptRef, { createdAt: now });
    if (change.fields) {
      tx.set(target, change.fields, { merge: change.merges });
    } else {
      tx.delete(target);
    }
  }

  let spentBefore: number | undefined;
  const wasUsedUp = () => (spentBefore ?? 0) >= limits.writeBudget;
  try {
    const sent = await once(async tx => {
      const seen = await look(tx);
      spentBefore = seen.spent;
      if (seen.sent) {
        return true;
      }
      if (wasUsedUp()) {
        // Renewed by itself, so that a denial can only mean that it is too early.
        tx.update(budgetRef, { count: 0, windowStart: serverTimestamp() });
        return false;
      }
      write(tx, seen.spent);
      return true;
    });
    return sent ? 'sent' : commit(firebase, me, receipt, change);
  } catch (error) {
    if (!isDenial(error)) {
      throw error;
    }
    // Rules give no reason. Losing a race with an earlier try or another phone is denied too.
    const seen = await once(look);
    if (seen.sent) {
      return 'sent';
    }
    if (seen.spent !== spentBefore) {
      throw error;
    }
    return wasUsedUp() ? 'overBudget' : 'refused';
  }
}
