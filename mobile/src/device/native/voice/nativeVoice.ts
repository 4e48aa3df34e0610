import type { VoiceDevice } from '../../voice';
import { startRecording } from './startRecording';
import { startSound } from './startSound';

export const nativeVoice: VoiceDevice = {
  recorder: { start: startRecording },
  player: { start: startSound },
};
