import type { Call, Microphone } from '../../../device/roomAudio';
import { logFailure, Problem } from '../../../utils/errors';

/** Holds at most one open microphone, however opening and closing overlap. */
export function holdMicrophone(call: Call, onChange: () => void) {
  let held: Microphone | null = null;
  let opening: Promise<void> | null = null;
  let wanted = false;

  async function acquire() {
    const opened = await call.openMicrophone().catch((error: unknown) => {
      logFailure('opening the microphone')(error);
      throw new Problem(
        'The microphone would not open. Check that Porchlight may use it, then try again.',
      );
    });
    if (wanted) {
      held = opened;
      onChange();
    } else {
      opened.release();
    }
  }

  return {
    track: () => held?.track ?? null,

    async open() {
      wanted = true;
      if (!held) {
        opening ??= acquire().finally(() => {
          opening = null;
        });
        await opening;
      }
    },

    close() {
      const closing = held;
      wanted = false;
      held = null;
      if (closing) {
        closing.track.enabled = false;
        // The links let go of the track before a phone disposes of it.
        onChange();
        closing.release();
      }
    },
  };
}
