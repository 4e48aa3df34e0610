import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { addresseeOf, otherOfPair, pairId } from '@porchlight/domain/ids';
import { previewOf } from '@porchlight/domain/messages';
import { inbox, inboxTable, unreadConversations } from '../../../api/messages';
import { useMe, useStored } from '../../../store/hooks';
import { messages } from '../../../store/overlay';
import { selectItems, selectRow, selectWanted } from '../../../store/selectors';
import type { State } from '../../../store/state';
import { useList } from '../../../store/useList';

export const selectOutgoing = (state: State) =>
  selectItems(state, 'message').filter(({ write }) =>
    messages.select(state, write.id),
  );

const selectReadUpTo = (state: State, peerId: string) =>
  selectWanted(state, 'readMessages', peerId)?.write.upTo ?? 0;

/** The last word in a conversation, whether the server has it yet or not. */
export function selectSummary(state: State, peerId: string) {
  const entry = selectRow(state, inboxTable, pairId(state.me, peerId));
  const item = selectOutgoing(state)
    .filter(({ write }) => addresseeOf(write.id) === peerId)
    .at(-1);
  const own = item && messages.select(state, item.write.id);
  const unread =
    entry && entry.lastMessageAt > selectReadUpTo(state, peerId)
      ? entry.unread
      : 0;
  const isAhead =
    own && (item.state !== 'sent' || own.sentAt > (entry?.lastMessageAt ?? 0));

  return isAhead && own.id !== entry?.lastMessageId
    ? {
        unread,
        delivery: item.state,
        at: own.sentAt,
        messageId: own.id,
        preview: previewOf(own),
      }
    : entry && {
        unread,
        at: entry.lastMessageAt,
        messageId: entry.lastMessageId,
        preview: entry.preview,
      };
}

export function useInbox() {
  const { ids, paging } = useList(inbox(useMe()));
  const ahead = useStored(
    state =>
      [
        ...new Set(
          selectOutgoing(state)
            .map(({ write }) => addresseeOf(write.id))
            .reverse(),
        ),
      ].filter(peerId => selectSummary(state, peerId)?.delivery),
    shallowEqual,
  );
  const peerIds = useMemo(
    () => [...new Set([...ahead, ...ids.map(otherOfPair)])],
    [ahead, ids],
  );
  return { peerIds, paging };
}

export function useUnreadConversations() {
  const { entries } = useList(unreadConversations(useMe()));
  return useStored(
    state =>
      entries.filter(
        ({ id, order }) =>
          Number(order) > selectReadUpTo(state, otherOfPair(id)),
      ).length,
  );
}
