import { serverTimestamp } from 'firebase/firestore';
import {
  addresseeOf,
  conversationIdOf,
  messagePath,
  pairId,
} from '@porchlight/domain/ids';
import type { MediaRef } from '@porchlight/domain/media';
import type { Profile } from '@porchlight/domain/members';
import type { PlaceDetails } from '@porchlight/domain/places';
import {
  freshPost,
  type NewPost,
  type PostWording,
} from '@porchlight/domain/posts';
import {
  caseIdOf,
  targetPath,
  type Complaint,
  type TargetType,
} from '@porchlight/domain/reports';

/** `others` is the count without this member's own mark, when they tapped. */
type Mark = { on: boolean; others: number };

/** All that a member can queue. `id` names what is written, or what is marked. Stored on phones. */
export type Write = { id: string } & (
  | { act: 'post'; post: Omit<NewPost, 'id'> }
  | { act: 'editPost'; wording: PostWording }
  | { act: 'comment'; text: string; parentId: string | null }
  | { act: 'editComment'; text: string }
  | { act: 'story' }
  | { act: 'message'; text: string; sharedPostId: string | null }
  | { act: 'delete'; targetType: 'post' | 'comment' | 'story' | 'message' }
  | ({ act: 'like' } & Mark)
  | ({ act: 'rsvp' } & Mark)
  | ({ act: 'follow' } & Mark)
  | { act: 'askForEarlierPosts' }
  | { act: 'block'; on: boolean; name: string }
  | { act: 'viewStory' }
  | { act: 'readMessages'; upTo: number }
  | { act: 'readNotifications'; upTo: number }
  | { act: 'profile'; profile: Profile; removesAvatar: boolean }
  | { act: 'place'; place: PlaceDetails }
  | ({ act: 'report'; targetType: TargetType } & Complaint)
);

export type WriteOf<Act extends Write['act']> = Extract<Write, { act: Act }>;

/** Every write changes exactly one document. Without `fields` it is deleted. */
export type Change = { path: string; fields?: object; merges?: boolean };

export function changeOf(
  write: Write,
  me: string,
  media: MediaRef[],
  now: object = serverTimestamp(),
): Change {
  const { id } = write;
  const content = {
    key: id,
    authorId: me,
    status: 'visible',
    authorActive: true,
    createdAt: now,
  };
  const mark = (collection: string, on: boolean, fields: object): Change => ({
    path: `${collection}/${pairId(me, id)}`,
    fields: on ? { ...fields, createdAt: now } : undefined,
  });
  const edit = (path: string, fields: object): Change => ({
    path,
    fields,
    merges: true,
  });

  switch (write.act) {
    case 'post':
      return {
        path: `posts/${id}`,
        fields: { ...content, ...freshPost({ ...write.post, id }, media) },
      };
    case 'editPost':
      return edit(`posts/${id}`, { ...write.wording, editedAt: now });
    case 'comment':
      return {
        path: `comments/${id}`,
        fields: {
          ...content,
          postId: addresseeOf(id),
          parentId: write.parentId,
          text: write.text,
          editedAt: null,
        },
      };
    case 'editComment':
      return edit(`comments/${id}`, { text: write.text, editedAt: now });
    case 'story':
      return { path: `stories/${id}`, fields: { ...content, media: media[0] } };
    case 'message':
      return {
        path: messagePath(id),
        fields: {
          key: id,
          senderId: me,
          text: write.text,
          media: media[0] ?? null,
          sharedPostId: write.sharedPostId,
          status: 'visible',
          sentAt: now,
          readAt: null,
        },
      };
    case 'delete':
      return {
        path: targetPath({ targetType: write.targetType, targetId: id }),
      };
    case 'like':
      return mark('likes', write.on, { userId: me, postId: id });
    case 'rsvp':
      return mark('rsvps', write.on, { userId: me, postId: id });
    case 'follow':
      return mark('follows', write.on, { followerId: me, followeeId: id });
    case 'askForEarlierPosts':
      return edit(`follows/${pairId(me, id)}`, { askedForMoreAt: now });
    case 'block':
      return mark('blocks', write.on, {
        blockerId: me,
        blockedId: id,
        name: write.name,
      });
    case 'viewStory':
      return mark('storyViews', true, { userId: me, storyId: id });
    case 'readMessages':
      return {
        path: `conversations/${conversationIdOf(me, id)}/markers/${me}`,
        fields: { upTo: write.upTo },
      };
    case 'readNotifications':
      return {
        path: `users/${me}/markers/notifications`,
        fields: { upTo: write.upTo },
      };
    case 'profile':
      return edit(`users/${me}`, {
        ...write.profile,
        ...((media[0] || write.removesAvatar) && {
          avatarUrl: media[0]?.url ?? null,
        }),
      });
    case 'place':
      return {
        path: `places/${id}`,
        fields: {
          ...write.place,
          key: id,
          createdBy: me,
          status: 'pending',
          updatedAt: now,
        },
      };
    case 'report': {
      const target = { targetType: write.targetType, targetId: id };
      return {
        path: `reports/${pairId(me, caseIdOf(target))}`,
        fields: {
          ...target,
          reporterId: me,
          reason: write.reason,
          note: write.note,
          state: 'open',
          createdAt: now,
        },
      };
    }
  }
}
