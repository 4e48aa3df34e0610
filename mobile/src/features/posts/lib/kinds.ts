import type { Post, PostKind } from '@porchlight/domain/posts';
import { excerpt } from '@porchlight/domain/text';
import type { Track } from '../../voice/lib/playback';

export const kindNames: Record<PostKind, string> = {
  text: 'Post',
  photo: 'Photo',
  video: 'Video',
  discussion: 'Discussion',
  voice_take: 'Voice take',
  voice_bulletin: 'Voice bulletin',
  meetup: 'Meetup',
};

export const summaryOf = (post: Post) =>
  excerpt(post.title || post.text) || kindNames[post.kind];

export function trackOf(post: Post): Track | undefined {
  const [media] = post.media;
  return media?.type === 'audio'
    ? { id: post.id, title: summaryOf(post), media }
    : undefined;
}
