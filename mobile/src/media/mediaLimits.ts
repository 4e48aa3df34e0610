import { limits, MEGABYTE } from '@porchlight/domain/limits';
import type { MediaType } from '@porchlight/domain/media';
import type { MediaFile } from '../device/mediaStore';
import { Problem } from '../utils/errors';
import { extensionOf, isFileName } from './fileNames';

export const mediaLimits = {
  image: {
    noun: 'photo',
    extensions: ['jpg', 'png'],
    bytes: limits.imageBytes,
    seconds: Infinity,
  },
  video: {
    noun: 'video',
    extensions: ['mp4', 'mov'],
    bytes: limits.videoBytes,
    seconds: limits.videoSec,
  },
  audio: {
    noun: 'recording',
    extensions: ['m4a', 'webm'],
    bytes: limits.audioBytes,
    seconds: limits.voiceBulletinSec,
  },
};

const spokenLength = (seconds: number) =>
  seconds > 60 ? `${seconds / 60} minutes` : `${seconds} seconds`;

export function checkSize(kind: MediaType, size: number) {
  const { noun, bytes } = mediaLimits[kind];
  if (size > bytes) {
    throw new Problem(
      `That ${noun} is too large. The limit is ${bytes / MEGABYTE} MB.`,
    );
  }
}

/** Counts whole seconds, since a camera or recorder stopped at the limit runs a little over. */
export function checkLength(kind: MediaType, durationSec: number) {
  const { noun, seconds } = mediaLimits[kind];
  if (Math.floor(durationSec) > seconds) {
    throw new Problem(
      `That ${noun} is too long. The limit is ${spokenLength(seconds)}.`,
    );
  }
}

export const wrongFormat = (kind: MediaType) =>
  new Problem(`That ${mediaLimits[kind].noun} is in a format we can’t use.`);

/** What every store asks of a file. */
export function checkStorable(file: Omit<MediaFile, 'uri'>, kind: MediaType) {
  const { name, bytes, durationSec = 0 } = file;
  const { extensions } = mediaLimits[kind];
  if (!isFileName(name) || !extensions.includes(extensionOf(name))) {
    throw wrongFormat(kind);
  }
  checkSize(kind, bytes);
  checkLength(kind, durationSec);
}
