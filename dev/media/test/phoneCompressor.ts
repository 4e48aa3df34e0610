import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { temporaryFile } from './phoneDisk';

type Bounds = { maxWidth: number; maxHeight: number };

export const plainPicture = (
  width: number,
  height: number,
  background: string,
) => sharp({ create: { width, height, background, channels: 3 } });

/** The native half of react-native-compressor. Like the real one, it carries locations over. */
export const phoneCompressor = {
  async image_compress(uri: string, { maxWidth, maxHeight }: Bounds) {
    const shrunk = await sharp(readFileSync(fileURLToPath(uri)))
      .autoOrient()
      .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
      .keepExif()
      .jpeg()
      .toBuffer();
    // Android gives one slash and no percent-encoding.
    return `file:${fileURLToPath(temporaryFile(shrunk))}`;
  },

  compress: async (uri: string) =>
    temporaryFile(readFileSync(fileURLToPath(uri))),

  async createVideoThumbnail() {
    const frame = await plainPicture(240, 320, '#204080').jpeg().toBuffer();
    // iOS gives a bare path.
    return { path: fileURLToPath(temporaryFile(frame)), mime: 'image/jpeg' };
  },
};
