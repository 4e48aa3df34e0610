import type { MediaDevice } from '../device/media';
import { LOCAL_SCHEME } from './attachment';
import { fileNameAfter } from './fileNames';

/** The address to load: one of the store's, or an unsent file on this phone. Null for any other url. */
export async function resolveMediaUrl(
  { files, mediaStore }: MediaDevice,
  url: string,
): Promise<string | null> {
  const name = fileNameAfter(LOCAL_SCHEME, url);
  return name ? files.locate(name) : (mediaStore?.resolve(url) ?? null);
}
