import { SECOND } from '@porchlight/domain/limits';
import type { Signal } from '@porchlight/domain/rooms';
import { logFailure } from '../../../utils/errors';
import { NO_FLOW, type Flow, type Link } from './link';
import type { SignalSender } from './signalSender';

/** Each attempt in a row gets this much longer to connect, up to the longest. */
const ATTEMPT_MS = 10 * SECOND;
const LONGEST_ATTEMPT_MS = 30 * SECOND;
/** How long a link that dropped may take to come back by itself. */
const RECOVERY_MS = 2 * SECOND;
const UNREACHABLE_AFTER_MS = 20 * SECOND;

type PeerOptions = {
  address: Pick<Signal, 'from' | 'fromSeat' | 'to' | 'toSeat'>;
  sender: SignalSender;
  openLink(onConnected: (connected: boolean) => void): Link;
};

export type Peer = ReturnType<typeof createPeer>;

/**
 * Keeps a link up to one member in one seat. The lower id offers; the other side answers, or asks
 * for a new offer. A peer outlives its links, so that an epoch is never used twice.
 */
export function createPeer({ address, sender, openLink }: PeerOptions) {
  const offers = address.from < address.to;
  let flow: Flow | null = null;
  let link: Link | null = null;
  let epoch = 0;
  let acceptedEpoch = 0;
  let attempts = 0;
  let downSince: number | null = null;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  const post = (kind: Signal['kind'], sdp = '') =>
    sender.post({ ...address, epoch, kind, sdp });

  function dropLink() {
    clearTimeout(deadline);
    sender.cancel();
    link?.close();
    link = null;
  }

  function restartUnlessConnectedIn(delay: number) {
    downSince ??= Date.now();
    deadline = setTimeout(restart, delay);
  }

  function beginAttempt() {
    dropLink();
    attempts += 1;
    restartUnlessConnectedIn(
      Math.min(attempts * ATTEMPT_MS, LONGEST_ATTEMPT_MS),
    );
  }

  function stopTrying() {
    clearTimeout(deadline);
    attempts = 0;
    downSince = null;
  }

  /** Opens the link of this epoch. If that fails, the attempt's deadline brings another. */
  async function negotiate(offer?: Signal) {
    const opened = openLink(connected =>
      connected ? stopTrying() : restartUnlessConnectedIn(RECOVERY_MS),
    );
    link = opened;
    opened.setFlow(flow ?? NO_FLOW);
    try {
      const sdp = await (offer ? opened.answer(offer.sdp) : opened.offer());
      if (link === opened) {
        post(offer ? 'answer' : 'offer', sdp);
      }
    } catch (error) {
      // Closing a link rejects what it was doing, which is no failure.
      if (link === opened) {
        throw error;
      }
    }
  }

  function restart() {
    beginAttempt();
    if (offers) {
      epoch += 1;
      negotiate().catch(logFailure('offering a link'));
    } else if (epoch > 0) {
      post('retry');
    }
  }

  return {
    seat: address.toSeat,
    connectedLink: () => (link?.isConnected() ? link : null),
    isUnreachable: () =>
      downSince !== null && Date.now() - downSince >= UNREACHABLE_AFTER_MS,

    connect(next: Flow) {
      const wasIdle = !flow;
      flow = next;
      link?.setFlow(next);
      if (wasIdle) {
        restart();
      }
    },

    /** Repeated and stale signals change nothing. */
    receive(signal: Signal) {
      if (!flow || signal.fromSeat !== address.toSeat) {
        return;
      }
      if (!offers) {
        if (signal.kind === 'offer' && signal.epoch > epoch) {
          epoch = signal.epoch;
          beginAttempt();
          negotiate(signal).catch(logFailure('answering a link'));
        }
      } else if (signal.kind === 'retry' && signal.epoch >= epoch) {
        epoch = signal.epoch;
        restart();
      } else if (
        signal.kind === 'answer' &&
        signal.epoch === epoch &&
        acceptedEpoch < epoch
      ) {
        acceptedEpoch = epoch;
        link?.accept(signal.sdp).catch(logFailure('accepting an answer'));
      }
    },

    reconnect() {
      if (flow) {
        attempts = 0;
        restart();
      }
    },

    disconnect() {
      flow = null;
      dropLink();
      stopTrying();
    },
  };
}
