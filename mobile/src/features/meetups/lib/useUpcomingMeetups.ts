import isEqual from 'fast-deep-equal';
import { upcomingMeetups } from '../../../api/posts';
import { useStored } from '../../../store/hooks';
import { posts } from '../../../store/overlay';
import { selectItems } from '../../../store/selectors';
import { useList } from '../../../store/useList';
import { isUpcoming } from './meetupTime';

/** Soonest first, with the member's own unsent ones. */
export function useUpcomingMeetups() {
  const { ids, paging } = useList(upcomingMeetups);
  const meetups = useStored(
    state =>
      [
        ...new Set([
          ...ids,
          ...selectItems(state, 'post').map(({ write }) => write.id),
        ]),
      ]
        .flatMap(id => posts.select(state, id) ?? [])
        .flatMap(({ id, title, meetup }) =>
          meetup && isUpcoming(meetup) ? [{ id, title, ...meetup }] : [],
        )
        .sort((a, b) => a.startsAt - b.startsAt),
    isEqual,
  );
  return { meetups, paging };
}
