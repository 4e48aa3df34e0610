import { sampleSdp } from '../../../../../test/mesh/sampleSdp';

// The libraries' own JavaScript runs here, over native modules that answer as their sources do.
const PLAYBACK = 2;
const MICROPHONE = 128;
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const spies = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));
const audioTrack = { kind: 'audio', enabled: true, readyState: 'live' };

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function webrtcModule(emit) {
  const rtpParameters = {
    codecs: [],
    headerExtensions: [],
    encodings: [],
    rtcp: {},
  };
  const described = async (_, sdpInfo) => ({ sdpInfo, transceiversInfo: [] });
  return {
    ...spies('addListener', 'removeListeners', 'peerConnectionClose'),
    ...spies('senderReplaceTrack', 'mediaStreamTrackSetEnabled'),
    ...spies('mediaStreamRemoveTrack', 'mediaStreamTrackRelease'),
    ...spies('mediaStreamRelease'),
    requestPermission: async () => true,
    getUserMedia: (_, done) => done('stream', [{ ...audioTrack, id: 'mine' }]),
    peerConnectionInit: jest.fn(() => true),
    peerConnectionAddTransceiver(peerConnectionId) {
      const part = { id: 'part', peerConnectionId, rtpParameters };
      const track = { ...audioTrack, ...part, id: 'theirs', remote: true };
      return {
        transceiverOrder: 0,
        transceiver: {
          peerConnectionId,
          direction: 'sendrecv',
          sender: part,
          receiver: { ...part, track },
        },
      };
    },
    peerConnectionCreateOffer: id =>
      described(id, { type: 'offer', sdp: 'v=0' }),
    peerConnectionSetLocalDescription(pcId, description) {
      const sdp = { type: 'offer', sdp: sampleSdp };
      const gathered = { pcId, iceGatheringState: 'complete', sdp };
      setTimeout(() => emit('peerConnectionIceGatheringChanged', gathered), 10);
      return described(pcId, description);
    },
    peerConnectionSetRemoteDescription: described,
    senderGetStats: async () => '[]',
    receiverGetStats: async () =>
      '[["IT01A1",{"type":"inbound-rtp","id":"IT01A1","audioLevel":0.25}]]',
  };
}

function joinOnPhone(os, permission = 'granted') {
  jest.resetModules();
  const ReactNative = require('react-native');
  const emit = (...event) => ReactNative.DeviceEventEmitter.emit(...event);
  const webrtc = webrtcModule(emit);
  const inCall = spies(
    'start',
    'stop',
    'setKeepScreenOn',
    'setForceSpeakerphoneOn',
  );
  const notifee = {
    ...spies('addListener', 'removeListeners', 'createChannel'),
    ...spies('displayNotification', 'stopForegroundService'),
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  };
  ReactNative.Platform.OS = os;
  Object.assign(ReactNative.NativeModules, {
    WebRTCModule: webrtc,
    InCallManager: inCall,
    NotifeeApiModule: notifee,
  });
  jest
    .spyOn(ReactNative.PermissionsAndroid, 'request')
    .mockResolvedValue(permission);
  const { requestNotifications } = require('react-native-permissions');
  const prompt = { shown: requestNotifications };
  requestNotifications.mockReturnValue(
    new Promise(resolve => {
      prompt.answer = status => resolve({ status, settings: {} });
    }),
  );
  const tasks = jest.spyOn(ReactNative.AppRegistry, 'registerHeadlessTask');
  function startTask() {
    const [, provide] = tasks.mock.calls.find(([key]) =>
      /foreground/.test(key),
    );
    const onEnd = jest.fn();
    provide()({ notification: { id: 'room' } }).then(onEnd);
    return onEnd;
  }

  const callbacks = spies('send', 'onTalking', 'onUnreachable');
  // Frozen, as anything from the store is.
  const server = Object.freeze({ urls: ['turn:relay.test'] });
  const mesh = require('../../../features/rooms/mesh/mesh').createMesh({
    audio: require('./nativeRooms').nativeRooms.roomAudio,
    selfId: 'me',
    seat: 'me1',
    ice: { reach: 'relay', servers: [server] },
    ...callbacks,
  });
  const serviceTypes = () =>
    notifee.displayNotification.mock.calls.map(
      ([{ android }]) => android.foregroundServiceTypes,
    );
  return {
    ...callbacks,
    mesh,
    emit,
    webrtc,
    inCall,
    notifee,
    serviceTypes,
    prompt,
    startTask,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  // react-native-webrtc logs each step.
  jest.spyOn(console, 'log').mockImplementation();
});

test('a call takes the loudspeaker and a service, and gives both back', async () => {
  const { mesh, inCall, notifee, webrtc, serviceTypes } =
    joinOnPhone('android');
  expect(inCall.start).toHaveBeenCalledWith('video', true, '');
  expect(inCall.setKeepScreenOn).toHaveBeenCalledWith(false);
  mesh.setLoudspeaker(false);
  expect(inCall.setForceSpeakerphoneOn).toHaveBeenCalledWith(-1);

  await mesh.openMicrophone();
  mesh.close();
  await settle();
  expect(serviceTypes()).toEqual([[PLAYBACK], [PLAYBACK, MICROPHONE]]);
  expect(
    notifee.stopForegroundService.mock.invocationCallOrder[0],
  ).toBeGreaterThan(notifee.displayNotification.mock.invocationCallOrder[1]);
  expect(webrtc.mediaStreamTrackRelease).toHaveBeenCalledWith('mine');
  expect(inCall.stop).toHaveBeenCalled();
});

test('a denied microphone never reaches the service', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { mesh, serviceTypes } = joinOnPhone('android', 'never_ask_again');
  await expect(mesh.openMicrophone()).rejects.toThrow('would not open');
  await settle();
  expect(serviceTypes()).toEqual([[PLAYBACK]]);
});

test('a microphone granted after leaving does not restart the service', async () => {
  const { mesh, webrtc, serviceTypes } = joinOnPhone('android');
  const opening = mesh.openMicrophone();
  mesh.close();
  await opening;
  await settle();
  expect(serviceTypes()).toEqual([[PLAYBACK]]);
  expect(webrtc.mediaStreamTrackRelease).toHaveBeenCalledWith('mine');
});

test('the screen may sleep once Android has started the call', () => {
  const { mesh, emit, inCall } = joinOnPhone('android');
  const route = { selectedAudioDevice: 'SPEAKER_PHONE' };
  inCall.setKeepScreenOn.mockClear();
  emit('onAudioDeviceChanged', route);
  mesh.close();
  emit('onAudioDeviceChanged', route);
  expect(inCall.setKeepScreenOn.mock.calls).toEqual([[false]]);
});

test.each([
  ['granted', [[PLAYBACK, MICROPHONE]]],
  ['denied', []],
  ['blocked', []],
])(
  'the service runs while it asks to notify, and is then %s',
  async (status, postedAgain) => {
    const { mesh, prompt, notifee, serviceTypes } = joinOnPhone('android');
    await mesh.openMicrophone();
    await settle();
    expect(serviceTypes()).toHaveLength(2);

    prompt.answer(status);
    await settle();
    expect(serviceTypes().slice(2)).toEqual(postedAgain);
    expect(prompt.shown).toHaveBeenCalledTimes(1);
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  },
);

test('leaving waits for no answer, and a late grant starts nothing', async () => {
  const { mesh, prompt, notifee, serviceTypes } = joinOnPhone('android');
  await settle();
  mesh.close();
  await settle();
  expect(notifee.stopForegroundService).toHaveBeenCalled();

  prompt.answer('granted');
  await settle();
  expect(serviceTypes()).toEqual([[PLAYBACK]]);
});

test('every background task ends with the room, however late it starts', async () => {
  const { mesh, startTask } = joinOnPhone('android');
  const running = [startTask(), startTask()];
  await settle();
  running.forEach(onEnd => expect(onEnd).not.toHaveBeenCalled());

  mesh.close();
  await settle();
  const late = startTask();
  await settle();
  [...running, late].forEach(onEnd => expect(onEnd).toHaveBeenCalled());
});

test('iOS shows no notification, and does not ask to', async () => {
  const { mesh, prompt, serviceTypes } = joinOnPhone('ios');
  await mesh.openMicrophone();
  await settle();
  expect(prompt.shown).not.toHaveBeenCalled();
  expect(serviceTypes()).toEqual([]);
});

test('a link offers, silences a listener, sends the microphone and reads levels', async () => {
  const { mesh, send, emit, webrtc, onTalking } = joinOnPhone('android');
  const seats = { me: 'me1', zoe: 'zoe1' };
  await mesh.openMicrophone();
  mesh.update({ seats, speakerIds: ['me'], mutedIds: [] }, []);
  await settle(10);
  const [offer] = send.mock.lastCall;
  expect(offer.sdp).toContain('typ relay');

  // The native side knows the other's track only once the answer is in.
  webrtc.mediaStreamTrackSetEnabled.mockClear();
  const address = { from: 'zoe', fromSeat: 'zoe1', to: 'me', toSeat: 'me1' };
  mesh.receive({ ...offer, ...address, kind: 'answer' });
  await settle();
  expect(webrtc.mediaStreamTrackSetEnabled).toHaveBeenCalledWith(
    0,
    'theirs',
    false,
  );
  expect(webrtc.senderReplaceTrack).toHaveBeenCalledWith(0, 'part', 'mine');

  emit('peerConnectionStateChanged', { pcId: 0, connectionState: 'connected' });
  mesh.update({ seats, speakerIds: ['me', 'zoe'], mutedIds: [] }, []);
  await settle(500);
  expect(onTalking).toHaveBeenCalledWith(['zoe']);
  mesh.close();
  expect(webrtc.peerConnectionClose).toHaveBeenCalledWith(0);
});
