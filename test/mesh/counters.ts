const IP_AND_UDP_HEADER_BYTES = 28;

/** A connection's running totals. ICE keep-alives are not among the bytes that Chromium counts. */
export async function countersOf(connection) {
  const entries = [...(await connection.getStats()).values()];
  const transport = entries.find(({ type }) => type === 'transport');
  const inbound = entries.find(({ type }) => type === 'inbound-rtp');
  return {
    at: transport?.timestamp,
    bytesSent:
      transport?.bytesSent + transport?.packetsSent * IP_AND_UDP_HEADER_BYTES,
    bytesReceived: inbound?.bytesReceived ?? 0,
    energy: inbound?.totalAudioEnergy ?? 0,
    samples: inbound?.totalSamplesReceived ?? 0,
    concealed: inbound?.concealedSamples ?? 0,
    remoteCandidates: entries
      .filter(({ type }) => type === 'remote-candidate')
      .map(({ address, port }) => ({ address, port })),
  };
}

/** Keeps traffic on IPv4 loopback, whatever other interfaces the machine has. */
export const onlyLoopback = sdp =>
  sdp.replace(/^a=candidate:(?!\S+ \d udp \d+ 127\.0\.0\.1 ).*\r\n/gm, '');
