import type { MediaFiles } from '../device/media';
import type { ByteSource } from './formats/bytes';
import { detectFormat } from './formats/detect';

export async function openFile(files: MediaFiles, uri: string) {
  const source: ByteSource = {
    size: await files.size(uri),
    read: (position, length) => files.read(uri, position, length),
  };
  return { ...source, uri, format: await detectFormat(source) };
}
