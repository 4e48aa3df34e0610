import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Place } from '@porchlight/domain/places';
import { logAct } from '../moderation/log';
import { notify } from '../notifications/notify';
import { callable } from '../platform/callable';
import { db, read } from '../platform/firestore';
import { refusal } from '../platform/refusal';

const withPlace = (
  placeId: string,
  act: (place: Place, tx: Transaction) => Promise<void>,
) =>
  db.runTransaction(async tx => {
    const place = await read<Place>(`places/${placeId}`, tx);
    if (!place) {
      throw refusal('gone');
    }
    await act(place, tx);
  });

const updatePlace = (tx: Transaction, id: string, fields: Partial<Place>) =>
  tx.update(db.doc(`places/${id}`), {
    ...fields,
    updatedAt: FieldValue.serverTimestamp(),
  });

const steps = {
  approve_place: { from: 'pending', to: 'approved' },
  reject_place: { from: 'pending', to: 'rejected' },
  withdraw_place: { from: 'approved', to: 'rejected' },
} as const;

function decide(
  act: keyof typeof steps,
  placeId: string,
  moderatorId: string,
  reason = '',
) {
  const { from, to } = steps[act];
  return withPlace(placeId, async (place, tx) => {
    if (place.status === to) {
      return;
    }
    if (place.status !== from) {
      throw refusal('alreadyDecided');
    }
    updatePlace(tx, placeId, { status: to });
    if (from === 'approved') {
      // Phones keep the map and ask only for changes, so a withdrawal leaves a trace to find.
      tx.set(db.doc(`withdrawnPlaces/${placeId}`), {
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    await logAct(tx, moderatorId, { act, subject: place.name, reason });
    if (place.createdBy) {
      await notify(tx, {
        cause: `places/${placeId}/${to}`,
        type: `place_${to}`,
        userId: place.createdBy,
        actorId: null,
        targetId: placeId,
        detail: reason ? `${place.name}: ${reason}` : place.name,
        createdAt: Date.now(),
      });
    }
  });
}

export const approvePlace = callable(
  'approvePlace',
  { for: 'moderator' },
  ({ placeId, approve, reason }, { uid }) => {
    if (!approve && !reason) {
      throw refusal('reasonNeeded');
    }
    return decide(
      approve ? 'approve_place' : 'reject_place',
      placeId,
      uid,
      reason,
    );
  },
);

export const withdrawPlace = callable(
  'withdrawPlace',
  { for: 'moderator' },
  ({ placeId, reason }, { uid }) =>
    decide('withdraw_place', placeId, uid, reason),
);

export const correctPlace = callable(
  'correctPlace',
  { for: 'moderator' },
  ({ placeId, ...details }, { uid }) =>
    withPlace(placeId, async (_, tx) => {
      updatePlace(tx, placeId, details);
      await logAct(tx, uid, { act: 'correct_place', subject: details.name });
    }),
);
