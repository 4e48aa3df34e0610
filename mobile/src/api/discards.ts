import { deleteDoc, doc } from 'firebase/firestore';
import { z } from 'zod/v3';
import type { Firebase } from './firebase';
import type { QuerySpec } from './sources';

export const discardSchema = z.object({
  id: z.string(),
  urls: z.array(z.string()),
});

/** Files of a member's deleted content, which their app removes from the MediaStore. */
export const dueDiscards = (me: string): QuerySpec => ({
  collection: `users/${me}/discards`,
  where: [['heldFor', '==', null]],
  limit: 20,
});

export const closeDiscard = ({ db }: Firebase, me: string, id: string) =>
  deleteDoc(doc(db, dueDiscards(me).collection, id));
