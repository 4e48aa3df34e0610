import { z, type ZodType, type ZodTypeDef } from 'zod/v3';
import { otherOfPair, ownerOf } from '@porchlight/domain/ids';

export type Filter = [
  field: string,
  operator: '==' | '>' | 'in',
  value: unknown,
];

/** A place in a list. A number is a time. */
export type Cursor = { id?: string; order: number | string };

export type QuerySpec = {
  collection: string;
  where?: Filter[];
  orderBy?: string;
  ascending?: boolean;
  after?: Cursor;
  limit?: number;
};

/** A kind of document that is read by id. */
export type Table<Row> = {
  schema: ZodType<Row, ZodTypeDef, unknown>;
  path(id: string): string;
  /** Reads many in one query. Without it, or if it is denied, each is read alone. */
  batch?(ids: string[]): QuerySpec;
  /** Read once and trusted until marked as outdated, instead of listened to. */
  readOnce?: boolean;
  /** Kept on the phone. */
  cached?: boolean;
  ignoresBlocks?: boolean;
};

export type RowRef = { table: Table<unknown>; id: string };

type ListSpec = Pick<QuerySpec, 'collection' | 'where' | 'ascending'> &
  Pick<Table<unknown>, 'cached' | 'ignoresBlocks'> & {
    orderBy: string;
    pageSize?: number;
    startAfter?(): Cursor;
    /** Following someone puts new entries all through it. */
    growsByFollowing?: boolean;
    /** Set when the listed documents are rows themselves, and not stubs. */
    table?: Table<unknown>;
    /** Rows to load with each entry. A stub shows only while its first one exists. */
    needs?(id: string): RowRef[];
  };

export type ListSource = ReturnType<typeof list>;

export const list = (spec: ListSpec) => ({
  pageSize: 20,
  ...spec,
  key: [spec.collection, ...(spec.where ?? []).flat()].join('/'),
});

export const pageOf = (
  source: ListSource,
  after = source.startAfter?.(),
): QuerySpec => ({
  ...source,
  after,
  limit: source.pageSize,
});

export const rowsOf = (source: ListSource, id: string): RowRef[] => [
  ...(source.table ? [{ table: source.table, id }] : []),
  ...(source.needs?.(id) ?? []),
];

export const published: Filter[] = [
  ['status', '==', 'visible'],
  ['authorActive', '==', true],
];

/** The rules find the author in `key`, which equals the id. A query by document id would be denied whole. */
export const keyed = (collection: string, where: Filter[] = []) => ({
  path: (id: string) => `${collection}/${id}`,
  batch: (ids: string[]): QuerySpec => ({
    collection,
    where: [['key', 'in', ids], ...where],
  }),
});

/** A member's own marks on things, such as likes. The id is the pair. */
export const marksTable = (
  collection: string,
  ownerField: string,
  targetField: string,
): Table<object> => ({
  schema: z.object({}),
  cached: true,
  path: id => `${collection}/${id}`,
  batch: ids => ({
    collection,
    where: [
      [ownerField, '==', ownerOf(ids[0] ?? '')],
      [targetField, 'in', ids.map(otherOfPair)],
    ],
  }),
});
