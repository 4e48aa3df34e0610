import type { Call, RoomDevice } from '../../../mobile/src/device/roomAudio';

const call: Call = {
  connect(settings, { onCandidate, onStateChange }) {
    const connection = new RTCPeerConnection(settings);
    const player = document.body.appendChild(new Audio());
    player.autoplay = true;
    connection.onicecandidate = onCandidate;
    connection.onconnectionstatechange = onStateChange;
    connection.ontrack = ({ track }) => {
      player.srcObject = new MediaStream([track]);
      // Chromium sounds a disabled track once an element loads it, until it is disabled anew.
      player.onloadedmetadata = () => {
        if (!track.enabled) {
          track.enabled = true;
          track.enabled = false;
        }
      };
    };
    return {
      connection,
      close() {
        connection.close();
        player.srcObject = null;
        player.remove();
      },
    };
  },

  async openMicrophone() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    if (!track) {
      throw new Error('The browser gave no audio track.');
    }
    return { track, release: () => track.stop() };
  },

  // A page has one output, and no call session to give back.
  setLoudspeaker() {},
  end() {},
};

export const browserRooms: RoomDevice = {
  roomAudio: { beginCall: () => call },
};
