import { BUSY_IN_ROOM, createAudioSession } from '../../../audio/audioSession';
import { fakePlayer, trackOf } from '../test/fakeVoice';
import { createPlayQueue } from './playQueue';

const settle = () => new Promise(setImmediate);

let player, session, onHeard, tell, playback;
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  player = fakePlayer();
  session = createAudioSession();
  onHeard = jest.fn();
  tell = jest.fn();
  const locate = async url => (url === 'elsewhere' ? null : url);
  playback = createPlayQueue({ player, session, locate, onHeard, tell });
});

async function play(...ids) {
  playback.play(ids.map(trackOf));
  await settle();
}

async function audibleAfter(action) {
  action();
  await settle();
  return player.audible();
}

const finish = () => player.sounds.at(-1).onEnd();

test('a queue plays in order at the chosen speed, then frees the session', async () => {
  await play('a', 'b');
  playback.cycleSpeed();
  expect(await audibleAfter(finish)).toEqual(['b']);
  expect(await audibleAfter(finish)).toEqual([]);
  expect(player.sounds.map(sound => sound.speed)).toEqual([1.5, 1.5]);
  expect(onHeard.mock.calls).toEqual([['a'], ['b']]);
  expect(playback.current().queue).toEqual([]);
  expect(session.current()).toBeNull();
});

test('tracks that cannot load are named and skipped, and a skipped track is not heard', async () => {
  jest.spyOn(player, 'start').mockRejectedValueOnce(new Error('what=1'));
  await play('broken', 'elsewhere', 'c', 'd');
  expect(player.audible()).toEqual(['c']);
  expect(tell.mock.calls).toEqual([
    [expect.stringContaining('Bulletin broken')],
    [expect.stringContaining('Bulletin elsewhere')],
  ]);
  expect(await audibleAfter(playback.next)).toEqual(['d']);
  expect(onHeard).not.toHaveBeenCalled();
});

test('a dropped track is never played, or stops at once', async () => {
  await play('a', 'b', 'c');
  expect(await audibleAfter(() => playback.drop('b'))).toEqual(['a']);
  expect(await audibleAfter(() => playback.drop('a'))).toEqual(['c']);
  expect(await audibleAfter(() => playback.drop('c'))).toEqual([]);
});

test('a paused player stays silent through a change of speed and a drop', async () => {
  await play('a', 'b');
  playback.pause();
  expect(await audibleAfter(playback.cycleSpeed)).toEqual([]);
  expect(await audibleAfter(playback.resume)).toEqual(['a']);
  expect(player.sounds[0].speed).toBe(1.5);
  playback.pause();
  expect(await audibleAfter(() => playback.drop('a'))).toEqual([]);
  expect(await audibleAfter(playback.resume)).toEqual(['b']);
});

test.each([
  ['a video', () => session.claim('video', jest.fn())],
  ['a call', () => player.sounds[0].onInterrupted()],
  [
    'a broken stream',
    () => {
      player.sounds[0].pause = () =>
        Promise.reject(new Error('No player instance'));
      playback.pause();
    },
  ],
])('after %s it goes on from the same place', async (_, interrupt) => {
  await play('a');
  player.sounds[0].onProgress(12000);
  expect(await audibleAfter(interrupt)).toEqual([]);
  expect(await audibleAfter(playback.resume)).toEqual(['a']);
  expect(player.sounds[1].positionMs).toBe(12000);
  expect(onHeard).not.toHaveBeenCalled();
});

test('a slow clip that arrives after another was chosen is stopped and ignored', async () => {
  const { start } = player;
  let arrive;
  jest
    .spyOn(player, 'start')
    .mockImplementationOnce(
      (...args) =>
        new Promise(resolve => (arrive = () => resolve(start(...args)))),
    );
  await play('slow');
  await play('b');
  expect(await audibleAfter(arrive)).toEqual(['b']);
  expect(await audibleAfter(finish)).toEqual(['b']);
  expect(session.current()).toBe('player');
});

test('pausing while a clip loads keeps it silent and frees the session', async () => {
  playback.play([trackOf('a')]);
  expect(await audibleAfter(playback.pause)).toEqual([]);
  expect(session.current()).toBeNull();
});

test('a tick from before a seek does not move the position back', async () => {
  await play('a');
  playback.seek(30000);
  player.sounds[0].onProgress(1000);
  expect(playback.current().positionMs).toBe(30000);
});

test('in a room it says why it will not play', async () => {
  await session.claim('room', jest.fn());
  await play('a');
  expect(tell).toHaveBeenCalledWith(BUSY_IN_ROOM);
  expect(playback.current().queue).toEqual([]);
});
