import './test/phoneNetwork';
import { container, filesIn, temporaryFile, wipeDisk } from './test/phoneDisk';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { randomId } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import { Problem } from '../../mobile/src/utils/errors';
import { createFolderMediaStore } from './folderMediaStore';
import { createLocalMediaStore } from './localMediaStore';
import { createMediaServer } from './mediaServer';
import { grownTo, sample } from './test/samples';

const SERVED = '.data/media';
const photo = sample('sideways-with-gps.jpg');
const movie = sample('with-location.mp4');
let server;
let origin;

beforeAll(async () => {
  server = createMediaServer(`${container}/${SERVED}`).listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => once(server.close(), 'close'));
afterEach(wipeDisk);

const fileOf = (bytes, extension, durationSec) => ({
  uri: temporaryFile(bytes),
  name: `${randomId()}.${extension}`,
  bytes: bytes.length,
  durationSec,
});
const download = async (address, options) =>
  Buffer.from(await (await fetch(address, options)).arrayBuffer());

describe.each([
  ['local', () => createLocalMediaStore(), 'Documents/stored-media'],
  ['folder', () => createFolderMediaStore(origin), SERVED],
])('the %s store', (_, create, folder) => {
  const upload = (file, kind) => create().upload(file, kind, jest.fn());

  test.each([
    ['image', 'jpg', photo, limits.imageBytes, undefined],
    ['video', 'mp4', movie, limits.videoBytes, 60.04],
    ['audio', 'm4a', movie, limits.audioBytes, 300.3],
  ])('keeps %s at its limits', async (kind, extension, start, size, length) => {
    const bytes = grownTo(size, start);
    const file = fileOf(bytes, extension, length);
    const onProgress = jest.fn();
    const stored = await create().upload(file, kind, onProgress);

    expect(stored.type).toBe(kind);
    expect(onProgress).toHaveBeenLastCalledWith(1);
    expect(bytes.equals(await download(create().resolve(stored.url)))).toBe(
      true,
    );
  });

  test.each([
    ['image', '15 MB', 'jpg', limits.imageBytes + 1, undefined],
    ['video', '100 MB', 'mp4', limits.videoBytes + 1, 3],
    ['audio', '15 MB', 'm4a', limits.audioBytes + 1, 3],
    ['video', '60 seconds', 'mp4', 50000, 61],
    ['audio', '5 minutes', 'm4a', 50000, 301],
    ['image', 'format', 'heic', 50000, undefined],
    ['image', 'format', 'mp4', 50000, undefined],
    ['video', 'format', '/../up.mp4', 50000, 3],
  ])(
    'refuses %s, naming the %s',
    async (kind, cause, extension, size, length) => {
      const refused = upload(
        fileOf(grownTo(size, movie), extension, length),
        kind,
      );
      await expect(refused).rejects.toBeInstanceOf(Problem);
      await expect(refused).rejects.toThrow(cause);
      expect(filesIn(folder)).toEqual([]);
    },
  );

  test('keeps one copy of an upload that is repeated', async () => {
    const file = fileOf(photo, 'jpg');
    expect(await upload(file, 'image')).toEqual(await upload(file, 'image'));
    expect(filesIn(folder)).toEqual([file.name]);
  });

  test('removes a file, and succeeds when it is already gone', async () => {
    const { url } = await upload(fileOf(photo, 'jpg'), 'image');
    await create().remove(url);
    await create().remove(url);
    expect(filesIn(folder)).toEqual([]);
  });

  test('neither loads nor removes what is not its own', async () => {
    const file = fileOf(photo, 'jpg');
    const { url } = await upload(file, 'image');
    const beside = name => url.replace(file.name, name);
    for (const foreign of [
      '',
      file.uri,
      `${url}?seen=1`,
      `https://elsewhere.invalid/media/${file.name}`,
      `https://elsewhere.invalid/stored-media/${file.name}`,
      ...['', '..', '../a.jpg', '..%2Fa.jpg', '..\\a.jpg'].map(beside),
    ]) {
      expect(create().resolve(foreign)).toBeNull();
      await create().remove(foreign);
    }
    expect(filesIn(folder)).toEqual([file.name]);
    expect(filesIn('tmp')).toHaveLength(1);
  });
});

test('the local store finds its files after an update moves the container', async () => {
  const store = createLocalMediaStore();
  const file = fileOf(photo, 'jpg');
  const { url } = await store.upload(file, 'image', jest.fn());
  const before = `file:///var/mobile/Containers/OLD/Documents/stored-media/${file.name}`;
  expect(store.resolve(before)).toBe(url);
});

describe('the media server', () => {
  const upload = (file, kind) =>
    createFolderMediaStore(origin).upload(file, kind, jest.fn());

  test('serves ranges, at a url with no origin in it', async () => {
    const file = fileOf(movie, 'mp4', 3);
    const { url } = await upload(file, 'video');
    expect(url).toBe(`/media/${file.name}`);
    expect(
      await download(origin + url, { headers: { Range: 'bytes=10-19' } }),
    ).toEqual(movie.subarray(10, 20));
  });

  test.each(['missing.jpg', '', '..%2F..%2Ftmp%2Fprivate.jpg'])(
    'has nothing at "%s"',
    async name => {
      temporaryFile(photo, 'private.jpg');
      expect((await fetch(`${origin}/media/${name}`)).status).toBe(404);
    },
  );

  test.each([
    ['61-seconds.mp4', 'video', '60 seconds'],
    ['not-a-photo.jpg', 'image', 'format'],
  ])('goes by the bytes of %s', async (name, kind, cause) => {
    const refused = upload(fileOf(sample(name), name.slice(-3), 3), kind);
    await expect(refused).rejects.toBeInstanceOf(Problem);
    await expect(refused).rejects.toThrow(cause);
  });

  test('makes a fault of its own a passing one', async () => {
    const file = fileOf(photo, 'jpg');
    writeFileSync(`${container}/.data`, 'in the way of the folder');
    const failed = upload(file, 'image');
    await expect(failed).rejects.toThrow('500');
    await expect(failed).rejects.not.toBeInstanceOf(Problem);
  });
});
