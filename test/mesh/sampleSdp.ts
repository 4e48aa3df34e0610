/** An offer in libwebrtc's layout. 203.0.113.7 and 2001:db8::7 stand for public addresses. */
export const sampleSdp = `v=0
o=- 4611731400430051336 2 IN IP4 127.0.0.1
s=-
t=0 0
a=group:BUNDLE 0
a=extmap-allow-mixed
a=msid-semantic: WMS
m=audio 50004 UDP/TLS/RTP/SAVPF 111 63 0
c=IN IP4 203.0.113.7
a=rtcp:50005 IN IP6 2001:db8::7
a=candidate:1 1 udp 2122260223 192.168.1.20 50000 typ host generation 0 network-id 1 network-cost 10
a=candidate:2 1 udp 2122197247 2001:db8::7 50001 typ host generation 0 network-id 2
a=candidate:3 1 udp 2122131711 fd12:3456::20 50002 typ host generation 0 network-id 3
a=candidate:4 1 udp 2113937151 1f4712db-ea17-4bcf-a596-105139dfd8bf.local 50003 typ host generation 0
a=candidate:5 1 udp 1686052607 203.0.113.7 50004 typ srflx raddr 192.168.1.20 rport 50000 generation 0
a=candidate:6 1 udp 41885439 198.51.100.9 60000 typ relay raddr 203.0.113.7 rport 50004 generation 0
a=ice-ufrag:0421
a=ice-pwd:By2eXw9pTqzV0c3+uJk1LmNo
a=ice-options:trickle
a=fingerprint:sha-256 ${Array(32).fill('A1').join(':')}
a=setup:actpass
a=mid:0
a=extmap:1 urn:ietf:params:rtp-hdrext:ssrc-audio-level
a=sendrecv
a=msid:- 7c1f1c0e
a=rtcp-mux
a=rtpmap:111 opus/48000/2
a=rtcp-fb:111 transport-cc
a=fmtp:111 minptime=10;useinbandfec=1
a=rtpmap:63 red/48000/2
a=fmtp:63 111/111
a=rtpmap:0 PCMU/8000
a=ssrc:1001 cname:Zq1
`.replace(/\n/g, '\r\n');
