import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useState } from 'react';
import type { Place } from '@porchlight/domain/places';
import { pendingPlaces, pendingPlaceTable } from '../../../api/places';
import type { Paging } from '../../../components/PagedList';
import { health } from '../../../store/health';
import { useRuntime, useStored } from '../../../store/hooks';
import { syncPlaces } from '../../../store/live/syncPlaces';
import { selectItems, selectRow } from '../../../store/selectors';
import type { State } from '../../../store/state';
import { useList } from '../../../store/useList';

const selectApproved = createSelector(
  [(state: State) => state.places],
  shards => Object.values(shards).flatMap(({ byId }) => Object.values(byId)),
);

function selectOwnPending(state: State, listedIds: string[]): Place[] {
  const queued = selectItems(state, 'place')
    .filter(
      ({ write }) =>
        selectRow(state, pendingPlaceTable, write.id) === undefined,
    )
    .map<Place>(({ write, queuedAt }) => ({
      ...write.place,
      id: write.id,
      createdBy: state.me,
      status: 'pending',
      updatedAt: queuedAt,
    }));
  return [
    ...listedIds.flatMap(id => selectRow(state, pendingPlaceTable, id) ?? []),
    ...queued,
  ];
}

/** Every approved place, kept on the phone, with the member's own pending ones. */
export function usePlaces() {
  const runtime = useRuntime();
  const [caughtUp, setCaughtUp] = useState(false);
  useEffect(
    () => syncPlaces(runtime, 'approved', () => setCaughtUp(true)),
    [runtime],
  );
  useEffect(() => syncPlaces(runtime, 'withdrawn'), [runtime]);

  const listed = useList(pendingPlaces(runtime.me));
  const approved = useStored(selectApproved);
  const pending = useStored(
    state => selectOwnPending(state, listed.ids),
    isEqual,
  );
  const waiting = useStored(health.selectors.isOffline) ? 'failed' : 'loading';

  const places = useMemo(
    () => [
      ...pending.filter(({ id }) => !approved.some(place => place.id === id)),
      ...approved,
    ],
    [approved, pending],
  );
  const paging: Paging = {
    ...listed.paging,
    status: caughtUp ? listed.paging.status : waiting,
  };
  return { places, paging };
}
