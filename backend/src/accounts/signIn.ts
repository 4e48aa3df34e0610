import { auth } from '../platform/firestore';

/** Succeeds for a sign-in that is already gone. */
export const deleteSignIn = (uid: string) =>
  auth.deleteUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });
