import type { MediaRef } from '@porchlight/domain/media';
import { BUSY_IN_ROOM } from '../../../audio/audioSession';
import type { Sound } from '../../../device/voice';
import { logFailure } from '../../../utils/errors';
import { openSoundTurn, type SoundSource, type SoundTurn } from './soundTurn';

export type Track = { id: string; title: string; media: MediaRef };

export type PlayStatus = 'loading' | 'playing' | 'paused';

const nextSpeed = { 1: 1.5, 1.5: 2, 2: 1 } as const;

export type PlayState = {
  /** The first is the one in the player. */
  queue: Track[];
  status: PlayStatus;
  positionMs: number;
  speed: keyof typeof nextSpeed;
};

type QueueSetup = SoundSource & {
  onHeard(trackId: string): void;
  tell(text: string): void;
};

export function createPlayQueue({ onHeard, tell, ...source }: QueueSetup) {
  let state: PlayState = {
    queue: [],
    status: 'paused',
    positionMs: 0,
    speed: 1,
  };
  let turn: SoundTurn | null = null;
  let seeks = 0;
  const watchers = new Set<() => void>();

  function update(change: Partial<PlayState>) {
    state = { ...state, ...change };
    watchers.forEach(watcher => watcher());
  }

  /** Frees the player. Playing again loads the clip and goes on from the same place. */
  function rest(queue = state.queue, positionMs = state.positionMs) {
    turn?.close();
    turn = null;
    update({ queue, positionMs, status: 'paused' });
  }

  function command(action: (sound: Sound) => Promise<unknown>) {
    const sound = turn?.sound();
    if (sound) {
      action(sound).catch(cause => {
        logFailure('controlling a clip')(cause);
        if (turn?.sound() === sound) {
          rest();
        }
      });
    }
  }

  function applySpeed() {
    if (state.status === 'playing') {
      command(sound => sound.setSpeed(state.speed));
    }
  }

  function seek(positionMs: number) {
    update({ positionMs });
    command(sound => {
      seeks += 1;
      return sound.seek(positionMs).finally(() => (seeks -= 1));
    });
  }

  function play(queue: Track[], fromMs = 0) {
    const [track] = queue;
    if (!track) {
      rest([], 0);
      return;
    }
    if (source.session.current() === 'room') {
      tell(BUSY_IN_ROOM);
      return;
    }
    turn?.close();
    update({ queue, positionMs: fromMs, status: 'loading' });
    turn = openSoundTurn(source, track.media.url, {
      onStart() {
        update({ status: 'playing' });
        if (state.positionMs > 0) {
          seek(state.positionMs);
        }
        applySpeed();
      },
      // A tick that was on its way during a seek tells the old place.
      onProgress: positionMs => seeks === 0 && update({ positionMs }),
      onInterrupted: () => rest(),
      onEnd() {
        next();
        onHeard(track.id);
      },
      onFailure(cause) {
        logFailure('loading a clip')(cause);
        tell(`“${track.title}” can’t be played right now. Try it again later.`);
        next();
      },
    });
  }

  const next = () => play(state.queue.slice(1));

  return {
    /** Plays the tracks one after another, in place of whatever was queued. */
    play,
    next,
    seek,
    stop: () => rest([], 0),

    pause() {
      if (state.status === 'loading') {
        rest();
      } else {
        update({ status: 'paused' });
        command(sound => sound.pause());
      }
    },

    resume() {
      if (!turn) {
        play(state.queue, state.positionMs);
      } else if (state.status === 'paused') {
        update({ status: 'playing' });
        command(sound => sound.resume().then(applySpeed));
      }
    },

    cycleSpeed() {
      update({ speed: nextSpeed[state.speed] });
      applySpeed();
    },

    drop(trackId: string) {
      const others = state.queue.filter(track => track.id !== trackId);
      if (state.queue[0]?.id !== trackId) {
        if (others.length < state.queue.length) {
          update({ queue: others });
        }
      } else if (state.status === 'paused') {
        rest(others, 0);
      } else {
        play(others);
      }
    },

    current: () => state,

    subscribe(watcher: () => void): () => void {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };
}

export type PlayQueue = ReturnType<typeof createPlayQueue>;
