import { logFailure } from '../utils/errors';

/** A file left over is no reason to fail what the member asked for. */
export async function tidyUp(removals: Promise<void>[]) {
  const log = logFailure('removing a file');
  await Promise.all(removals.map(removal => removal.catch(log)));
}
