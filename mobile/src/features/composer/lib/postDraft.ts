import { limits } from '@porchlight/domain/limits';
import type { PostKind } from '@porchlight/domain/posts';
import type { Attachment } from '../../../media/attachment';
import { Problem } from '../../../utils/errors';

/** What the member chooses. A plain post becomes text, photo or video by what is attached. */
export const formats = [
  { value: 'post', label: 'Post' },
  { value: 'discussion', label: 'Discussion' },
  { value: 'voice_take', label: 'Take' },
  { value: 'voice_bulletin', label: 'Bulletin' },
] as const;

type Format = (typeof formats)[number]['value'];
type PostDraft = { format: Format; attachments: Attachment[] };

export const blankPost: PostDraft = { format: 'post', attachments: [] };

export const clipLimits: Partial<Record<Format, number>> = {
  voice_take: limits.voiceTakeSec,
  voice_bulletin: limits.voiceBulletinSec,
};

export const isClip = ({ type }: Attachment) => type === 'audio';

/** A draft keeps everything through a change of format. This is the part that would be posted. */
export function postedPart({ format, attachments }: PostDraft): {
  kind: PostKind;
  media: Attachment[];
} {
  if (format !== 'post') {
    return {
      kind: format,
      media: format === 'discussion' ? [] : attachments.filter(isClip),
    };
  }
  const media = attachments.filter(each => !isClip(each));
  const pictured = media[0]?.type === 'video' ? 'video' : 'photo';
  return { kind: media.length > 0 ? pictured : 'text', media };
}

export function checkClip({ format, attachments }: PostDraft) {
  const limitSec = clipLimits[format];
  const seconds = attachments.find(isClip)?.durationSec ?? 0;
  if (limitSec && seconds === 0) {
    throw new Problem('Record something first.');
  }
  if (limitSec && seconds > limitSec) {
    throw new Problem(
      'This recording is too long for a take. Post it as a bulletin, or record again.',
    );
  }
}
