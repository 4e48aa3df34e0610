import { filetypename } from 'magic-bytes.js';
import type { ByteSource } from './bytes';

// HEIF and MOV files match as MP4 too, so they come first.
const formats = [
  'jpg',
  'png',
  'webp',
  'heif',
  'avif',
  'mov',
  'mp4',
  'webm',
] as const;
export type Format = (typeof formats)[number];

const SIGNATURE_BYTES = 32;

/** Goes by the bytes, since names and the picker's types cannot be trusted. */
export async function detectFormat(file: ByteSource): Promise<Format | null> {
  if (file.size < SIGNATURE_BYTES) {
    return null;
  }
  const matches = filetypename(await file.read(0, SIGNATURE_BYTES));
  return formats.find(format => matches.includes(format)) ?? null;
}
