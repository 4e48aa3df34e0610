import { z } from 'zod/v3';
import { limits } from './limits';

/** No 0, 1, I, L or O, which are mistaken for each other. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function tidyCode(typed: string): string {
  // A whole invitation may be pasted in: its link ends with the code.
  const code = /invite\/(\w+)/.exec(typed)?.[1] ?? typed;
  return code
    .normalize('NFKC')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
}

export const codeSchema = z
  .string()
  .transform(tidyCode)
  .refine(
    code => code.length === limits.codeLength,
    `An invite code has ${limits.codeLength} letters and digits.`,
  );

export const inviteSchema = z.object({
  id: z.string(),
  ownerId: z.string().nullable(),
  usedBy: z.string().nullable(),
  state: z.enum(['unused', 'used', 'revoked']),
  expiresAt: z.number(),
});
export type Invite = z.infer<typeof inviteSchema>;
export type InviteStanding = Invite['state'] | 'expired';

export function inviteStanding(
  invite: Pick<Invite, 'state' | 'expiresAt'>,
  now: number,
): InviteStanding {
  return invite.state === 'unused' && invite.expiresAt <= now
    ? 'expired'
    : invite.state;
}
