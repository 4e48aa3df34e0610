import type { MediaRef, MediaType } from '@porchlight/domain/media';

export type MediaFile = {
  uri: string;
  /** Unique, and the same on each retry. Its extension is the file's real format. */
  name: string;
  bytes: number;
  durationSec?: number;
};

export type MediaStore = {
  /** Rejects with a `Problem` for a file past the limits, and any other error for a passing fault. */
  upload(
    file: MediaFile,
    kind: MediaType,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<MediaRef>;
  /** Succeeds for a file that is missing or not this store's. */
  remove(url: string): Promise<void>;
  /** The address to load, or null if the url is not this store's. */
  resolve(url: string): string | null;
};
