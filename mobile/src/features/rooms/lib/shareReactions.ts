import { randomId } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import { reactionSchema, type Reaction } from '@porchlight/domain/rooms';
import type { roomChannel } from '../../../api/rooms';
import type { Runtime } from '../../../store/runtime';
import { selectHidden } from '../../../store/selectors';
import { visit } from '../../../store/visit';
import { logFailure } from '../../../utils/errors';

export const REACTION_FLOAT_MS = 2400;

export function shareReactions(
  { me, store, keepListening }: Runtime,
  channel: ReturnType<typeof roomChannel>,
) {
  let maySendAt = 0;

  function float(reaction: Reaction) {
    store.dispatch(visit.actions.reacted({ key: randomId(), reaction }));
    setTimeout(
      () => store.dispatch(visit.actions.reactionFaded()),
      REACTION_FLOAT_MS,
    );
  }

  return {
    /** Each member has one document, so a new reaction is one whose time has changed. */
    listen() {
      let times: Map<string, unknown> | undefined;
      return keepListening(channel.reactions, documents => {
        const ignored = [me, ...selectHidden(store.getState())];
        for (const { id, at, reaction } of documents) {
          const known = reactionSchema.safeParse(reaction).data;
          if (known && times && times.get(id) !== at && !ignored.includes(id)) {
            float(known);
          }
        }
        times = new Map(documents.map(({ id, at }) => [id, at]));
      });
    },

    /** Every tap floats on this screen. Others get as many as the rules let through. */
    send(reaction: Reaction) {
      float(reaction);
      if (Date.now() >= maySendAt) {
        maySendAt = Infinity;
        channel
          .react(reaction)
          .finally(() => (maySendAt = Date.now() + limits.reactionGapMs))
          .catch(logFailure('sending a reaction'));
      }
    },
  };
}
