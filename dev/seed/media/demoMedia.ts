import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { MediaRef } from '@porchlight/domain/media';
import clips from './clips/clips.json';
import { allotment, canal, hills, lido } from './dayPictures';
import { square, svgOf, type Art, type Picture } from './drawing';
import { bread, coffee, library } from './indoorPictures';
import { avatarArt } from './motifs';
import { bridge, fireworks, lanterns, porch, rooftops } from './nightPictures';

const PHOTO_SCALE = 3.2;
const THUMB_SCALE = 1.2;

const pictures = {
  rooftops,
  lanterns,
  canal,
  bread,
  allotment,
  lido,
  hills,
  library,
  bridge,
  coffee,
  fireworks,
  porch,
};

export type PhotoName = keyof typeof pictures;

export type DemoMedia = {
  photos: Record<PhotoName, MediaRef>;
  /** A loaf, a radio, a leaf and a lantern. */
  avatars: string[];
  video: MediaRef;
  takes: MediaRef[];
  bulletins: MediaRef[];
};

const urlOf = (file: string) => `/media/demo-${file}`;

/** Writes the demo community's files into the folder that is served as /media. */
export async function createDemoMedia(folder: string): Promise<DemoMedia> {
  const pathOf = (file: string) => path.join(folder, `demo-${file}`);

  async function saveJpeg(name: string, svg: string) {
    const file = `${name}.jpg`;
    const { width, height } = await sharp(Buffer.from(svg))
      .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
      .toFile(pathOf(file));
    return { url: urlOf(file), width, height };
  }

  async function savePhoto(name: string, picture: Picture): Promise<MediaRef> {
    const photo = await saveJpeg(name, svgOf(picture, PHOTO_SCALE));
    const thumb = await saveJpeg(`${name}-thumb`, svgOf(picture, THUMB_SCALE));
    const mean = await sharp(pathOf(`${name}-thumb.jpg`))
      .resize(1, 1)
      .raw()
      .toBuffer();
    return {
      ...photo,
      type: 'image',
      thumbUrl: thumb.url,
      tint: `#${mean.toString('hex')}`,
      alt: picture.alt,
    };
  }

  async function saveAvatar(art: Art, index: number) {
    const { url } = await saveJpeg(
      `avatar-${index}`,
      svgOf({ ...square, art }, 1),
    );
    return url;
  }

  async function copyClip(file: string) {
    await copyFile(path.join(import.meta.dirname, 'clips', file), pathOf(file));
    return urlOf(file);
  }

  async function saveSound({
    file,
    ...facts
  }: (typeof clips.takes)[number]): Promise<MediaRef> {
    return { ...facts, type: 'audio', url: await copyClip(file) };
  }

  await mkdir(folder, { recursive: true });
  const photos: DemoMedia['photos'] = Object.fromEntries(
    await Promise.all(
      Object.entries(pictures).map(async ([name, picture]) => [
        name,
        await savePhoto(name, picture),
      ]),
    ),
  );
  // The poster is a file of its own, so deleting the photo's post leaves it.
  const poster = await saveJpeg('video-poster', svgOf(canal, 2));
  const { file, ...videoFacts } = clips.video;

  return {
    photos,
    avatars: await Promise.all(avatarArt.map(saveAvatar)),
    video: {
      ...photos.canal,
      ...videoFacts,
      type: 'video',
      url: await copyClip(file),
      thumbUrl: poster.url,
    },
    takes: await Promise.all(clips.takes.map(saveSound)),
    bulletins: await Promise.all(clips.bulletins.map(saveSound)),
  };
}
