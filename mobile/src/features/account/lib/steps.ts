import type { State } from '../../../store/state';

export type Step =
  | 'unknown'
  | 'birthDate'
  | 'verifyEmail'
  | 'inviteCode'
  | 'profile'
  | 'member'
  | 'closed';

/** Where an account stands on the way in. Closing the app at any step resumes there. */
export function selectStep({ account: { access, identity } }: State): Step {
  if (!access) {
    return access === null ? 'birthDate' : 'unknown';
  }
  switch (access.status) {
    case 'active':
      return access.hasProfile ? 'member' : 'profile';
    case 'pending_code':
      if (!identity) {
        return 'unknown';
      }
      return identity.verified ? 'inviteCode' : 'verifyEmail';
    default:
      return 'closed';
  }
}
