import type { Write } from '../../../api/writes';
import { isBookkeeping } from '../../../store/outbox/policy';
import type { State } from '../../../store/state';

export const selectUnsent = (state: State) =>
  state.outbox.items.filter(
    item => item.state !== 'sent' && !isBookkeeping(item.write),
  );

export const selectFailed = (state: State) =>
  selectUnsent(state).filter(
    item => item.state === 'refused' || state.uploads[item.id] === 'failed',
  );

/** What to call a write, and the words that the member typed for it. */
export function describeWrite(write: Write): { noun: string; words: string } {
  const described = (noun: string, ...typed: string[]) => ({
    noun,
    words: typed.filter(Boolean).join('\n'),
  });
  switch (write.act) {
    case 'post':
      return described('post', write.post.title, write.post.text);
    case 'editPost':
      return described('edit', write.wording.title, write.wording.text);
    case 'editComment':
      return described('edit', write.text);
    case 'comment':
    case 'message':
      return described(write.act, write.text);
    case 'profile':
      return described(
        'profile change',
        write.profile.displayName,
        write.profile.bio,
      );
    case 'place':
      return described('place', write.place.name, write.place.description);
    case 'report':
      return described('report', write.note);
    case 'delete':
      return described('deletion');
    case 'rsvp':
      return described('meetup answer');
    default:
      return described(
        'on' in write && !write.on ? `un${write.act}` : write.act,
      );
  }
}
