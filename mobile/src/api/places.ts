import { placeSchema, type Place } from '@porchlight/domain/places';
import { keyed, list, type Filter, type Table } from './sources';

const approved: Filter[] = [['status', '==', 'approved']];

export const placeTable: Table<Place> = {
  schema: placeSchema,
  cached: true,
  ...keyed('places', approved),
};

export const pendingPlaceTable: Table<Place> = {
  schema: placeSchema,
  path: placeTable.path,
};

/** One member's own, or everyone's for a moderator. */
export const pendingPlaces = (createdBy?: string) =>
  list({
    collection: 'places',
    where: [
      ['status', '==', 'pending'],
      ...(createdBy ? [['createdBy', '==', createdBy] satisfies Filter] : []),
    ],
    orderBy: 'updatedAt',
    ascending: true,
    table: pendingPlaceTable,
  });

const changes = { orderBy: 'updatedAt', ascending: true, pageSize: 1000 };

export const placeChanges = {
  approved: list({ collection: 'places', where: approved, ...changes }),
  withdrawn: list({ collection: 'withdrawnPlaces', ...changes }),
};
