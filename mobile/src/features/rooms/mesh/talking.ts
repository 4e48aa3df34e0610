import { logFailure } from '../../../utils/errors';

/** About -30 dB: under quiet speech, over a room's noise once it is suppressed. */
const SPEECH_LEVEL = 0.03;
/** Bridges the pauses between words, so that the ring does not flicker. */
const HOLD_MS = 900;

export function createTalkMeter() {
  const heardAt = new Map<string, number>();
  return {
    sample(memberId: string, reading: Promise<number> | undefined) {
      reading
        ?.then(level => {
          if (level >= SPEECH_LEVEL) {
            heardAt.set(memberId, Date.now());
          }
        })
        .catch(logFailure('reading an audio level'));
    },
    isTalking: (memberId: string) =>
      Date.now() - (heardAt.get(memberId) ?? -Infinity) < HOLD_MS,
  };
}
