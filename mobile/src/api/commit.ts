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

/** Each member's count of writes after this phone's latest. The rules deny a step from any other count. */
const lastSpent = new Map<string, number>();

function rethrowFault(error: unknown) {
  if (!isDenial(error)) {
    throw error;
  }
}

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
    return step.count;
  }

  // With the count known, there is nothing to read first. A denial is then looked into below.
  const guess = lastSpent.get(me);
  lastSpent.delete(me);
  if (guess && guess < limits.writeBudget) {
    try {
      lastSpent.set(me, await once(async tx => write(tx, guess)));
      return 'sent';
    } catch (error) {
      rethrowFault(error);
    }
  }

  let spentBefore: number | undefined;
  const wasUsedUp = () => (spentBefore ?? 0) >= limits.writeBudget;
  try {
    const spentAfter = await once(async tx => {
      const seen = await look(tx);
      spentBefore = seen.spent;
      if (seen.sent) {
        return seen.spent ?? 0;
      }
      if (wasUsedUp()) {
        // Renewed by itself, so that a denial can only mean that it is too early.
        tx.update(budgetRef, { count: 0, windowStart: serverTimestamp() });
        return null;
      }
      return write(tx, seen.spent);
    });
    if (spentAfter === null) {
      return commit(firebase, me, receipt, change);
    }
    lastSpent.set(me, spentAfter);
    return 'sent';
  } catch (error) {
    rethrowFault(error);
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
