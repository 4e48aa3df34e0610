import { z } from 'zod/v3';
import { birthDateSchema, isOldEnough, utcOffsetOf } from './age';
import { limits } from './limits';
import { refusals } from './refusals';

export const roleSchema = z.enum(['member', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

export const accessSchema = z.object({
  status: z.enum(['pending_code', 'active', 'suspended', 'deleting']),
  role: roleSchema,
  hasProfile: z.boolean(),
  /** Blocks either way, with no direction. */
  hidden: z.array(z.string()),
  suspensionReason: z.string().nullable(),
});
export type Access = z.infer<typeof accessSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(limits.email, `Use at most ${limits.email} characters.`)
  .email('Enter an email address like name@example.com.');

export const newPasswordSchema = z
  .string()
  .min(limits.passwordMin, `Use at least ${limits.passwordMin} characters.`)
  .max(limits.passwordMax, `Use at most ${limits.passwordMax} characters.`);

export const passwordSchema = z.string().min(1, 'Enter your password.');

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});

export const eligibilitySchema = z.object({
  birthDate: birthDateSchema.refine(
    day => isOldEnough(day, Date.now(), utcOffsetOf(new Date())),
    refusals.underAge,
  ),
  acceptsRules: z
    .boolean()
    .refine(accepted => accepted, 'Accept the community rules to join.'),
});
