import { auth } from '../platform/firestore';

// Its owner, or the operator, can delete a sign-in without telling the functions.
function unlessGone(error: { code?: string }) {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
}

export const deleteSignIn = (uid: string) =>
  auth.deleteUser(uid).catch(unlessGone);

export const revokeSignIn = (uid: string) =>
  auth.revokeRefreshTokens(uid).catch(unlessGone);
