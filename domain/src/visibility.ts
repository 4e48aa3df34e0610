import { z } from 'zod/v3';
import { namesAnyOf } from './ids';

/** What every kind of content carries. `hidden` waits for a moderator. */
export const contentSchema = z.object({
  id: z.string(),
  status: z.enum(['visible', 'hidden', 'removed']),
  authorActive: z.boolean(),
});
export type Content = z.infer<typeof contentSchema>;

export type HiddenReason =
  'blocked' | 'gone' | 'removed' | 'under_review' | 'suspended' | 'expired';

type Viewer = { hidden: readonly string[]; now: number };

/** Why a viewer does not see an item, or null if they do. The rules decide the same on the server. */
export function whyHidden(
  item: (Content & { expiresAt?: number }) | null,
  viewer: Viewer,
): HiddenReason | null {
  if (!item) {
    return 'gone';
  }
  if (namesAnyOf(item.id, viewer.hidden)) {
    return 'blocked';
  }
  if (item.status !== 'visible') {
    return item.status === 'removed' ? 'removed' : 'under_review';
  }
  if (!item.authorActive) {
    return 'suspended';
  }
  return (item.expiresAt ?? Infinity) <= viewer.now ? 'expired' : null;
}
