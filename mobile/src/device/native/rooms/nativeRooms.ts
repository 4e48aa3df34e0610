import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import type { Call, RoomDevice } from '../../roomAudio';
import { runRoomService, stopRoomService } from './roomService';

const letScreenSleep = () => InCallManager.setKeepScreenOn(false);

function beginCall(): Call {
  let ended = false;
  // Starting holds the screen on: at once on iOS, and on Android just before the first route is reported.
  const routes = DeviceEventEmitter.addListener(
    'onAudioDeviceChanged',
    letScreenSleep,
  );
  // A "video" call uses the loudspeaker unless headphones are in.
  InCallManager.start({ media: 'video' });
  letScreenSleep();
  runRoomService('listening');

  return {
    connect(settings, { onCandidate, onStateChange }) {
      const connection = new RTCPeerConnection(settings);
      connection.addEventListener('icecandidate', onCandidate);
      connection.addEventListener('connectionstatechange', onStateChange);
      return { connection, close: () => connection.close() };
    },

    async openMicrophone() {
      const stream = await mediaDevices.getUserMedia({ audio: true });
      const [track] = stream.getAudioTracks();
      if (!track) {
        throw new Error('The phone gave no audio track.');
      }
      if (!ended) {
        runRoomService('speaking');
      }
      // `track.stop()` would only disable it.
      return { track, release: () => stream.release() };
    },

    setLoudspeaker: on => InCallManager.setForceSpeakerphoneOn(on),

    end() {
      ended = true;
      routes.remove();
      InCallManager.stop();
      stopRoomService();
    },
  };
}

export const nativeRooms: RoomDevice = { roomAudio: { beginCall } };
