import { Problem } from '../utils/errors';
import { publishedRef } from './attachment';
import {
  discardAttachment,
  STALL_MS,
  uploadAttachment,
  uploadedUrls,
} from './upload';

const video = {
  id: 'a',
  type: 'video',
  file: { name: 'a.mp4', bytes: 900 },
  thumb: { name: 'a-thumb.jpg', bytes: 100 },
  width: 240.4,
  height: 320,
  durationSec: 0.2,
  alt: '',
};
const halfUploaded = {
  ...video,
  thumb: { ...video.thumb, url: '/a-thumb.jpg' },
};
const succeed = async ({ name }, type) => ({ type, url: `/${name}` });

function setUp() {
  const mediaStore = { upload: jest.fn(succeed), remove: jest.fn() };
  const files = {
    locate: jest.fn(async name => `file:///${name}`),
    removeKept: jest.fn(async () => {}),
  };
  const device = { files, mediaStore };
  const listeners = { onProgress: jest.fn(), onSaved: jest.fn() };
  const upload = attachment => uploadAttachment(device, attachment, listeners);
  return { device, ...device, ...listeners, upload };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('an upload cut off at 40% resumes from what was saved', async () => {
  const before = setUp();
  before.mediaStore.upload
    .mockImplementationOnce(succeed)
    .mockImplementationOnce(async (_file, _kind, onProgress) => {
      onProgress(1 / 3);
      throw new Error('cut off');
    });
  await expect(before.upload(video)).rejects.toThrow('cut off');
  expect(before.onProgress).toHaveBeenLastCalledWith(0.4);

  const saved = JSON.parse(JSON.stringify(before.onSaved.mock.lastCall[0]));
  expect(uploadedUrls(saved)).toEqual(['/a-thumb.jpg']);
  expect(() => publishedRef(saved)).toThrow('not been uploaded');

  const after = setUp();
  expect(publishedRef(await after.upload(saved))).toStrictEqual({
    type: 'video',
    url: '/a.mp4',
    thumbUrl: '/a-thumb.jpg',
    width: 240,
    height: 320,
    durationSec: 1,
  });
  expect(after.mediaStore.upload).toHaveBeenCalledTimes(1);
  expect(after.onProgress.mock.calls.flat()).toEqual([0.1, 1]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a slow upload goes on, and one that stalls is a passing fault', async () => {
  const { upload, mediaStore } = setUp();
  mediaStore.upload.mockReturnValue(new Promise(() => {}));
  const failure = upload(video).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  const [, , onProgress, signal] = mediaStore.upload.mock.lastCall;

  for (const fraction of [0.1, 0.2, 0.3]) {
    await jest.advanceTimersByTimeAsync(STALL_MS - 1);
    onProgress(fraction);
  }
  expect(signal.aborted).toBe(false);

  await jest.advanceTimersByTimeAsync(STALL_MS);
  expect(signal.aborted).toBe(true);
  expect((await failure).message).toContain('stalled');
  expect(await failure).not.toBeInstanceOf(Problem);
});

test('a missing file or store is a lasting refusal', async () => {
  const { upload, device, files } = setUp();
  files.locate.mockResolvedValueOnce(null);
  await expect(upload(video)).rejects.toBeInstanceOf(Problem);
  device.mediaStore = null;
  await expect(upload(video)).rejects.toBeInstanceOf(Problem);
});

test('discarding removes the local copies and what was uploaded', async () => {
  const { device, files, mediaStore } = setUp();
  await discardAttachment(device, halfUploaded);
  expect(files.removeKept.mock.calls.flat()).toEqual(['a.mp4', 'a-thumb.jpg']);
  expect(mediaStore.remove.mock.calls).toEqual([['/a-thumb.jpg']]);
});
