import { z } from 'zod/v3';

const urls = z
  .string()
  .default('')
  .transform(list => list.split(/[\s,]+/).filter(Boolean));

// Parsed at load, so that a wrong setting fails the deploy.
const environment = z
  .object({
    ROOM_SIZE: z.coerce.number().int().min(2).max(100).default(30),
    STUN_URLS: urls,
    TURN_URLS: urls,
    TURN_SECRET: z.string().default(''),
  })
  .refine(
    ({ TURN_URLS, TURN_SECRET }) => TURN_URLS.length === 0 || TURN_SECRET,
    'TURN_URLS needs TURN_SECRET.',
  )
  .parse(process.env);

export const roomSettings = {
  size: environment.ROOM_SIZE,
  stunUrls: environment.STUN_URLS,
  turnUrls: environment.TURN_URLS,
  turnSecret: environment.TURN_SECRET,
};
