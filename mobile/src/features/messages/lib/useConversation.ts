import { useIsFocused } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useMemo } from 'react';
import { addresseeOf, ownerOf, pairId } from '@porchlight/domain/ids';
import { MINUTE } from '@porchlight/domain/limits';
import { conversation, inboxTable } from '../../../api/messages';
import { useRow, useRuntime, useStored } from '../../../store/hooks';
import { useList } from '../../../store/useList';
import { useForeground } from '../../../utils/useForeground';
import { dayHeading } from '../../../utils/wording';
import { selectOutgoing } from './useInbox';

const RUN_GAP_MS = 5 * MINUTE;

export type Line = { id: string; day?: string; startsRun: boolean };

function useReadMarker(peerId: string) {
  const { me, sender } = useRuntime();
  const entry = useRow(inboxTable, pairId(me, peerId));
  const [focused, foreground] = [useIsFocused(), useForeground()];
  const upTo = focused && foreground && entry?.unread ? entry.lastMessageAt : 0;

  useEffect(() => {
    if (upTo) {
      sender.queue({ act: 'readMessages', id: peerId, upTo });
    }
  }, [sender, peerId, upTo]);
}

/** A conversation oldest first, in the server's order, then what is still to send. */
export function useConversation(peerId: string) {
  const { me } = useRuntime();
  const { entries, paging, denied } = useList(conversation(me, peerId));
  useReadMarker(peerId);
  const outgoing = useStored(
    state =>
      selectOutgoing(state)
        .filter(({ write }) => addresseeOf(write.id) === peerId)
        .map(({ write, queuedAt }) => ({ id: write.id, order: queuedAt })),
    isEqual,
  );

  const lines = useMemo(() => {
    const unlisted = outgoing.filter(
      ({ id }) => !entries.some(entry => entry.id === id),
    );
    const all = [...[...entries].reverse(), ...unlisted];
    return all.map(({ id, order }, index): Line => {
      const before = all[index - 1];
      return {
        id,
        day: dayHeading(Number(order), before && Number(before.order)),
        startsRun:
          !before ||
          ownerOf(before.id) !== ownerOf(id) ||
          Number(order) - Number(before.order) > RUN_GAP_MS,
      };
    });
  }, [entries, outgoing]);

  return { lines, paging, denied };
}
