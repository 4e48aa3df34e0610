import type { AudioSession } from '../../../audio/audioSession';
import type { Sound, SoundEvents, VoiceDevice } from '../../../device/voice';
import { logFailure } from '../../../utils/errors';

export type SoundSource = {
  player: VoiceDevice['player'];
  session: AudioSession;
  /** Gives an address that the player can open, or null if this device has none. */
  locate(url: string): Promise<string | null>;
};

type TurnEvents = SoundEvents & {
  onStart(): void;
  onFailure(cause: unknown): void;
};

/**
 * One clip's time in the audio session, from the claim to the release.
 * It can be closed at any step of loading, and is silent and reports nothing afterwards.
 */
export function openSoundTurn(
  { player, session, locate }: SoundSource,
  url: string,
  events: TurnEvents,
) {
  let audience: TurnEvents | null = events;
  let sound: Sound | null = null;
  let release: (() => void) | null = null;
  let stopping: Promise<unknown> | undefined;

  function close() {
    audience = null;
    stopping ??= sound?.stop();
    const silent = Promise.resolve(stopping).finally(release);
    silent.catch(logFailure('stopping a clip'));
  }

  async function load() {
    release = await session.claim('player', async () => {
      audience?.onInterrupted();
      close();
      await Promise.allSettled([stopping]);
    });
    if (!release) {
      audience?.onInterrupted();
      return;
    }
    const address = await locate(url);
    if (!address) {
      throw new Error(`${url} is not on this device.`);
    }
    if (audience) {
      sound = await player.start(address, {
        onProgress: positionMs => sound && audience?.onProgress(positionMs),
        onEnd: () => audience?.onEnd(),
        onInterrupted: () => audience?.onInterrupted(),
      });
    }
    if (audience) {
      audience.onStart();
    } else {
      close();
    }
  }

  load().catch(cause => {
    audience?.onFailure(cause);
    close();
  });

  return { sound: () => sound, close };
}

export type SoundTurn = ReturnType<typeof openSoundTurn>;
