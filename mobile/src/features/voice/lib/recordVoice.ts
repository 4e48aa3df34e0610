import { AppState } from 'react-native';
import { limits, SECOND } from '@porchlight/domain/limits';
import { BUSY_IN_ROOM, type AudioSession } from '../../../audio/audioSession';
import type { VoiceDevice } from '../../../device/voice';
import { logFailure, Problem } from '../../../utils/errors';
import { encodeWaveform, levelOf } from './waveform';

// Generous, because iOS also holds the ticks back while a finger scrolls.
export const TICKS_LOST_MS = 5 * SECOND;

export type Ending = 'stopped' | 'limit' | 'interrupted';

export type RecordingProgress = { elapsedMs: number; levels: number[] };

export type RecordedVoice = {
  uri: string;
  durationSec: number;
  waveform: string;
  tooShort: boolean;
  ending: Ending;
};

type RecordingSetup = {
  recorder: VoiceDevice['recorder'];
  session: AudioSession;
  limitSec: number;
  onProgress(progress: RecordingProgress): void;
};

function microphoneFailed(cause: unknown): never {
  logFailure('recording')(cause);
  throw new Problem(
    'Nothing was recorded. Check that no other app is using the microphone, then try again.',
  );
}

/**
 * Records until `stop`, the limit or an interruption.
 * The result is null if something else took the audio session before it began.
 */
export function recordVoice(setup: RecordingSetup) {
  const { recorder, session, limitSec, onProgress } = setup;
  let end: (ending: Ending) => void;
  const ended = new Promise<Ending>(resolve => {
    end = resolve;
  });
  const interrupt = () => end('interrupted');

  async function capture(): Promise<RecordedVoice> {
    const levels: number[] = [];
    let elapsedMs = 0;
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    const appState = AppState.addEventListener('change', state => {
      if (state === 'background') {
        interrupt();
      }
    });

    try {
      const recording = await recorder.start(tick => {
        clearTimeout(watchdog);
        watchdog = setTimeout(interrupt, TICKS_LOST_MS);
        elapsedMs = tick.elapsedMs;
        levels.push(levelOf(tick.decibels));
        onProgress({ elapsedMs, levels });
        if (elapsedMs >= limitSec * SECOND) {
          end('limit');
        }
      });
      const ending = await ended;
      return {
        uri: await recording.stop(),
        durationSec: Math.min(limitSec, Math.round(elapsedMs / SECOND)),
        waveform: encodeWaveform(levels),
        tooShort: elapsedMs < limits.voiceMinSec * SECOND,
        ending,
      };
    } finally {
      clearTimeout(watchdog);
      appState.remove();
    }
  }

  async function captureInSession(): Promise<RecordedVoice | null> {
    if (session.current() === 'room') {
      throw new Problem(BUSY_IN_ROOM);
    }
    const release = await session.claim('recorder', async () => {
      interrupt();
      await Promise.allSettled([result]);
    });
    return release && capture().catch(microphoneFailed).finally(release);
  }

  const result = captureInSession();
  return { result, stop: () => end('stopped') };
}
