import { createRequiredContext } from '../utils/requiredContext';

export type AudioUse = 'room' | 'recorder' | 'player' | 'video';

export const BUSY_IN_ROOM = 'Leave the room first to play or record.';

type Holder = { use: AudioUse; stop(): void | Promise<void> };

/** The phone has one audio session, so one thing sounds or records at a time. */
export function createAudioSession() {
  let holder: Holder | null = null;
  let handovers: Promise<unknown> = Promise.resolve();
  const listeners = new Set<() => void>();

  function handTo(next: Holder | null) {
    holder = next;
    listeners.forEach(listener => listener());
  }

  /** A holder that was overtaken may itself still be waiting for the one before it. */
  async function silence(previous: Holder | null) {
    await Promise.all([handovers, previous?.stop()]);
  }

  return {
    current: () => holder?.use ?? null,

    /**
     * Stops the present holder, then resolves with a function that releases the session.
     * Resolves with null while a room holds it, or if a later claim overtook this one.
     */
    async claim(use: AudioUse, stop: Holder['stop']) {
      if (holder?.use === 'room' && use !== 'room') {
        return null;
      }
      const previous = holder;
      const claimant = { use, stop };
      const release = () => {
        if (holder === claimant) {
          handTo(null);
        }
      };
      handTo(claimant);
      const handover = silence(previous);
      handovers = Promise.allSettled([handover]);
      try {
        await handover;
      } catch (error) {
        release();
        throw error;
      }
      return holder === claimant ? release : null;
    },

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export type AudioSession = ReturnType<typeof createAudioSession>;

export const [AudioSessionContext, useAudioSession] =
  createRequiredContext<AudioSession>('AudioSession');
