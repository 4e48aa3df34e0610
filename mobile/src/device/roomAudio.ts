import type { IceSettings } from '@porchlight/domain/rooms';

export type AudioTrack = { enabled: boolean };

type Description = { type: 'offer' | 'answer'; sdp: string };

type Metered = {
  getStats(): Promise<{
    forEach(visit: (entry: { audioLevel?: number }) => void): void;
  }>;
};

export type Transceiver = {
  direction: string;
  readonly sender: Metered & {
    replaceTrack(track: AudioTrack | null): Promise<void>;
  };
  readonly receiver: Metered & { readonly track: AudioTrack | null };
};

/** The part of RTCPeerConnection that react-native-webrtc and browsers share. */
export type PeerConnection = {
  readonly connectionState: string;
  readonly iceGatheringState: string;
  readonly localDescription: { sdp: string } | null;
  addTransceiver(kind: 'audio', init: { direction: 'sendrecv' }): unknown;
  getTransceivers(): Transceiver[];
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
};

type ConnectionSettings = {
  iceServers: IceSettings['servers'];
  iceTransportPolicy: 'all' | 'relay';
};

type ConnectionEvents = {
  /** Fires for each candidate, and once more when gathering is complete. */
  onCandidate(): void;
  onStateChange(): void;
};

export type Microphone = { track: AudioTrack; release(): void };

/** While it lasts, sound uses the loudspeaker and goes on behind a locked screen. */
export type Call = {
  connect(
    settings: ConnectionSettings,
    events: ConnectionEvents,
  ): { connection: PeerConnection; close(): void };
  openMicrophone(): Promise<Microphone>;
  setLoudspeaker(on: boolean): void;
  end(): void;
};

export type RoomAudio = { beginCall(): Call };

export type RoomDevice = { roomAudio: RoomAudio };
