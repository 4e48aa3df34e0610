import type { MediaShrinker } from '../../../mobile/src/device/media';
import { blobAt } from './browserFiles';

async function jpegOf(source: ImageBitmapSource, longestSide = Infinity) {
  const picture = await createImageBitmap(source);
  const { width, height } = picture;
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(width), scaled(height));
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser gave no canvas to draw on.');
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }),
  );
}

const firstFrameOf = (uri: string) =>
  new Promise<HTMLVideoElement>((resolve, reject) => {
    const video = document.createElement('video');
    // A frame is sure to be ready for drawing only after a seek.
    video.onloadeddata = () => {
      video.currentTime = 0.001;
    };
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(video.error?.message));
    video.preload = 'auto';
    video.src = uri;
  });

export const browserShrinker: MediaShrinker = {
  image: async (uri, longestSide) => jpegOf(await blobAt(uri), longestSide),
  // The original comes back, as it can from the phone's compressor.
  video: async uri => uri,
  poster: async uri => jpegOf(await firstFrameOf(uri)),
};
