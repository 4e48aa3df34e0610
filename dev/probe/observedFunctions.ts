import { db } from '../../backend/src/platform/firestore';
import { observeFirestore } from './traffic';

export * from '../../backend/src';

observeFirestore(db);
