import { limits } from '@porchlight/domain/limits';
import { parse } from 'sdp-transform';
import { sampleSdp } from '../../../../../test/mesh/sampleSdp';
import { restrictSdp } from './sdp';

const addressesIn = sdp => parse(sdp).media[0].candidates.map(({ ip }) => ip);
const host = address =>
  `a=candidate:9 1 udp 2122260223 ${address} 5000 typ host generation 0\r\n`;

test('local reach keeps only the local network', () => {
  const sdp = restrictSdp(sampleSdp, 'local');
  expect(addressesIn(sdp)).toEqual([
    '192.168.1.20',
    'fd12:3456::20',
    '1f4712db-ea17-4bcf-a596-105139dfd8bf.local',
  ]);
  expect(sdp).not.toMatch(/203\.0\.113|2001:db8|198\.51/);
});

test.each([
  '::ffff:203.0.113.7',
  '100.64.0.7',
  '0xa.0.0.7',
  '167772167',
  'example.com',
])('%s is not taken for a local address', address => {
  expect(restrictSdp(sampleSdp + host(address), 'local')).not.toContain(
    address,
  );
});

test("relay reach leaves no address but the relay's", () => {
  const sdp = restrictSdp(sampleSdp, 'relay');
  expect(addressesIn(sdp)).toEqual(['198.51.100.9']);
  expect(sdp).not.toMatch(/203\.0\.113|2001:db8|192\.168|fd12|raddr|5000\d/);
});

test('direct reach keeps every candidate', () => {
  expect(addressesIn(restrictSdp(sampleSdp, 'direct'))).toHaveLength(6);
});

test('a line that the parser does not know is dropped', () => {
  const odd = 'a=candidate:9 1 udp +1 203.0.113.7 5000 typ host\r\n';
  expect(restrictSdp(sampleSdp + odd, 'local')).not.toContain('203.0.113.7');
});

test('tunes Opus for speech, keeps the keys, and can be applied twice', () => {
  const sdp = restrictSdp(sampleSdp, 'local');
  expect(sdp).toMatch(/a=fmtp:111 .*usedtx=1/);
  expect(sdp).toContain('a=ptime:60');
  expect(sdp).toContain('a=ice-ufrag:0421');
  expect(sdp).not.toMatch(/rtcp-fb|extmap|PCMU/);
  expect(restrictSdp(sdp, 'local')).toBe(sdp);
});

test('leaves no way to send sound outside the one track', () => {
  const sdp = restrictSdp(sampleSdp.replace('sendrecv', 'recvonly'), 'local');
  expect(sdp).toContain('a=sendrecv');
  expect(sdp).not.toContain('a=ssrc');
  const twoTracks = sampleSdp + sampleSdp.slice(sampleSdp.indexOf('m=audio'));
  expect(() => restrictSdp(twoTracks, 'local')).toThrow('exactly one');
});

test('fits a signal however many interfaces there are', () => {
  const sdp = restrictSdp(sampleSdp + host('10.0.0.7').repeat(500), 'direct');
  expect(sdp.length).toBeLessThan(limits.signalLength);
  expect(sdp).toContain('typ srflx');
});
