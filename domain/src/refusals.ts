import { limits } from './limits';

/** Every reason for which the server says no, in the words that the member reads. */
export const refusals = {
  invalid: 'Something in that request isn’t right. Check it and try again.',
  signedOut: 'Sign in again to continue.',
  unverified: 'Your email isn’t verified yet. Open the link we sent you.',
  notMember: 'Your account can’t do that right now.',
  notModerator: 'Only moderators can do that.',
  tooFast: 'That’s a lot at once. Wait a minute and try again.',
  gone: 'That is no longer available.',
  underAge: `You need to be ${limits.minimumAge} or older to join Porchlight.`,
  emailTaken: 'That email already has an account. Try signing in.',
  codeUnknown: 'We don’t know that code. Check it and try again.',
  codeUsed: 'That code has already been used. Ask for a new one.',
  codeRevoked: 'That code was withdrawn. Ask for a new one.',
  codeExpired: 'That code has expired. Ask for a new one.',
  codeTriesPaused: 'Too many wrong codes. You can try again in an hour.',
  handleTaken: 'That handle is taken. Try another.',
  roomEnded: 'This room has ended.',
  roomFull: 'This room is full. Try again when someone leaves.',
  roomRemoved: 'The host removed you from this room.',
  notInRoom: 'That person is no longer in the room.',
  notHost: 'Only the host can do that.',
  notSpeaker: 'Only speakers can use the microphone.',
  handNotRaised: 'They have lowered their hand.',
  stageFull: `A room has at most ${limits.roomSpeakers} speakers.`,
  alreadyDecided: 'Another moderator has already decided this.',
  reasonNeeded: 'Give a reason. The member will see it.',
  ownCase: 'Another moderator has to decide a case about you.',
} as const;

export type RefusalCode = keyof typeof refusals;
