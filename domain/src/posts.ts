import { z } from 'zod/v3';
import { limits } from './limits';
import { mediaRefSchema, type MediaRef } from './media';
import { line, paragraphs } from './text';
import { contentSchema } from './visibility';
import { ownerOf } from './ids';

const meetupSchema = z.object({
  placeId: z.string(),
  startsAt: z.number(),
  cancelled: z.boolean(),
});
export type Meetup = z.infer<typeof meetupSchema>;

export const postSchema = contentSchema.extend({
  authorId: z.string(),
  kind: z.enum([
    'text',
    'photo',
    'video',
    'discussion',
    'voice_take',
    'voice_bulletin',
    'meetup',
  ]),
  title: z.string(),
  text: z.string(),
  media: z.array(mediaRefSchema),
  durationSec: z.number().nullable(),
  meetup: meetupSchema.nullable(),
  likeCount: z.number(),
  commentCount: z.number(),
  goingCount: z.number(),
  createdAt: z.number(),
  editedAt: z.number().nullable(),
});
export type Post = z.infer<typeof postSchema>;
export type PostKind = Post['kind'];
export type PostWording = Pick<Post, 'title' | 'text' | 'meetup'>;
export type NewPost = PostWording & Pick<Post, 'id' | 'kind'>;

const missingTitle: Partial<Record<PostKind, string>> = {
  discussion: 'Give your discussion a title.',
  voice_bulletin: 'Give your bulletin a headline.',
  meetup: 'Give your meetup a title.',
};

export const hasTitle = (kind: PostKind) => kind in missingTitle;

export function wordingSchema(kind: PostKind) {
  return z.object({
    title: hasTitle(kind)
      ? line(limits.postTitle, missingTitle[kind])
      : z.string().transform(() => ''),
    text: paragraphs(
      limits.postText,
      kind === 'text' ? 'Write something to post.' : undefined,
    ),
  });
}

/** A post as its author first writes it, less its id and the server's time. */
export function freshPost({ id, ...wording }: NewPost, media: MediaRef[]) {
  return {
    ...wording,
    authorId: ownerOf(id),
    media,
    durationSec: media[0]?.durationSec ?? null,
    likeCount: 0,
    commentCount: 0,
    goingCount: 0,
    editedAt: null,
  };
}
