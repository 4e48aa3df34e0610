import type { Firestore } from 'firebase-admin/firestore';
import type { EventEmitter } from 'node:events';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import type { StructuredQuery } from './indexes';

export type Traffic = {
  query?: StructuredQuery;
  reads?: number;
  writes?: number;
};

export function recordTraffic(traffic: Traffic) {
  appendFileSync(
    String(process.env.PORCHLIGHT_TRAFFIC_LOG),
    `${JSON.stringify(traffic)}\n`,
  );
}

export const readTraffic = (
  log = String(process.env.PORCHLIGHT_TRAFFIC_LOG),
): Traffic[] =>
  existsSync(log)
    ? readFileSync(log, 'utf8')
        .split('\n')
        .slice(0, -1)
        .map(line => JSON.parse(line))
    : [];

type GrpcCall = {
  call: EventEmitter;
  argument?: {
    structuredQuery?: StructuredQuery;
    structuredAggregationQuery?: { structuredQuery: StructuredQuery };
    documents?: unknown[];
    writes?: unknown[];
  };
};

function observe(grpc: GrpcCall) {
  const { call, argument = {} } = grpc;
  const query =
    argument.structuredQuery ??
    argument.structuredAggregationQuery?.structuredQuery;
  if (query) {
    let delivered = 0;
    call.on(
      'data',
      (response: { document?: unknown }) =>
        (delivered += response.document ? 1 : 0),
    );
    // A query is billed one read even when it finds nothing.
    call.on('end', () =>
      recordTraffic({ query, reads: Math.max(1, delivered) }),
    );
  } else {
    recordTraffic({
      reads: argument.documents?.length,
      writes: argument.writes?.length,
    });
  }
  return grpc;
}

/** Records each query, read and write that the Admin SDK makes, through a gRPC channel option. */
export const observeFirestore = (db: Firestore) =>
  db.settings({ 'grpc.callInvocationTransformer': observe });
