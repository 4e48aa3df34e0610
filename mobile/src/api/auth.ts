import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';
import { utcOffsetOf } from '@porchlight/domain/age';
import { refusals } from '@porchlight/domain/refusals';
import { logFailure, Problem } from '../utils/errors';
import { callerFor } from './call';
import type { Firebase } from './firebase';
import { asProblem } from './problems';

export type Credentials = { email: string; password: string };
export type Identity = { email: string; verified: boolean };

export function authFor(firebase: Firebase) {
  const { auth } = firebase;
  const call = callerFor(firebase);

  async function asUser<Result>(act: (user: User) => Promise<Result>) {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new Problem(refusals.signedOut);
    }
    return act(auth.currentUser).catch(asProblem);
  }

  const signIn = ({ email, password }: Credentials) =>
    signInWithEmailAndPassword(auth, email, password).then(
      ({ user }) => ({ verified: user.emailVerified }),
      asProblem,
    );

  const sendVerification = () => asUser(user => sendEmailVerification(user));

  const confirmPassword = (password: string) =>
    asUser(user =>
      reauthenticateWithCredential(
        user,
        EmailAuthProvider.credential(user.email ?? '', password),
      ),
    );

  return {
    signIn,
    sendVerification,
    confirmPassword,
    signOut: () => signOut(auth),

    createSignIn: ({ email, password }: Credentials) =>
      createUserWithEmailAndPassword(auth, email, password).catch(asProblem),

    async createRecord(birthDate: string) {
      const utcOffset = utcOffsetOf(new Date());
      await call('createAccount', {
        birthDate,
        utcOffset,
        acceptsRules: true,
      }).catch(async (error: Problem) => {
        // The server has deleted the sign-in.
        await (error.code === 'underAge' && signOut(auth));
        throw error;
      });
      await (auth.currentUser?.emailVerified || sendVerification());
    },

    sendPasswordReset: (email: string) =>
      sendPasswordResetEmail(auth, email).catch((error: { code?: string }) =>
        // Whether an address has an account is not for a stranger to learn.
        error.code === 'auth/user-not-found' ? undefined : asProblem(error),
      ),

    /** The rules read the token, so it has to be renewed as well as the user. */
    checkVerified: () =>
      asUser(async user => {
        await user.reload();
        await user.getIdToken(user.emailVerified);
        return user.emailVerified;
      }),

    async correctEmail(credentials: Credentials) {
      await confirmPassword(credentials.password);
      await call('correctEmail', { email: credentials.email });
      await signIn(credentials);
      await sendVerification();
    },

    async changePassword(current: string, next: string) {
      await confirmPassword(current);
      await asUser(user => updatePassword(user, next));
    },

    memberId: () => auth.currentUser?.uid ?? null,

    watchMember: (onChange: () => void) => onAuthStateChanged(auth, onChange),

    watchIdentity: (onChange: (identity: Identity) => void) =>
      onIdTokenChanged(auth, user => {
        user
          ?.getIdTokenResult()
          .then(({ claims }) =>
            onChange({
              email: user.email ?? '',
              verified: claims.email_verified === true,
            }),
          )
          .catch(logFailure('reading the sign-in token'));
      }),
  };
}
