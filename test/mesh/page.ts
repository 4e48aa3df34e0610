import { browserRooms } from '../../dev/browser/rooms/browserRooms';
import { createMesh } from '../../mobile/src/features/rooms/mesh/mesh';
import { countersOf, onlyLoopback } from './counters';
import { openDefaultLink } from './defaultLink';

/** One member on the app's own mesh, signalling to this page and others through memory. */
function joinMesh(selfId, ice) {
  const channel = new BroadcastChannel('signals');
  const call = browserRooms.roomAudio.beginCall();
  const connections = [];
  const seen = { signals: [], talking: [], unreachable: [] };
  const watchedCall = {
    ...call,
    connect(settings, events) {
      const opened = call.connect(settings, events);
      connections.push(opened.connection);
      return opened;
    },
  };
  const mesh = createMesh({
    audio: { beginCall: () => watchedCall },
    selfId,
    seat: selfId,
    ice,
    send: async signal => channel.postMessage(signal),
    onTalking: memberIds => (seen.talking = memberIds),
    onUnreachable: memberIds => (seen.unreachable = memberIds),
  });
  channel.onmessage = ({ data: signal }) => {
    if (signal.to === selfId) {
      seen.signals.push(signal);
      mesh.receive({ ...signal, sdp: onlyLoopback(signal.sdp) });
    }
  };
  const counters = () =>
    Promise.all(
      connections
        .filter(({ connectionState }) => connectionState === 'connected')
        .map(countersOf),
    );
  return { mesh, seen, counters };
}

Object.assign(window, { joinMesh, openDefaultLink });
