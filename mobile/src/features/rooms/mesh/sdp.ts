import type { IceSettings } from '@porchlight/domain/rooms';
import ipaddr from 'ipaddr.js';
import { parse, write } from 'sdp-transform';

type Reach = IceSettings['reach'];
type Candidate = { type: string; ip: string };

const OPUS_SETTINGS =
  'useinbandfec=1;usedtx=1;stereo=0;maxaveragebitrate=18000';
const PACKET_MS = 60;
/** Keeps a description far below `limits.signalLength`. */
const CANDIDATES_OF_A_TYPE = 12;
const LOCAL_RANGES = ['private', 'uniqueLocal', 'linkLocal', 'loopback'];
const MDNS_NAME = /^[\da-f-]{36}\.local$/;
const NO_ADDRESS = '0.0.0.0';
const NO_PORT = 9;

const isLocal = (address: string) =>
  ipaddr.IPv4.isValidFourPartDecimal(address) || ipaddr.IPv6.isValid(address)
    ? LOCAL_RANGES.includes(ipaddr.process(address).range())
    : MDNS_NAME.test(address);

const isWithin: Record<Reach, (candidate: Candidate) => boolean> = {
  // The parser turns an address of digits alone into a number.
  local: ({ type, ip }) => type === 'host' && isLocal(String(ip)),
  direct: () => true,
  relay: ({ type }) => type === 'relay',
};

/**
 * Rebuilds a description, outgoing or incoming, from only the lines that a link needs. So no
 * address beyond `reach` is left, and Opus is tuned for speech. With one two-way section and no
 * named sources, all that the other side sends belongs to the one track that we can silence.
 */
export function restrictSdp(sdp: string, reach: Reach): string {
  const { origin, media } = parse(sdp);
  const [audio] = media;
  const opus = audio?.rtp.find(({ codec }) => codec === 'opus');
  if (media.length !== 1 || audio?.type !== 'audio' || !opus) {
    throw new Error('A link carries exactly one Opus track.');
  }
  const allowed = (audio.candidates ?? [])
    .filter(isWithin[reach])
    .map(candidate => ({ ...candidate, raddr: undefined, rport: undefined }))
    .sort((a, b) => Number(b.priority) - Number(a.priority));

  return write({
    version: 0,
    origin: { ...origin, ipVer: 4, address: NO_ADDRESS },
    name: '-',
    timing: { start: 0, stop: 0 },
    groups: [{ type: 'BUNDLE', mids: String(audio.mid) }],
    media: [
      {
        type: 'audio',
        port: NO_PORT,
        protocol: audio.protocol,
        connection: { version: 4, ip: NO_ADDRESS },
        mid: audio.mid,
        direction: 'sendrecv',
        iceUfrag: audio.iceUfrag,
        icePwd: audio.icePwd,
        fingerprint: audio.fingerprint,
        setup: audio.setup,
        rtcpMux: audio.rtcpMux,
        payloads: String(opus.payload),
        rtp: [opus],
        fmtp: [{ payload: opus.payload, config: OPUS_SETTINGS }],
        ptime: PACKET_MS,
        candidates: ['host', 'srflx', 'relay'].flatMap(wanted =>
          allowed
            .filter(({ type }) => type === wanted)
            .slice(0, CANDIDATES_OF_A_TYPE),
        ),
      },
    ],
  });
}
