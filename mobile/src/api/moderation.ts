import {
  caseSchema,
  logEntrySchema,
  suspensionSchema,
  type Case,
  type LogEntry,
  type Suspension,
} from '@porchlight/domain/reports';
import { keyed, list, type Table } from './sources';

export const caseTable: Table<Case> = {
  schema: caseSchema,
  ignoresBlocks: true,
  ...keyed('cases'),
};

const queue = {
  collection: 'queue',
  orderBy: 'openedAt',
  ascending: true,
  ignoresBlocks: true,
};

export const caseQueue = list({
  ...queue,
  needs: id => [{ table: caseTable, id }],
});

export const queueHead = {
  ...list({ ...queue, pageSize: 10 }),
  key: 'queue/head',
};

export const logTable: Table<LogEntry> = {
  schema: logEntrySchema,
  path: id => `moderationLog/${id}`,
};

export const moderationLog = list({
  collection: 'moderationLog',
  orderBy: 'createdAt',
  table: logTable,
});

export const suspensionTable: Table<Suspension> = {
  schema: suspensionSchema,
  path: id => `suspensions/${id}`,
  ignoresBlocks: true,
};

export const suspensions = list({
  collection: 'suspensions',
  orderBy: 'createdAt',
  table: suspensionTable,
  ignoresBlocks: true,
});
