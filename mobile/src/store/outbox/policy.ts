import { addresseeOf, ownerOf } from '@porchlight/domain/ids';
import type { Write } from '../../api/writes';

/** Items in one lane go out in order. One lane never waits for another. */
export function laneOf(write: Write): string {
  const subject = write.act === 'delete' ? write.targetType : write.act;
  switch (subject) {
    case 'post':
    case 'story':
    case 'profile':
      return subject;
    case 'comment':
    case 'editComment':
      return addresseeOf(write.id);
    case 'message':
      return `conversation ${addresseeOf(write.id)}`;
    case 'report':
      // It shares a lane with a block of the author, after which it would be refused.
      return ownerOf(write.id);
    default:
      return write.id;
  }
}

const bookkeeping: Write['act'][] = [
  'viewStory',
  'readMessages',
  'readNotifications',
  'askForEarlierPosts',
];

const wantedStates: Write['act'][] = [
  'like',
  'rsvp',
  'follow',
  'block',
  ...bookkeeping,
];

/** Of several taps on one heart, only the last needs sending. Nor does anything about a deleted post. */
export const supersedes = (next: Write, earlier: Write) =>
  next.act === 'delete' && next.targetType === 'post'
    ? laneOf(earlier) === next.id
    : next.act === earlier.act &&
      next.id === earlier.id &&
      wantedStates.includes(next.act);

/** The member did not ask for these, so they are not told about them either. */
export const isBookkeeping = ({ act }: Write) => bookkeeping.includes(act);
