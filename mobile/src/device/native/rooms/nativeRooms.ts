import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import type { Call, RoomDevice } from '../../roomAudio';
import { runRoomService, stopRoomService } from './roomService';

function beginCall(): Call {
  let ended = false;
  // A "video" call uses the loudspeaker unless headphones are in. It also holds the screen on.
  InCallManager.start({ media: 'video' });
  InCallManager.setKeepScreenOn(false);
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
      InCallManager.stop();
      stopRoomService();
    },
  };
}

export const nativeRooms: RoomDevice = { roomAudio: { beginCall } };
