import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { Access } from '@porchlight/domain/account';
import { plainDocument } from '@porchlight/domain/plain';

const app = initializeApp();
export const db = getFirestore(app);
export const auth = getAuth(app);

/** The rules and the functions check what is stored, so it is not parsed again. */
export function dataOf<Data>(snapshot?: DocumentSnapshot): Data | undefined {
  const fields = snapshot?.data();
  return snapshot && fields && (plainDocument(snapshot.id, fields) as Data);
}

export async function read<Data>(path: string, tx?: Transaction) {
  const ref = db.doc(path);
  return dataOf<Data>(await (tx ? tx.get(ref) : ref.get()));
}

export const readAccess = (uid: string, tx?: Transaction) =>
  read<Access>(`access/${uid}`, tx);

/** Nothing new is stored for an account that is gone or on its way out. */
export const isPresent = (access?: Access): access is Access =>
  access !== undefined && access.status !== 'deleting';

export const matching = (collection: string, field: string, value: unknown) =>
  db.collection(collection).where(field, '==', value);

/** The same id each time an event is delivered, naming nobody. */
export const fixedId = (...parts: unknown[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);
