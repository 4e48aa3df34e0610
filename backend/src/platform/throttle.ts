import type { Transaction } from 'firebase-admin/firestore';
import { MINUTE } from '@porchlight/domain/limits';
import { db } from './firestore';
import { refusal } from './refusal';

/** How often an account did something within a sliding window, and a way to add one more. */
export async function recentTries(
  tx: Transaction,
  uid: string,
  activity: string,
  windowMs: number,
) {
  const ref = db.doc(`users/${uid}/tries/${activity}`);
  const stored: number[] = (await tx.get(ref)).get('times') ?? [];
  const times = stored.filter(time => time > Date.now() - windowMs);
  return {
    count: times.length,
    add: () => tx.set(ref, { times: [...times, Date.now()] }),
  };
}

export const throttle = (uid: string, activity: string, perMinute: number) =>
  db.runTransaction(async tx => {
    const tries = await recentTries(tx, uid, activity, MINUTE);
    if (tries.count >= perMinute) {
      throw refusal('tooFast');
    }
    tries.add();
  });
