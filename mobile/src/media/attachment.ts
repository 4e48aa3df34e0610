import type { MediaRef } from '@porchlight/domain/media';
import { mediaLimits } from './mediaLimits';

/** A file kept on this phone, with its url in the store once it is up. */
export type AttachmentPart = { name: string; bytes: number; url?: string };

/** Media on its way to being published. Plain JSON, saved in drafts and the outbox. */
export type Attachment = Omit<MediaRef, 'url' | 'thumbUrl'> & {
  id: string;
  file: AttachmentPart;
  thumb?: AttachmentPart;
};

export const LOCAL_SCHEME = 'local:';

export const partsOf = ({ file, thumb }: Attachment) =>
  thumb ? [file, thumb] : [file];

function refOf(
  attachment: Attachment,
  urlOf: (part: AttachmentPart) => string,
): MediaRef {
  const { type, file, thumb, width, height, durationSec, tint, alt, waveform } =
    attachment;
  const whole = (value: number) => Math.max(1, Math.round(value));
  return {
    type,
    url: urlOf(file),
    ...(thumb && { thumbUrl: urlOf(thumb) }),
    ...(width && height && { width: whole(width), height: whole(height) }),
    ...(durationSec !== undefined && {
      durationSec: Math.min(whole(durationSec), mediaLimits[type].seconds),
    }),
    ...(tint && { tint }),
    ...(alt && { alt }),
    ...(waveform && { waveform }),
  };
}

/** For drawing an unsent item. Only this phone can resolve its urls. */
export const previewRef = (attachment: Attachment) =>
  refOf(attachment, ({ name }) => LOCAL_SCHEME + name);

export const publishedRef = (attachment: Attachment) =>
  refOf(attachment, ({ name, url }) => {
    if (!url) {
      throw new Error(`${name} has not been uploaded.`);
    }
    return url;
  });
