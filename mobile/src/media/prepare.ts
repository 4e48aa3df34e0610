import { randomId } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import type { MediaDevice } from '../device/media';
import { logFailure } from '../utils/errors';
import type { Attachment } from './attachment';
import { expectInFile } from './formats/bytes';
import { cleanJpeg } from './formats/jpeg';
import { readMovieFacts } from './formats/movieFacts';
import { locationPatches } from './formats/movieLocation';
import { cleanPng } from './formats/png';
import { checkStorable, wrongFormat } from './mediaLimits';
import { openFile } from './openFile';
import { tidyUp } from './tidyUp';
import { averageColour } from './tint';

const longestSide = {
  photo: 2048,
  video: 1280,
  poster: 720,
  thumb: 480,
  avatar: 400,
  tint: 16,
};

/** One attachment in the making, with the files made for it so far. */
type Job = MediaDevice & { id: string; temporary: Set<string>; kept: string[] };

async function openResult(job: Job, made: Promise<string>) {
  const uri = await made;
  job.temporary.add(uri);
  return openFile(job.files, uri);
}

function expectDrawable({ width, height }: { width: number; height: number }) {
  const fits = (side: number) => side >= 1 && side <= limits.mediaPixels;
  expectInFile(fits(width) && fits(height), 'a size that can be drawn');
}

async function keepImage(job: Job, uri: string, side: number, suffix = '') {
  const shrunk = await openResult(job, job.shrinker.image(uri, side));
  // The shrinker can hand back a HEIC or WebP as it was, location and all.
  if (shrunk.format !== 'jpg' && shrunk.format !== 'png') {
    throw wrongFormat('image');
  }
  const clean = shrunk.format === 'jpg' ? cleanJpeg : cleanPng;
  const { bytes, ...size } = clean(await shrunk.read(0, shrunk.size));
  const name = `${job.id}${suffix}.${shrunk.format}`;
  const file = { name, bytes: bytes.length };
  expectDrawable(size);
  checkStorable(file, 'image');
  job.kept.push(name);
  await job.files.keepBytes(name, bytes);
  return { file, ...size };
}

async function tintOf(job: Job, uri: string) {
  const tiny = await openResult(job, job.shrinker.image(uri, longestSide.tint));
  return tiny.format === 'jpg'
    ? averageColour(await tiny.read(0, tiny.size))
    : undefined;
}

async function previewsOf(job: Job, uri: string, side: number) {
  const { file: thumb } = await keepImage(job, uri, side, '-thumb');
  const tint = await tintOf(job, uri).catch(logFailure('finding a tint'));
  return tint ? { thumb, tint } : { thumb };
}

type Recipe = (job: Job, uri: string) => Promise<Omit<Attachment, 'id'>>;

const recipes: Record<'avatar' | 'photo' | 'video', Recipe> = {
  avatar: async (job, uri) => ({
    type: 'image',
    ...(await keepImage(job, uri, longestSide.avatar)),
  }),

  photo: async (job, uri) => ({
    type: 'image',
    ...(await keepImage(job, uri, longestSide.photo)),
    ...(await previewsOf(job, uri, longestSide.thumb)),
  }),

  async video(job, uri) {
    const { files, shrinker } = job;
    const shrunk = await openResult(
      job,
      shrinker.video(uri, longestSide.video),
    );
    const facts = await readMovieFacts(shrunk);
    const file = { name: `${job.id}.${shrunk.format}`, bytes: shrunk.size };
    expectDrawable(facts);
    checkStorable({ ...file, ...facts }, 'video');
    job.kept.push(file.name);
    await files.keepCopy(file.name, shrunk.uri, await locationPatches(shrunk));

    const poster = await openResult(job, shrinker.poster(shrunk.uri));
    const previews = await previewsOf(job, poster.uri, longestSide.poster);
    return { type: 'video', file, ...facts, ...previews };
  },
};

/** Shrinks a picked file, removes its location and keeps the result. A failure leaves nothing behind. */
export async function prepareAttachment(
  device: MediaDevice,
  uri: string,
  recipe: keyof typeof recipes,
): Promise<Attachment> {
  const { files } = device;
  const job: Job = {
    ...device,
    id: randomId(),
    temporary: new Set(),
    kept: [],
  };
  try {
    return { id: job.id, ...(await recipes[recipe](job, uri)) };
  } catch (error) {
    await tidyUp(job.kept.map(name => files.removeKept(name)));
    throw error;
  } finally {
    job.temporary.delete(uri);
    await tidyUp([...job.temporary].map(made => files.removeTemporary(made)));
  }
}
