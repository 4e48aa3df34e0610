import indexFile from '../../backend/firestore.indexes.json';
import { missingIndex } from './indexes';
import { readTraffic } from './traffic';

/** The emulator needs no index and production does, so every query of a test run is checked here. */
export function checkIndexes(trafficLog: string): boolean {
  const queries = readTraffic(trafficLog).flatMap(({ query }) => query ?? []);
  const missing = new Set(
    queries
      .flatMap(query => missingIndex(query, indexFile) ?? [])
      .map(index => JSON.stringify(index)),
  );
  console.log(
    missing.size > 0
      ? `backend/firestore.indexes.json lacks:\n${[...missing].join('\n')}`
      : `All ${queries.length} recorded queries have an index.`,
  );
  return missing.size === 0;
}
