import { AppState } from 'react-native';
import { limits } from '@porchlight/domain/limits';
import { BUSY_IN_ROOM, createAudioSession } from '../../../audio/audioSession';
import { fakeRecorder } from '../test/fakeVoice';
import { recordVoice, TICKS_LOST_MS } from './recordVoice';

jest.useFakeTimers();

let recorder, session;
beforeEach(() => {
  recorder = fakeRecorder();
  session = createAudioSession();
});

const record = (limitSec = limits.voiceTakeSec) =>
  recordVoice({ recorder, session, limitSec, onProgress() {} });

async function speak(ms, decibels) {
  await jest.advanceTimersByTimeAsync(0);
  recorder.speak(ms, decibels);
  await jest.advanceTimersByTimeAsync(0);
}

const moveApp = state => AppState.addEventListener.mock.lastCall[1](state);

test.each([
  [1900, true],
  [2000, false],
])('a clip of %i ms is too short: %s', async (ms, tooShort) => {
  const { result, stop } = record();
  await speak(ms);
  stop();
  expect(await result).toMatchObject({ tooShort, ending: 'stopped' });
  expect(session.current()).toBeNull();
});

test.each([
  [90, limits.voiceTakeSec],
  [300, limits.voiceBulletinSec],
])(
  'it stops by itself at %i s, and an overrun counts as the limit',
  async (durationSec, limit) => {
    const { result } = record(limit);
    await speak(durationSec * 1000 - 100);
    expect(recorder.isOpen()).toBe(true);
    await speak(900);
    expect(recorder.isOpen()).toBe(false);
    expect(await result).toMatchObject({ durationSec, ending: 'limit' });
  },
);

test.each([
  ['sends the app to the background', () => moveApp('background')],
  ['stops the ticks', () => jest.advanceTimersByTime(TICKS_LOST_MS)],
])('a call at 70 s that %s leaves a clip of 70 s', async (_, call) => {
  const { result } = record();
  await speak(70000);
  call();
  expect(await result).toMatchObject({
    uri: 'file:///cache/take.m4a',
    durationSec: 70,
    ending: 'interrupted',
  });
});

test('it goes on under the control centre, and through gaps in the ticks', async () => {
  record();
  await speak(1000);
  moveApp('inactive');
  for (let gap = 0; gap < 3; gap++) {
    jest.advanceTimersByTime(TICKS_LOST_MS - 1);
    await speak(100);
  }
  expect(recorder.isOpen()).toBe(true);
});

test('a room gets the session only after the microphone has closed', async () => {
  const { result } = record();
  await speak(5000);
  await session.claim('room', jest.fn());
  expect(recorder.isOpen()).toBe(false);
  expect(await result).toMatchObject({ durationSec: 5, ending: 'interrupted' });
  await expect(record().result).rejects.toThrow(BUSY_IN_ROOM);
});

test('the waveform follows what was heard', async () => {
  const { result, stop } = record();
  await speak(3200, -160);
  await speak(3200, -25);
  stop();
  expect((await result).waveform).toBe('0'.repeat(32) + 'z'.repeat(32));
});

test('a microphone that will not open is explained, and frees the session', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  recorder.start = () => Promise.reject(new Error('start failed.'));
  await expect(record().result).rejects.toThrow('no other app is using');
  expect(session.current()).toBeNull();
});
