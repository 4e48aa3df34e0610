import { SECOND } from '@porchlight/domain/limits';
import {
  SILENCE_DB,
  VOICE_TICK_MS,
  type RecorderTick,
  type Recording,
  type Sound,
  type SoundEvents,
  type VoiceDevice,
} from '../../../mobile/src/device/voice';

function decibelsOf(analyser: AnalyserNode) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return Math.max(SILENCE_DB, 10 * Math.log10(energy / samples.length));
}

async function startRecording(
  onTick: (tick: RecorderTick) => void,
): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64000 });
  const file = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  // With a timeslice the file would have no duration, and could not seek.
  recorder.start();

  const startedAt = performance.now();
  const ticks = setInterval(() => {
    if (recorder.state === 'recording') {
      const elapsedMs = performance.now() - startedAt;
      onTick({ elapsedMs, decibels: decibelsOf(analyser) });
    }
  }, VOICE_TICK_MS);

  return {
    async stop() {
      clearInterval(ticks);
      recorder.stop();
      stream.getTracks().forEach(track => track.stop());
      await context.close();
      return URL.createObjectURL(await file);
    },
  };
}

async function startSound(url: string, events: SoundEvents): Promise<Sound> {
  const audio = new Audio(url);
  await audio.play();
  audio.ontimeupdate = () => events.onProgress(audio.currentTime * SECOND);
  audio.onended = events.onEnd;
  audio.onerror = events.onInterrupted;

  return {
    pause: async () => audio.pause(),
    resume: () => audio.play(),
    seek: async positionMs => (audio.currentTime = positionMs / SECOND),
    setSpeed: async speed => (audio.playbackRate = speed),
    async stop() {
      audio.removeAttribute('src');
      audio.load();
    },
  };
}

export const browserVoice: VoiceDevice = {
  recorder: { start: startRecording },
  player: { start: startSound },
};
