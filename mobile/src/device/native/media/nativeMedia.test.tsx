import {
  filesIn,
  nativeFs,
  temporaryFile,
  wipeDisk,
} from '../../../../../dev/media/test/phoneDisk';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Image, NativeModules, Platform } from 'react-native';
import { request as requestPermission } from 'react-native-permissions';
import sharp from 'sharp';
import { limits } from '@porchlight/domain/limits';
import { urlsOf } from '@porchlight/domain/media';
import { createLocalMediaStore } from '../../../../../dev/media/localMediaStore';
import {
  phoneCompressor,
  plainPicture,
} from '../../../../../dev/media/test/phoneCompressor';
import {
  grownTo,
  holdsLocation,
  sample,
} from '../../../../../dev/media/test/samples';
import { resolveMediaUrl } from '../../../media/address';
import { previewRef, publishedRef } from '../../../media/attachment';
import { pickAttachments } from '../../../media/pick';
import { keepRecording } from '../../../media/recording';
import { releaseAttachment, uploadAttachment } from '../../../media/upload';
import { Problem } from '../../../utils/errors';

// The libraries' own JavaScript runs here. Only their native halves are stood in for.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockCompressor },
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
const mockCompressor = { ...phoneCompressor };
const launch = jest.fn();
NativeModules.ImagePicker = {
  launchCamera: launch,
  launchImageLibrary: launch,
};
const { nativeMedia } = require('./nativeMedia');

const device = { ...nativeMedia, mediaStore: createLocalMediaStore() };
const photo = sample('sideways-with-gps.jpg');
const movie = sample('with-location.mp4');
const bytesAt = uri => readFileSync(fileURLToPath(uri));
const answerWith = response =>
  launch.mockImplementation((_, callback) => callback(response));
const handBackOriginals = () =>
  Object.assign(mockCompressor, {
    image_compress: async uri => uri,
    compress: async uri => uri,
  });

function pick(contents, request = {}) {
  answerWith({
    assets: contents.map((bytes, index) => ({
      uri: temporaryFile(bytes, `Night out #${index}.jpg`),
      type: 'image/jpg',
      duration: 60,
    })),
  });
  return pickAttachments(device, {
    source: 'library',
    accept: 'any',
    limit: 10,
    ...request,
  });
}

async function publish(bytes, request) {
  const { attachments, refusals } = await pick([bytes], request);
  expect(refusals).toEqual([]);
  const listeners = { onProgress: jest.fn(), onSaved: jest.fn() };
  const uploaded = await uploadAttachment(device, attachments[0], listeners);
  await releaseAttachment(device, uploaded);
  expect(leftOvers()).toEqual([]);
  const media = publishedRef(uploaded);
  return { media, stored: urlsOf(media).map(bytesAt) };
}

const leftOvers = () => ['tmp', 'Documents/unsent-media'].flatMap(filesIn);

beforeEach(() => {
  Object.assign(mockCompressor, phoneCompressor);
  jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation(async uri => sharp(bytesAt(uri)).metadata());
});
afterEach(wipeDisk);

describe.each([
  ['makes new files', () => {}],
  ['hands back the original', handBackOriginals],
])('when the compressor %s', (_, setUp) => {
  beforeEach(() => {
    setUp();
  });

  test('a sideways photo is stored upright, with no location', async () => {
    const upright = (await sharp(photo).metadata()).autoOrient;
    const { media, stored } = await publish(photo);
    expect(media).toMatchObject(upright);
    expect(stored.map(holdsLocation)).toEqual([false, false]);
    for (const bytes of stored) {
      const { width, height } = (await sharp(bytes).metadata()).autoOrient;
      expect(width / height).toBeCloseTo(upright.width / upright.height);
    }
  });

  test.each(['mp4', 'mov'])(
    'an %s is stored with no location',
    async format => {
      const { media, stored } = await publish(
        sample(`with-location.${format}`),
      );
      expect(media).toMatchObject({
        type: 'video',
        width: 240,
        height: 320,
        durationSec: 3,
      });
      expect(media.url.endsWith(format)).toBe(true);
      expect(stored.map(holdsLocation)).toEqual([false, false]);
    },
  );
});

test('a large photo is shrunk, and gets a thumbnail and a tint', async () => {
  const large = await plainPicture(4000, 3000, '#808080').png().toBuffer();
  const { media, stored } = await publish(large);
  expect(media).toMatchObject({ width: 2048, height: 1536, tint: '#808080' });
  expect((await sharp(stored[1]).metadata()).width).toBe(480);
});

test('an avatar is one small picture', async () => {
  const { media, stored } = await publish(photo, { accept: 'avatar' });
  expect(launch.mock.lastCall[0]).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 1,
  });
  expect(media.height).toBe(400);
  expect(stored.map(holdsLocation)).toEqual([false]);
});

test('the picker is asked for JPEG, and what stays HEIC is refused', async () => {
  handBackOriginals();
  expect(await pick([sample('with-gps.heic')])).toEqual({
    attachments: [],
    refusals: ['That photo is in a format we can’t use.'],
  });
  expect(launch.mock.lastCall[0]).toMatchObject({
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  expect(leftOvers()).toEqual([]);
});

test.each([
  ['60 seconds', () => sample('61-seconds.mp4'), 'any'],
  ['isn’t a photo', () => sample('not-a-photo.jpg'), 'any'],
  ['isn’t a photo', () => Buffer.alloc(0), 'any'],
  ['isn’t a photo', () => movie, 'photo'],
  ['15 MB', () => grownTo(limits.imageBytes + 1, photo), 'any'],
  ['100 MB', () => grownTo(limits.videoBytes + 1, movie), 'any'],
  ['damaged', () => movie.subarray(0, 30000), 'any'],
  ['damaged', () => photo.subarray(0, 100), 'any'],
])(
  'a file is refused with "%s" before it is shrunk',
  async (cause, load, accept) => {
    mockCompressor.compress = mockCompressor.image_compress = jest.fn();
    expect(await pick([load()], { accept })).toEqual({
      attachments: [],
      refusals: [expect.stringContaining(cause)],
    });
    expect(mockCompressor.compress).not.toHaveBeenCalled();
    expect(leftOvers()).toEqual([]);
  },
);

test('a video from the camera is weighed once it is shrunk', async () => {
  mockCompressor.compress = async () => temporaryFile(movie);
  const shot = grownTo(limits.videoBytes + 1, movie);
  const { stored } = await publish(shot, { source: 'camera' });
  expect(stored[0]).toHaveLength(movie.length);
});

test('a video of 100 MB is never read into memory', async () => {
  const read = jest.spyOn(nativeFs, 'read');
  const { stored } = await publish(grownTo(limits.videoBytes, movie));
  const bytesRead = read.mock.calls.reduce((sum, call) => sum + call[1], 0);
  expect(bytesRead).toBeLessThan(10000);
  expect(holdsLocation(stored[0])).toBe(false);
});

test('a video whose poster fails leaves nothing behind', async () => {
  mockCompressor.createVideoThumbnail = () =>
    Promise.reject(new Error('no frame'));
  expect((await pick([movie])).attachments).toEqual([]);
  expect(leftOvers()).toEqual([]);
});

test('good photos are kept, up to the limit, when others are refused', async () => {
  const chosen = [photo, sample('not-a-photo.jpg'), movie, photo, photo, photo];
  const { attachments, refusals } = await pick(chosen, { limit: 2 });
  expect(attachments).toHaveLength(2);
  expect(refusals).toEqual(
    ['isn’t a photo', 'on its own', '2 photos'].map(expect.stringContaining),
  );
});

describe('the picker', () => {
  const open = () =>
    device.picker({ source: 'camera', accept: 'video', limit: 1 });

  test('stops the camera at the limit, and gives nothing when cancelled', async () => {
    answerWith({ didCancel: true });
    expect(await open()).toEqual([]);
    expect(launch.mock.lastCall[0].durationLimit).toBe(60);
  });

  test.each(['camera_unavailable', 'permission'])(
    'explains %s',
    async errorCode => {
      answerWith({ errorCode });
      await expect(open()).rejects.toBeInstanceOf(Problem);
    },
  );

  test('explains a camera that iOS has refused, and does not open it', async () => {
    launch.mockClear();
    requestPermission.mockResolvedValueOnce('blocked');
    await expect(open()).rejects.toStrictEqual(
      new Problem('Allow the camera for Porchlight in Settings first.'),
    );
    expect(requestPermission).toHaveBeenLastCalledWith('ios.permission.CAMERA');
    expect(launch).not.toHaveBeenCalled();
  });

  test.each([
    ['library', 'ios'],
    ['camera', 'android'],
  ])('asks nothing for the %s on %s', async (source, os) => {
    const platform = jest.replaceProperty(Platform, 'OS', os);
    requestPermission.mockClear();
    answerWith({ didCancel: true });
    await device.picker({ source, accept: 'photo', limit: 1 });
    platform.restore();
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('settles a call that a second one replaced', async () => {
    answerWith({ didCancel: true });
    launch.mockImplementationOnce(() => {});
    const first = open();
    await open();
    expect(await first).toEqual([]);
  });
});

test('a recording is moved into storage that only its own url reaches', async () => {
  const recording = {
    uri: temporaryFile(movie),
    durationSec: 300.7,
    waveform: '09z',
  };
  const media = previewRef(await keepRecording(device, recording));
  expect(media).toStrictEqual({
    type: 'audio',
    url: expect.stringMatching(/^local:\w+\.m4a$/),
    durationSec: 300,
    waveform: '09z',
  });
  expect(filesIn('tmp')).toEqual([]);
  expect(bytesAt(await resolveMediaUrl(device, media.url)).equals(movie)).toBe(
    true,
  );

  const other = temporaryFile(photo, 'private.jpg');
  expect(await resolveMediaUrl(device, other)).toBeNull();
  expect(
    await resolveMediaUrl(device, 'local:../../tmp/private.jpg'),
  ).toBeNull();
});

test('the video passes on its state and reports seconds', () => {
  const on = {
    onReady: jest.fn(),
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  render(<device.Video uri="file:///a.mp4" paused controls={false} {...on} />);
  const player = screen.UNSAFE_getByType('RCTVideo');
  expect(player.props).toMatchObject({
    paused: true,
    src: { uri: 'file:///a.mp4' },
  });

  fireEvent(player, 'videoLoad', { nativeEvent: { duration: 3 } });
  fireEvent(player, 'videoProgress', { nativeEvent: { currentTime: 1.5 } });
  fireEvent(player, 'videoError', { nativeEvent: { error: { code: -11800 } } });
  fireEvent(player, 'videoEnd');
  expect(on.onProgress).toHaveBeenCalledWith(1.5);
  Object.values(on).forEach(listener =>
    expect(listener).toHaveBeenCalledTimes(1),
  );
});
