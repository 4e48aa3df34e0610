import fc from 'fast-check';
import sharp from 'sharp';
import {
  box,
  holdsLocation,
  movieWithRoute,
  sample,
} from '../../../../dev/media/test/samples';
import { sourceOf } from './bytes';
import { cleanJpeg } from './jpeg';
import { readMovieFacts } from './movieFacts';
import { locationPatches } from './movieLocation';
import { cleanPng } from './png';

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">51.5007</x:xmpmeta>`;
const jpeg = sample('sideways-with-gps.jpg');
const mp4 = sample('with-location.mp4');
const mov = sample('with-location.mov');
const tagged = () => sharp(jpeg).resize(60).keepExif().withXmp(XMP);
const pixelsOf = bytes => sharp(bytes).autoOrient().raw().toBuffer();

const stripJpeg = async bytes => Buffer.from(cleanJpeg(bytes).bytes);
const stripPng = async bytes => Buffer.from(cleanPng(bytes).bytes);
async function stripMovie(bytes) {
  const copy = Buffer.from(bytes);
  for (const patch of await locationPatches(sourceOf(bytes))) {
    copy.set(patch.bytes, patch.position);
  }
  return copy;
}

const photos = [
  ['a JPEG', async () => jpeg, stripJpeg],
  [
    'a progressive JPEG',
    () => tagged().jpeg({ progressive: true }).toBuffer(),
    stripJpeg,
  ],
  [
    'a wide-gamut JPEG',
    () => tagged().withIccProfile('p3').toBuffer(),
    stripJpeg,
  ],
  ['a PNG', () => tagged().autoOrient().png().toBuffer(), stripPng],
];
const movies = [
  ['an MP4', async () => mp4, stripMovie],
  ['a MOV', async () => mov, stripMovie],
  ['a film with a route track', async () => movieWithRoute(), stripMovie],
];

describe.each([...photos, ...movies])('%s', (_, load, strip) => {
  test('loses its location, and nothing more the second time', async () => {
    const original = await load();
    const stripped = await strip(original);
    expect(holdsLocation(original)).toBe(true);
    expect(holdsLocation(stripped)).toBe(false);
    expect(stripped.equals(await strip(stripped))).toBe(true);
  });

  test('is refused wherever it is cut off', async () => {
    const original = await load();
    await fc.assert(
      fc.asyncProperty(fc.nat(original.length - 1), length =>
        expect(strip(original.subarray(0, length))).rejects.toThrow(),
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

// Not the route track: once its index is damaged, nothing says which bytes of the film were the route.
test.each([...photos, ...movies.slice(0, 2)])(
  '%s with damaged bytes is refused or loses its location',
  async (_, load, strip) => {
    const original = await load();
    const last = original.length - 1;
    const near = fc.nat(Math.min(400, last));
    const place = fc.oneof(
      near,
      near.map(back => last - back),
      fc.nat(last),
    );
    const damage = fc.array(fc.tuple(place, fc.nat(255)), {
      minLength: 1,
      maxLength: 6,
    });
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(damage, async changes => {
        const damaged = Buffer.from(original);
        changes.forEach(([at, value]) => damaged.writeUInt8(value, at));
        const stripped = await strip(damaged).catch(() => null);
        outcomes.add(stripped ? 'stripped' : 'refused');
        return !stripped || !holdsLocation(stripped);
      }),
      { seed: 2, numRuns: 2000 },
    );
    expect(outcomes).toEqual(new Set(['stripped', 'refused']));
  },
);

test.each(photos)('%s shows the same pixels', async (_, load, strip) => {
  const original = await load();
  const pixels = await pixelsOf(await strip(original));
  expect(pixels.equals(await pixelsOf(original))).toBe(true);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'orientation %i is kept',
  async orientation => {
    const original = await tagged().withMetadata({ orientation }).toBuffer();
    const { bytes, ...size } = cleanJpeg(original);
    expect(size).toEqual((await sharp(original).metadata()).autoOrient);
    expect((await sharp(bytes).metadata()).orientation ?? 1).toBe(orientation);
  },
);

test('a clip or second picture after a JPEG is dropped', async () => {
  const motionPhoto = await stripJpeg(Buffer.concat([jpeg, jpeg, mov]));
  expect(motionPhoto.equals(await stripJpeg(jpeg))).toBe(true);
});

test('Exif passes under no other marker', async () => {
  for (let marker = 0; marker <= 0xff; marker++) {
    const damaged = Buffer.from(jpeg);
    damaged[jpeg.indexOf('Exif') - 3] = marker;
    expect(await stripJpeg(damaged).then(holdsLocation, () => false)).toBe(
      false,
    );
  }
});

test.each([
  ['MP4', mp4],
  ['MOV', mov],
])('the film and tracks of the %s stay as they were', async (_, original) => {
  const playable = bytes =>
    bytes.subarray(original.indexOf('mdat'), original.indexOf('udta'));
  const stripped = await stripMovie(original);
  expect(playable(stripped).equals(playable(original))).toBe(true);
});

test('a maker’s own box is blanked', async () => {
  const extended = Buffer.concat([mp4, box('uuid', Buffer.from(XMP))]);
  expect(holdsLocation(await stripMovie(extended))).toBe(false);
});

test('a film of endless boxes is refused', async () => {
  const boxes = Array(100000).fill(box('free', Buffer.alloc(0)));
  await expect(stripMovie(Buffer.concat([mp4, ...boxes]))).rejects.toThrow(
    'boxes',
  );
});

test('a sideways film has the size at which it is shown', async () => {
  const stripped = await stripMovie(movieWithRoute());
  expect(await readMovieFacts(sourceOf(stripped))).toEqual({
    width: 64,
    height: 96,
    durationSec: 3,
  });
});
