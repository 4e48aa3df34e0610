import { z } from 'zod/v3';

export const mediaRefSchema = z.object({
  url: z.string(),
  type: z.enum(['image', 'video', 'audio']),
  width: z.number().optional(),
  height: z.number().optional(),
  /** Whole seconds, never above the limit for its kind. */
  durationSec: z.number().optional(),
  /** A small copy of a photo, or a video's poster. */
  thumbUrl: z.string().optional(),
  /** A #rrggbb colour that holds the space until the picture loads. */
  tint: z.string().optional(),
  /** A photo's description for screen readers. */
  alt: z.string().optional(),
  /** A clip's loudness: one base-36 digit for each bar. */
  waveform: z.string().optional(),
});
export type MediaRef = z.infer<typeof mediaRefSchema>;
export type MediaType = MediaRef['type'];

export const urlsOf = ({ url, thumbUrl }: MediaRef) =>
  thumbUrl ? [url, thumbUrl] : [url];
