import {
  VOICE_TICK_MS,
  type RecorderTick,
  type SoundEvents,
} from '../../../device/voice';
import type { Track } from '../lib/playback';

export const trackOf = (id: string): Track => ({
  id,
  title: `Bulletin ${id}`,
  media: { type: 'audio', url: id, durationSec: 60, waveform: '0z'.repeat(32) },
});

export function fakeRecorder() {
  let report: ((tick: RecorderTick) => void) | null = null;
  let elapsedMs = 0;
  return {
    isOpen: () => report !== null,
    speak(ms: number, decibels = -20) {
      for (let spoken = 0; spoken < ms; spoken += VOICE_TICK_MS) {
        elapsedMs += VOICE_TICK_MS;
        report?.({ elapsedMs, decibels });
      }
    },
    async start(onTick: (tick: RecorderTick) => void) {
      report = onTick;
      elapsedMs = 0;
      return {
        async stop() {
          report = null;
          return 'file:///cache/take.m4a';
        },
      };
    },
  };
}

function fakeSound(url: string, events: SoundEvents) {
  const sound = {
    ...events,
    url,
    state: 'playing',
    positionMs: 0,
    speed: 1,
    pause: async () => (sound.state = 'paused'),
    resume: async () => (sound.state = 'playing'),
    stop: async () => (sound.state = 'stopped'),
    seek: async (positionMs: number) => (sound.positionMs = positionMs),
    async setSpeed(speed: number) {
      // As on Android.
      Object.assign(sound, { speed, state: 'playing' });
    },
  };
  return sound;
}

export function fakePlayer() {
  const sounds: ReturnType<typeof fakeSound>[] = [];
  return {
    sounds,
    audible: () =>
      sounds.filter(({ state }) => state === 'playing').map(({ url }) => url),
    async start(url: string, events: SoundEvents) {
      const sound = fakeSound(url, events);
      sounds.push(sound);
      return sound;
    },
  };
}
