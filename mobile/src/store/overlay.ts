import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Comment } from '@porchlight/domain/comments';
import { addresseeOf, ownerOf } from '@porchlight/domain/ids';
import type { Member } from '@porchlight/domain/members';
import type { Message } from '@porchlight/domain/messages';
import { freshPost, type Post } from '@porchlight/domain/posts';
import { storyExpiry, type Story } from '@porchlight/domain/stories';
import { whyHidden, type Content } from '@porchlight/domain/visibility';
import { memberTable } from '../api/members';
import { messageTable } from '../api/messages';
import { commentTable, postTable } from '../api/posts';
import type { Table } from '../api/sources';
import { storyTable } from '../api/stories';
import type { WriteOf } from '../api/writes';
import { previewRef, publishedRef } from '../media/attachment';
import type { OutboxItem } from './outbox/outbox';
import {
  selectHidden,
  selectItem,
  selectRow,
  selectWanted,
  serverNow,
} from './selectors';
import type { State } from './state';

// What the member sees: the server's rows with their own outbox laid over them.

export type ContentAct = 'post' | 'comment' | 'story' | 'message';

export type ContentKind<Row> = {
  act: ContentAct;
  table: Table<Row>;
  select(state: State, id: string): Row | null | undefined;
};

const mediaOf = ({ attachments, state }: OutboxItem) =>
  attachments.map(state === 'sent' ? publishedRef : previewRef);

const unsent = ({ write: { id }, queuedAt }: OutboxItem) =>
  ({
    id,
    authorId: ownerOf(id),
    status: 'visible',
    authorActive: true,
    createdAt: queuedAt,
  }) as const;

function contentKind<Act extends ContentAct, Row extends Content>(
  act: Act,
  table: Table<Row>,
  preview: (item: OutboxItem<WriteOf<Act>>) => Row,
  withEdit: (state: State, row: Row) => Row = (_, row) => row,
): ContentKind<Row> {
  const previewOnce = weakMapMemoize(preview);
  return {
    act,
    table,
    select(state, id) {
      const item = selectItem(state, act, id);
      const stored = selectRow(state, table, id);
      const row =
        item && (item.state !== 'sent' || stored === undefined)
          ? previewOnce(item)
          : stored;
      if (!row) {
        return row;
      }
      const viewer = { hidden: selectHidden(state), now: serverNow(state) };
      return selectWanted(state, 'delete', id) || whyHidden(row, viewer)
        ? null
        : withEdit(state, row);
    },
  };
}

const edited = weakMapMemoize(
  <Row>(
    row: Row,
    item?: OutboxItem<WriteOf<'editPost' | 'editComment'>>,
  ): Row =>
    item
      ? {
          ...row,
          ...(item.write.act === 'editPost'
            ? item.write.wording
            : { text: item.write.text }),
          editedAt: item.queuedAt,
        }
      : row,
);

export const posts = contentKind<'post', Post>(
  'post',
  postTable,
  item => ({
    ...unsent(item),
    ...freshPost({ ...item.write.post, id: item.write.id }, mediaOf(item)),
  }),
  (state, post) => edited(post, selectWanted(state, 'editPost', post.id)),
);

export const comments = contentKind<'comment', Comment>(
  'comment',
  commentTable,
  item => ({
    ...unsent(item),
    postId: addresseeOf(item.write.id),
    parentId: item.write.parentId,
    text: item.write.text,
    editedAt: null,
  }),
  (state, comment) =>
    edited(comment, selectWanted(state, 'editComment', comment.id)),
);

export const stories = contentKind<'story', Story>(
  'story',
  storyTable,
  item => ({
    ...unsent(item),
    media: mediaOf(item)[0] ?? { type: 'image', url: '' },
    // Its day begins when it arrives, however long it has waited.
    expiresAt: storyExpiry(item.state === 'sent' ? Date.now() : Infinity),
  }),
);

export const messages = contentKind<'message', Message>(
  'message',
  messageTable,
  item => ({
    ...unsent(item),
    senderId: ownerOf(item.write.id),
    text: item.write.text,
    media: mediaOf(item)[0] ?? null,
    sharedPostId: item.write.sharedPostId,
    sentAt: item.queuedAt,
    readAt: null,
  }),
);

const withProfile = weakMapMemoize(
  (member: Member, item: OutboxItem<WriteOf<'profile'>>): Member => ({
    ...member,
    ...item.write.profile,
    avatarUrl:
      mediaOf(item)[0]?.url ??
      (item.write.removesAvatar ? null : member.avatarUrl),
  }),
);

export function selectMember(state: State, id: string) {
  const member = selectRow(state, memberTable, id);
  const item = selectWanted(state, 'profile', id);
  return member && item ? withProfile(member, item) : member;
}
