import { ownerOf } from '@porchlight/domain/ids';
import { queueHead } from '../../../api/moderation';
import { pendingPlaces } from '../../../api/places';
import { useMe } from '../../../store/hooks';
import { useList } from '../../../store/useList';

/** What waits for this moderator, counted as far as a badge shows. */
export function useModerationCounts() {
  const me = useMe();
  const cases = useList(queueHead).ids.filter(id => ownerOf(id) !== me).length;
  return { cases, places: useList(pendingPlaces()).ids.length };
}
