import { isDeepStrictEqual } from 'node:util';

type Clause = { field: { fieldPath: string }; op: string };
type Where = {
  compositeFilter?: { filters: Where[] };
  fieldFilter?: Clause;
  unaryFilter?: Clause;
};

export type StructuredQuery = {
  from: { collectionId?: string; allDescendants?: boolean }[];
  where?: Where;
  orderBy?: { field: { fieldPath: string }; direction: string }[];
};

type IndexField = { fieldPath: string; order?: string; arrayConfig?: string };
type Index = {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
};

export type IndexFile = {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
  }[];
};

const MATCHES = /^(EQUAL|IN|IS_NULL|ARRAY_CONTAINS.*)$/;

const clausesOf = (where: Where = {}): Clause[] =>
  where.compositeFilter?.filters.flatMap(clausesOf) ??
  [where.fieldFilter ?? where.unaryFilter ?? []].flat();

const byPath = (a: IndexField, b: IndexField) =>
  a.fieldPath.localeCompare(b.fieldPath);

function shapeOf({ where, orderBy = [] }: StructuredQuery) {
  const matched: IndexField[] = [];
  const sorted: IndexField[] = orderBy.map(({ field, direction }) => ({
    ...field,
    order: direction,
  }));
  for (const { field, op } of clausesOf(where)) {
    if (MATCHES.test(op)) {
      matched.push(
        op.startsWith('ARRAY')
          ? { ...field, arrayConfig: 'CONTAINS' }
          : { ...field, order: 'ASCENDING' },
      );
    } else if (!sorted.some(({ fieldPath }) => fieldPath === field.fieldPath)) {
      sorted.push({ ...field, order: 'ASCENDING' });
    }
  }
  return {
    matched: matched.sort(byPath),
    sorted: sorted.filter(({ fieldPath }) => fieldPath !== '__name__'),
  };
}

/** The index that production needs for a query and the file lacks, or null. */
export function missingIndex(
  query: StructuredQuery,
  file: IndexFile,
): Index | null {
  const { collectionId: collectionGroup = '', allDescendants } =
    query.from[0] ?? {};
  const queryScope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const { matched, sorted } = shapeOf(query);
  const fields = [...matched, ...sorted];

  // A field is indexed by itself within each collection, unless an override says otherwise.
  const hasOwnIndex = ({ fieldPath, ...mode }: IndexField) =>
    file.fieldOverrides
      .find(
        each =>
          each.collectionGroup === collectionGroup &&
          each.fieldPath === fieldPath,
      )
      ?.indexes.some(each =>
        isDeepStrictEqual(each, { ...mode, queryScope }),
      ) ?? !allDescendants;

  const serves = (index: Index) =>
    index.collectionGroup === collectionGroup &&
    index.queryScope === queryScope &&
    isDeepStrictEqual(
      index.fields.slice(0, matched.length).sort(byPath),
      matched,
    ) &&
    isDeepStrictEqual(index.fields.slice(matched.length), sorted);

  const needsComposite = sorted.length > 0 && fields.length > 1;
  const isServed = needsComposite
    ? file.indexes.some(serves)
    : fields.every(hasOwnIndex);
  return isServed ? null : { collectionGroup, queryScope, fields };
}
