import { countersOf, onlyLoopback } from './counters';

async function describe(from, to) {
  const gathered = new Promise(resolve => {
    from.onicecandidate = ({ candidate }) => candidate ?? resolve(null);
  });
  await from.setLocalDescription();
  await gathered;
  const { type, sdp } = from.localDescription;
  await to.setRemoteDescription({ type, sdp: onlyLoopback(sdp) });
}

/** The baseline: a speaker and a listener on WebRTC's own settings. */
export async function openDefaultLink() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const [track] = stream.getAudioTracks();
  const speaker = new RTCPeerConnection();
  const listener = new RTCPeerConnection();
  const player = document.body.appendChild(new Audio());
  player.autoplay = true;
  listener.ontrack = ({ streams }) => (player.srcObject = streams[0]);
  speaker.addTrack(track, stream);
  await describe(speaker, listener);
  await describe(listener, speaker);
  return {
    counters: () => countersOf(speaker),
    mute: () => (track.enabled = false),
  };
}
