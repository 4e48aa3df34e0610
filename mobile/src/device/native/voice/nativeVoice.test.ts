import InCallManager from 'react-native-incall-manager';
import { createSound } from 'react-native-nitro-sound';
import { nativeVoice } from './nativeVoice';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/Caches',
}));
jest.mock('react-native-incall-manager', () => ({
  setKeepScreenOn: jest.fn(),
}));
jest.useFakeTimers();

const CLIP = 'https://media.example/clip.m4a';

// Answers as the library's Sound.swift and Sound.kt do: one slot for each listener, times in milliseconds.
let native, slots, events;
beforeEach(() => {
  slots = {};
  events = {
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onInterrupted: jest.fn(),
  };
  native = {
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(async path => `file://${path}`),
    stopRecorder: () => native.startRecorder.mock.results[0].value,
    startPlayer: jest.fn(async url => url),
    stopPlayer: async () => 'Player stopped',
    pausePlayer: async () => 'Player paused',
    resumePlayer: async () => 'Player resumed',
    seekToPlayer: jest.fn(async ms => `Seek completed to ${ms}ms`),
    setPlaybackSpeed: async speed => `Playback speed set to ${speed}`,
  };
  for (const slot of ['RecordBack', 'PlayBack', 'PlaybackEnd']) {
    native[`add${slot}Listener`] = listener => (slots[slot] = listener);
    native[`remove${slot}Listener`] = () => delete slots[slot];
  }
  createSound.mockReturnValue(native);
});

const tick = currentPosition =>
  slots.PlayBack({ isMuted: false, duration: 60023.2, currentPosition });

function reportEnd() {
  tick(60023.2);
  slots.PlaybackEnd({ duration: 60023.2, currentPosition: 60023.2 });
}

test('it records metered mono at 64 kbit/s to a bare path, and gives a file URL', async () => {
  const onTick = jest.fn();
  const recording = await nativeVoice.recorder.start(onTick);
  expect(native.setSubscriptionDuration).toHaveBeenCalledWith(0.1);
  expect(native.startRecorder).toHaveBeenCalledWith(
    expect.stringMatching(/^\/app\/Caches\/[\w-]+\.m4a$/),
    expect.objectContaining({ AudioChannels: 1, AudioEncodingBitRate: 64000 }),
    true,
  );

  slots.RecordBack({
    currentPosition: 1207.4,
    recordSecs: 1207.4,
    currentMetering: -23.5,
  });
  slots.RecordBack({ currentPosition: 1300 });
  expect(onTick.mock.calls).toEqual([
    [{ elapsedMs: 1207.4, decibels: -23.5 }],
    [{ elapsedMs: 1300, decibels: -160 }],
  ]);
  expect(await recording.stop()).toMatch(/^file:\/\/\/app\/Caches\//);
  expect(slots).toEqual({});
});

test('the screen stays on only while it records, even if stopping fails', async () => {
  const recording = await nativeVoice.recorder.start(jest.fn());
  expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(true);
  native.stopRecorder = () => Promise.reject(new Error('stop failed.'));
  await expect(recording.stop()).rejects.toThrow('stop failed.');
  expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(false);
});

test('it listens before it starts, seeks in milliseconds and reports the end', async () => {
  native.startPlayer.mockImplementation(async () => tick(0));
  const sound = await nativeVoice.player.start(CLIP, events);
  await sound.seek(59800);
  tick(59900);
  reportEnd();
  expect(native.seekToPlayer).toHaveBeenCalledWith(59800);
  expect(events.onProgress.mock.calls).toEqual([[0], [59900]]);
  expect(events.onEnd).toHaveBeenCalledTimes(1);
  await sound.stop();
  expect(slots).toEqual({});
});

test('the end that iOS reports for a call is an interruption, also after a long pause', async () => {
  const sound = await nativeVoice.player.start(CLIP, events);
  tick(20000);
  await sound.pause();
  jest.advanceTimersByTime(120000);
  await sound.resume();
  reportEnd();
  expect(events.onProgress).toHaveBeenLastCalledWith(20000);
  expect(events.onInterrupted).toHaveBeenCalledTimes(1);
  expect(events.onEnd).not.toHaveBeenCalled();
});

test('an end that comes while a scroll holds the ticks back is a true end', async () => {
  const sound = await nativeVoice.player.start(CLIP, events);
  await sound.setSpeed(2);
  tick(50000);
  jest.advanceTimersByTime(5000);
  reportEnd();
  expect(events.onEnd).toHaveBeenCalledTimes(1);
});

test('a clip that cannot be opened rejects and leaves no listener', async () => {
  native.startPlayer.mockRejectedValue(
    new Error('MediaPlayer error: what=1, extra=-2147483648'),
  );
  await expect(nativeVoice.player.start(CLIP, events)).rejects.toThrow(
    'what=1',
  );
  expect(slots).toEqual({});
});
