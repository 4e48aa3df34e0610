import { unreadNotifications } from '../../../api/notifications';
import { useMe, useStored } from '../../../store/hooks';
import { selectWanted } from '../../../store/selectors';
import { useList } from '../../../store/useList';

/** The times of the latest unread notifications, newest first. */
export function useUnreadNotifications() {
  const me = useMe();
  const { entries } = useList(unreadNotifications(me));
  const readUpTo = useStored(
    state => selectWanted(state, 'readNotifications', me)?.write.upTo ?? 0,
  );
  return entries
    .map(({ order }) => Number(order))
    .filter(time => time > readUpTo);
}
