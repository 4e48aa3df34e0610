import { createAudioSession } from './audioSession';

const settle = () => new Promise(setImmediate);

test('a claim stops the holder, whose late release changes nothing', async () => {
  const session = createAudioSession();
  const stopPlayer = jest.fn();
  const releasePlayer = await session.claim('player', stopPlayer);
  const releaseVideo = await session.claim('video', jest.fn());

  expect(stopPlayer).toHaveBeenCalledTimes(1);
  releasePlayer();
  expect(session.current()).toBe('video');
  releaseVideo();
  expect(session.current()).toBeNull();
});

test.each(['recorder', 'player', 'video'])(
  'a room keeps the session from the %s',
  async use => {
    const session = createAudioSession();
    const leave = jest.fn();
    const release = await session.claim('room', leave);

    expect(await session.claim(use, jest.fn())).toBeNull();
    expect(leave).not.toHaveBeenCalled();
    release();
    expect(await session.claim(use, jest.fn())).not.toBeNull();
  },
);

test('of two quick claims the last wins, once the first holder has stopped', async () => {
  const session = createAudioSession();
  let finishStopping;
  await session.claim(
    'recorder',
    () => new Promise(resolve => (finishStopping = resolve)),
  );
  const overtaken = session.claim('player', jest.fn());
  const granted = jest.fn();
  session.claim('video', jest.fn()).then(granted);

  await settle();
  expect(granted).not.toHaveBeenCalled();
  finishStopping();
  await settle();
  expect(await overtaken).toBeNull();
  expect(granted).toHaveBeenCalledWith(expect.any(Function));
});

test('a holder that fails to stop leaves the session free for the next claim', async () => {
  const session = createAudioSession();
  await session.claim('player', () => Promise.reject(new Error('stuck')));

  await expect(session.claim('room', jest.fn())).rejects.toThrow('stuck');
  expect(await session.claim('video', jest.fn())).not.toBeNull();
});
