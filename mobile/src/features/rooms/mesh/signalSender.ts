import { limits, SECOND } from '@porchlight/domain/limits';
import type { Signal } from '@porchlight/domain/rooms';
import { logFailure } from '../../../utils/errors';

const LONGEST_PAUSE_MS = 15 * SECOND;

export type SignalSender = ReturnType<typeof createSignalSender>;

/** Delivers the latest signal for one member, at the pace that the rules allow. */
export function createSignalSender(send: (signal: Signal) => Promise<void>) {
  let unsent: Signal | null = null;
  let busy = false;

  async function drain() {
    busy = true;
    let pause: number = limits.signalGapMs;
    while (unsent) {
      const signal: Signal = unsent;
      try {
        await send(signal);
        pause = limits.signalGapMs;
        if (unsent === signal) {
          unsent = null;
        }
      } catch (error) {
        logFailure('sending a room signal')(error);
        pause = Math.min(pause * 2, LONGEST_PAUSE_MS);
      }
      await new Promise<void>(resolve => setTimeout(resolve, pause));
    }
    busy = false;
  }

  return {
    post(signal: Signal) {
      unsent = signal;
      if (!busy) {
        drain().catch(logFailure('sending room signals'));
      }
    },
    cancel() {
      unsent = null;
    },
  };
}
