import { z } from 'zod/v3';
import { limits } from './limits';
import { mediaRefSchema } from './media';
import { contentSchema } from './visibility';

/** Expiry follows from the server's time of creation, so no phone's clock can extend it. */
export const storyExpiry = (createdAt: number) =>
  createdAt + limits.storyLifetimeMs;

export const storySchema = contentSchema
  .extend({
    authorId: z.string(),
    media: mediaRefSchema,
    createdAt: z.number(),
  })
  .transform(story => ({ ...story, expiresAt: storyExpiry(story.createdAt) }));
export type Story = z.infer<typeof storySchema>;

export const audienceSchema = z.object({ viewerIds: z.array(z.string()) });
