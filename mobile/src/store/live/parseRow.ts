import type { PlainDocument } from '@porchlight/domain/plain';
import type { Table } from '../../api/sources';
import { logFailure } from '../../utils/errors';
import type { StoredRow } from '../cache';

/** A malformed document reads as missing, so it spoils one row and not the screen. */
export function parseRow<Row>(
  schema: Table<Row>['schema'],
  document?: PlainDocument,
): Row | null {
  const parsed = document && schema.safeParse(document);
  if (parsed?.error) {
    logFailure(`reading document ${document?.id}`)(parsed.error);
  }
  return parsed?.data ?? null;
}

/** Those of `ids` that are not among the documents become null. */
export function storedRows(
  table: Table<unknown>,
  ids: string[],
  documents: PlainDocument[],
) {
  const byId = new Map(documents.map(document => [document.id, document]));
  return Object.fromEntries<StoredRow>(
    ids.map(id => [
      table.path(id),
      { value: parseRow(table.schema, byId.get(id)), cached: !!table.cached },
    ]),
  );
}
