import type { MediaDevice, PickerRequest } from '../device/media';
import { logFailure, Problem } from '../utils/errors';
import { counted } from '../utils/wording';
import type { Attachment } from './attachment';
import type { Format } from './formats/detect';
import { readMovieFacts } from './formats/movieFacts';
import { checkLength, checkSize } from './mediaLimits';
import { openFile } from './openFile';
import { prepareAttachment } from './prepare';
import { tidyUp } from './tidyUp';

export type PickRequest = Omit<PickerRequest, 'accept'> & {
  accept: PickerRequest['accept'] | 'avatar';
};

const kinds: Partial<Record<Format, 'photo' | 'video'>> = {
  jpg: 'photo',
  png: 'photo',
  webp: 'photo',
  heif: 'photo',
  avif: 'photo',
  mp4: 'video',
  mov: 'video',
};

const notAccepted = {
  photo: 'That file isn’t a photo we can use. Try a JPEG or PNG.',
  video: 'That file isn’t a video we can use. Try an MP4 or MOV.',
  any: 'That file isn’t a photo or video we can use. Try a JPEG, PNG, MP4 or MOV.',
};
const UNREADABLE =
  'We couldn’t read that file. It may be damaged, or in a format we can’t use.';
const ONE_VIDEO = 'A video goes on its own: add photos or one video.';

async function checkPicked(
  device: MediaDevice,
  uri: string,
  { source, accept, limit }: PickerRequest,
  earlier: Attachment[],
) {
  const file = await openFile(device.files, uri);
  const kind = file.format && kinds[file.format];
  if (!kind || (accept !== 'any' && accept !== kind)) {
    throw new Problem(notAccepted[accept]);
  }
  if (earlier.some(({ type }) => type === 'video' || kind === 'video')) {
    throw new Problem(ONE_VIDEO);
  }
  if (earlier.length >= limit) {
    throw new Problem(
      `There was room for ${counted(limit, 'photo')}, so the rest were left out.`,
    );
  }
  // What the camera just took exists nowhere else, so it is weighed only once it has been shrunk.
  if (source === 'library') {
    checkSize(kind === 'photo' ? 'image' : kind, file.size);
  }
  if (kind === 'video') {
    checkLength(kind, (await readMovieFacts(file)).durationSec);
  }
  return kind;
}

function refusalFor(error: unknown): string {
  if (error instanceof Problem) {
    return error.message;
  }
  logFailure('preparing a picked file')(error);
  return UNREADABLE;
}

/** Gives up to `limit` photos or one video, ready to upload, and the reasons for what was left out. */
export async function pickAttachments(
  device: MediaDevice,
  { source, accept, limit }: PickRequest,
): Promise<{ attachments: Attachment[]; refusals: string[] }> {
  if (limit < 1) {
    return { attachments: [], refusals: ['Remove one first to add another.'] };
  }
  const request: PickerRequest =
    accept === 'avatar'
      ? { source, accept: 'photo', limit: 1 }
      : { source, accept, limit };
  const attachments: Attachment[] = [];
  const refusals = new Set<string>();

  // One at a time: a decoded photo can take a hundred megabytes.
  for (const uri of await device.picker(request)) {
    try {
      const kind = await checkPicked(device, uri, request, attachments);
      const recipe = accept === 'avatar' ? accept : kind;
      attachments.push(await prepareAttachment(device, uri, recipe));
    } catch (error) {
      refusals.add(refusalFor(error));
    }
    await tidyUp([device.files.removeTemporary(uri)]);
  }
  return { attachments, refusals: [...refusals] };
}
