import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import InCallManager from 'react-native-incall-manager';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import { randomId } from '@porchlight/domain/ids';
import { SECOND } from '@porchlight/domain/limits';
import {
  SILENCE_DB,
  VOICE_TICK_MS,
  type RecorderTick,
  type Recording,
} from '../../voice';

// Both platforms default to AAC in MP4. Five minutes come to 2.4 MB.
const speechQuality: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44100,
  AudioEncodingBitRate: 64000,
};

export async function startRecording(
  onTick: (tick: RecorderTick) => void,
): Promise<Recording> {
  const recorder = createSound();
  const path = `${CachesDirectoryPath}/${randomId()}.m4a`;

  recorder.setSubscriptionDuration(VOICE_TICK_MS / SECOND);
  await recorder.startRecorder(path, speechQuality, true);
  recorder.addRecordBackListener(({ currentPosition, currentMetering }) =>
    onTick({
      elapsedMs: currentPosition,
      decibels: currentMetering ?? SILENCE_DB,
    }),
  );

  // Auto-lock would send the app to the background, and so end a long recording.
  InCallManager.setKeepScreenOn(true);

  return {
    stop: () =>
      recorder.stopRecorder().finally(() => {
        recorder.removeRecordBackListener();
        InCallManager.setKeepScreenOn(false);
      }),
  };
}
