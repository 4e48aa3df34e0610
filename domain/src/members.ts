import { z } from 'zod/v3';
import { roleSchema } from './account';
import { limits } from './limits';
import { line, paragraphs } from './text';

export const handleSchema = z
  .string()
  .transform(typed => typed.trim().replace(/^@/, '').toLowerCase())
  .refine(
    handle => /^[a-z0-9_]*$/.test(handle),
    'Use only the letters a to z, digits and _.',
  )
  .refine(
    ({ length }) => length >= limits.handleMin && length <= limits.handleMax,
    `Use ${limits.handleMin} to ${limits.handleMax} characters.`,
  );

export const profileSchema = z.object({
  displayName: line(limits.displayName, 'Enter the name people know you by.'),
  bio: paragraphs(limits.bio),
});
export type Profile = z.infer<typeof profileSchema>;

export const memberSchema = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  bio: z.string(),
  role: roleSchema,
  status: z.enum(['active', 'suspended']),
  underReview: z.boolean(),
  postCount: z.number(),
  followerCount: z.number(),
  followingCount: z.number(),
  createdAt: z.number(),
});
export type Member = z.infer<typeof memberSchema>;
