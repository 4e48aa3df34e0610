import type { Position } from '@porchlight/domain/places';

/** What the operator of a community sets. */
export type Community = {
  contactEmail: string;
  defaultCity: Position & { name: string };
};
