import { GrpcStatus } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

/** For one item of a sweep, which must not keep the others waiting. The next sweep tries it again. */
export const logFailure = (subject: string) => (error: unknown) =>
  logger.error(`Could not process ${subject}.`, error);

/** A malformed document fails in the same way however often its event is sent again. */
export const logIfPermanent =
  (subject: string) => (error: Error & { code?: unknown }) => {
    const isPermanent =
      (error.code === GrpcStatus.INVALID_ARGUMENT &&
        !error.message.includes('transaction has expired')) ||
      error instanceof TypeError ||
      error instanceof RangeError;
    if (!isPermanent) {
      throw error;
    }
    logFailure(subject)(error);
  };
