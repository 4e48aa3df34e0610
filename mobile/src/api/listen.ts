import {
  collection,
  doc,
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QueryConstraint,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { plainDocument, type PlainDocument } from '@porchlight/domain/plain';
import type { Firebase } from './firebase';
import type { Cursor, QuerySpec } from './sources';

function cursorValues({ order, id }: Cursor) {
  const seconds = Math.floor(Number(order) / 1000);
  const microseconds = Math.round((Number(order) - seconds * 1000) * 1000);
  const value =
    typeof order === 'string'
      ? order
      : new Timestamp(seconds, microseconds * 1000);
  return id ? [value, id] : [value];
}

function queryOf(db: Firestore, spec: QuerySpec) {
  const direction = spec.ascending ? 'asc' : 'desc';
  const constraints: QueryConstraint[] = (spec.where ?? []).map(filter =>
    where(...filter),
  );
  if (spec.orderBy) {
    constraints.push(
      orderBy(spec.orderBy, direction),
      orderBy(documentId(), direction),
    );
  }
  if (spec.after) {
    constraints.push(startAfter(...cursorValues(spec.after)));
  }
  if (spec.limit) {
    constraints.push(limit(spec.limit));
  }
  return query(collection(db, spec.collection), ...constraints);
}

export type Listener = {
  onDocuments(documents: PlainDocument[]): void;
  /** The SDK has lost touch with the server. */
  onOutOfTouch?(): void;
  onError(error: Error): void;
};

/** Listens to a query or a document's path, and passes on only what the server has confirmed. */
export function listen(
  { db }: Firebase,
  target: QuerySpec | string,
  listener: Listener,
) {
  function pass(
    documents: DocumentSnapshot[],
    { fromCache }: SnapshotMetadata,
  ) {
    if (fromCache) {
      listener.onOutOfTouch?.();
    } else {
      listener.onDocuments(
        documents.flatMap(each =>
          each.exists() ? [plainDocument(each.id, each.data())] : [],
        ),
      );
    }
  }

  const options = { includeMetadataChanges: true };
  return typeof target === 'string'
    ? onSnapshot(
        doc(db, target),
        options,
        one => pass([one], one.metadata),
        listener.onError,
      )
    : onSnapshot(
        queryOf(db, target),
        options,
        many => pass(many.docs, many.metadata),
        listener.onError,
      );
}
