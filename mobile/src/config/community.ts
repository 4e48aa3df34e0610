import type { Position } from '@porchlight/domain/places';
import { createRequiredContext } from '../utils/requiredContext';

/** What the operator of a community sets. */
export type Community = {
  contactEmail: string;
  defaultCity: Position & { name: string };
};

export const [CommunityContext, useCommunity] =
  createRequiredContext<Community>('Community');
