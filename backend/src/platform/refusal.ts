import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { refusals, type RefusalCode } from '@porchlight/domain/refusals';

const statuses: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  invalid: 'invalid-argument',
  signedOut: 'unauthenticated',
  unverified: 'permission-denied',
  notMember: 'permission-denied',
  notModerator: 'permission-denied',
  tooFast: 'resource-exhausted',
  codeTriesPaused: 'resource-exhausted',
};

export const refusal = (code: RefusalCode, message: string = refusals[code]) =>
  new HttpsError(statuses[code] ?? 'failed-precondition', message, {
    refusal: code,
    message,
  });
