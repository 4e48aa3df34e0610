import { sampleSdp } from './sampleSdp';

function fakeConnection(settings, { onCandidate, onStateChange }, gathers) {
  const sender = {
    track: null,
    getStats: jest.fn(async () => []),
    replaceTrack: async track => (sender.track = track),
  };
  const receiver = {
    track: { enabled: true },
    getStats: jest.fn(async () => []),
  };
  const connection = {
    settings,
    sender,
    receiver,
    connectionState: 'new',
    iceGatheringState: gathers ? 'complete' : 'gathering',
    addTransceiver() {},
    getTransceivers: () => [{ sender, receiver }],
    createOffer: async () => ({ sdp: sampleSdp }),
    createAnswer: async () => ({ sdp: sampleSdp }),
    async setLocalDescription(description) {
      connection.localDescription = description;
      onCandidate();
    },
    setRemoteDescription: jest.fn(async () => {}),
    become(state) {
      connection.connectionState = state;
      onStateChange();
    },
  };
  return connection;
}

/** A call whose connections change state only when a unit test says so. */
export function fakeCall() {
  const call = {
    gathers: true,
    links: [],
    microphone: { track: { enabled: true }, release: jest.fn() },
    connect(settings, events) {
      const connection = fakeConnection(settings, events, call.gathers);
      call.links.push(connection);
      const close = () => {
        call.links = call.links.filter(link => link !== connection);
        connection.become('closed');
      };
      return { connection, close };
    },
    openMicrophone: jest.fn(async () => call.microphone),
    end: jest.fn(),
  };
  return call;
}
