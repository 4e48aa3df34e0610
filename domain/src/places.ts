import { z } from 'zod/v3';
import { limits } from './limits';
import { line, paragraphs } from './text';

export const placeCategories = [
  'food',
  'nightlife',
  'culture',
  'services',
  'other',
] as const;
export type PlaceCategory = (typeof placeCategories)[number];

export const placeDetailsSchema = z.object({
  name: line(limits.placeName, 'Enter the name of the place.'),
  category: z.enum(placeCategories),
  description: paragraphs(limits.placeDescription),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type PlaceDetails = z.infer<typeof placeDetailsSchema>;
export type Position = Pick<PlaceDetails, 'lat' | 'lng'>;

export const placeSchema = placeDetailsSchema.extend({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  createdBy: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'rejected']),
  updatedAt: z.number(),
});
export type Place = z.infer<typeof placeSchema>;
