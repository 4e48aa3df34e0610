import { z } from 'zod/v3';
import { refusals } from '@porchlight/domain/refusals';
import { Problem } from '../utils/errors';

export const unreachable = () =>
  new Problem(
    'We can’t reach Porchlight. Check your connection and try again.',
    'unreachable',
  );

const wrongPassword = () =>
  new Problem('That email and password don’t match.', 'wrongPassword');

const authProblems: Record<string, () => Problem> = {
  // Production gives the first; the emulator tells the next two apart.
  'auth/invalid-credential': wrongPassword,
  'auth/wrong-password': wrongPassword,
  'auth/user-not-found': wrongPassword,
  'auth/email-already-in-use': () =>
    new Problem(refusals.emailTaken, 'emailTaken'),
  'auth/invalid-email': () =>
    new Problem('That email address doesn’t look right.'),
  'auth/password-does-not-meet-requirements': () =>
    new Problem('Choose a stronger password.'),
  'auth/too-many-requests': () => new Problem(refusals.tooFast),
  'auth/user-disabled': () => new Problem(refusals.notMember),
  'auth/user-token-expired': () => new Problem(refusals.signedOut),
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z
    .object({ refusal: z.string(), message: z.string() })
    .optional()
    .catch(undefined),
});

export const isDenial = (error: unknown) =>
  firebaseErrorSchema.safeParse(error).data?.code === 'permission-denied';

/** Rethrows a Firebase error in words for the member. */
export function asProblem(error: unknown): never {
  const known = firebaseErrorSchema.safeParse(error).data;
  if (!known || error instanceof Problem) {
    throw error;
  }
  if (known.details) {
    throw new Problem(known.details.message, known.details.refusal);
  }
  const problem = authProblems[known.code];
  if (!problem) {
    console.warn('A Firebase request failed:', error);
  }
  throw (problem ?? unreachable)();
}
