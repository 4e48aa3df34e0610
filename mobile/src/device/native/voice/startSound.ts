import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import { SECOND } from '@porchlight/domain/limits';
import { VOICE_TICK_MS, type Sound, type SoundEvents } from '../../voice';

export async function startSound(
  url: string,
  { onProgress, onEnd, onInterrupted }: SoundEvents,
): Promise<Sound> {
  // A player for each sound: iOS cannot cancel a download, and a late one would replace a newer clip.
  const player = createSound();
  let speed = 1;
  let known = { positionMs: 0, at: Date.now() };
  const mark = (positionMs: number) => (known = { positionMs, at: Date.now() });

  function detach() {
    player.removePlayBackListener();
    player.removePlaybackEndListener();
  }

  player.setSubscriptionDuration(VOICE_TICK_MS / SECOND);
  player.addPlayBackListener(({ currentPosition, duration }) => {
    // Each end, true or not, comes after a made-up tick at the full length.
    if (currentPosition !== duration) {
      mark(currentPosition);
      onProgress(currentPosition);
    }
  });
  // iOS reports a call as the end. The clock tells them apart, as ticks pause during a scroll.
  player.addPlaybackEndListener(({ duration }) => {
    const reachedMs = known.positionMs + (Date.now() - known.at) * speed;
    if (Platform.OS === 'ios' && reachedMs < duration - SECOND) {
      onInterrupted();
    } else {
      onEnd();
    }
  });

  try {
    await player.startPlayer(url);
  } catch (error) {
    detach();
    throw error;
  }
  mark(0);

  return {
    pause: () => player.pausePlayer(),
    resume() {
      mark(known.positionMs);
      return player.resumePlayer();
    },
    seek(positionMs) {
      mark(positionMs);
      return player.seekToPlayer(positionMs);
    },
    setSpeed(wanted) {
      speed = wanted;
      return player.setPlaybackSpeed(wanted);
    },
    stop: () => player.stopPlayer().finally(detach),
  };
}
