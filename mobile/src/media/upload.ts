import { SECOND } from '@porchlight/domain/limits';
import type { MediaRef, MediaType } from '@porchlight/domain/media';
import type { MediaDevice } from '../device/media';
import type { MediaFile, MediaStore } from '../device/mediaStore';
import { Problem } from '../utils/errors';
import { partsOf, type Attachment, type AttachmentPart } from './attachment';
import { mediaLimits } from './mediaLimits';
import { tidyUp } from './tidyUp';

export const STALL_MS = 30 * SECOND;

type UploadListeners = {
  onProgress(fraction: number): void;
  /** Save what it is given, and a retry resumes from there. */
  onSaved(attachment: Attachment): unknown;
};

const weightOf = (parts: AttachmentPart[]) =>
  parts.reduce((sum, part) => sum + part.bytes, 0);

/** A slow upload may take as long as it needs, but one that stops moving fails. */
function uploadUnlessStalled(
  store: MediaStore,
  file: MediaFile,
  kind: MediaType,
  onProgress: (fraction: number) => void,
) {
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<MediaRef>((resolve, reject) => {
    function moved(fraction: number) {
      if (stall.signal.aborted) {
        return;
      }
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new Error(`The upload of ${file.name} stalled.`));
        stall.abort();
      }, STALL_MS);
      onProgress(fraction);
    }
    moved(0);
    store.upload(file, kind, moved, stall.signal).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/** Uploads the parts that are not up yet. Only a `Problem` means that a retry cannot help. */
export async function uploadAttachment(
  { files, mediaStore }: MediaDevice,
  attachment: Attachment,
  { onProgress, onSaved }: UploadListeners,
): Promise<Attachment> {
  const { type, durationSec } = attachment;
  const { noun } = mediaLimits[type];
  if (!mediaStore) {
    throw new Problem(`This version of the app can’t send a ${noun}.`);
  }
  const total = weightOf(partsOf(attachment));
  let saved = attachment;

  for (const key of ['thumb', 'file'] as const) {
    const part = saved[key];
    if (!part || part.url) {
      continue;
    }
    const uri = await files.locate(part.name);
    if (!uri) {
      throw new Problem(
        `That ${noun} is no longer on this device. Remove it and add it again.`,
      );
    }
    const done = weightOf(partsOf(saved).filter(({ url }) => url));
    const { url } = await uploadUnlessStalled(
      mediaStore,
      { ...part, uri, durationSec: key === 'file' ? durationSec : undefined },
      key === 'file' ? type : 'image',
      fraction => onProgress((done + fraction * part.bytes) / total),
    );
    saved = { ...saved, [key]: { ...part, url } };
    await onSaved(saved);
  }
  onProgress(1);
  return saved;
}

export const uploadedUrls = (attachment: Attachment): string[] =>
  partsOf(attachment).flatMap(({ url }) => url ?? []);

/** Removes this phone's copies, once the attachment is published. */
export const releaseAttachment = (
  { files }: MediaDevice,
  attachment: Attachment,
) => tidyUp(partsOf(attachment).map(({ name }) => files.removeKept(name)));

/** Removes this phone's copies and whatever was uploaded. Rejects if the store cannot be reached. */
export async function discardAttachment(
  device: MediaDevice,
  attachment: Attachment,
): Promise<void> {
  await releaseAttachment(device, attachment);
  await Promise.all(
    uploadedUrls(attachment).map(url => device.mediaStore?.remove(url)),
  );
}
