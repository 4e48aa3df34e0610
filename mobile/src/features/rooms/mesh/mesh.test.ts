import { limits } from '@porchlight/domain/limits';
import { fakeCall } from '../../../../../test/mesh/fakeCall';
import { sampleSdp } from '../../../../../test/mesh/sampleSdp';
import { Problem } from '../../../utils/errors';
import { createMesh } from './mesh';

// The lower id offers: "me" answers ada and offers to zoe.
const SEATS = { ada: 'ada1', me: 'me1', zoe: 'zoe1' };
let call, mesh, send, onTalking, onUnreachable, warn;

const pass = (ms = limits.signalGapMs) => jest.advanceTimersByTimeAsync(ms);
const sent = () =>
  send.mock.calls.map(([each]) => `${each.kind} ${each.epoch} ${each.toSeat}`);

function show(speakerIds, { mutedIds = [], hidden = [], seats = SEATS } = {}) {
  mesh.update({ seats, speakerIds, mutedIds }, hidden);
  return pass();
}

function hear(from, kind, epoch, rest = {}) {
  const address = { from, fromSeat: SEATS[from], to: 'me', toSeat: 'me1' };
  mesh.receive({ ...address, kind, epoch, sdp: sampleSdp, ...rest });
  return pass();
}

async function linkToAda(speakerIds, options) {
  await show(speakerIds, { seats: { ada: 'ada1', me: 'me1' }, ...options });
  await hear('ada', 'offer', 1);
  call.links[0].become('connected');
  return call.links[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  warn = jest.spyOn(console, 'warn').mockImplementation();
  call = fakeCall();
  [send, onTalking, onUnreachable] = [jest.fn(), jest.fn(), jest.fn()];
  mesh = createMesh({
    audio: { beginCall: () => call },
    selfId: 'me',
    seat: 'me1',
    ice: { reach: 'local', servers: [] },
    send,
    onTalking,
    onUnreachable,
  });
});

afterEach(() => {
  mesh.close();
  warn.mockRestore();
});

describe('links', () => {
  test('a listener links to speakers, and a speaker to everyone', async () => {
    await linkToAda(['ada'], { seats: SEATS });
    expect(sent()).toEqual(['answer 1 ada1']);
    await show(['ada', 'me']);
    expect(sent()).toEqual(['answer 1 ada1', 'offer 1 zoe1']);
    await show(['ada']);
    expect(call.links).toHaveLength(1);
    await show(['ada', 'me']);
    expect(sent().at(-1)).toBe('offer 2 zoe1');
  });

  test.each([
    ['is hidden', ['ada'], { hidden: ['ada'] }],
    ['has left', ['ada'], { seats: { me: 'me1' } }],
    ['is only another listener', [], {}],
    ['sees us on another phone', ['ada'], { seats: { ...SEATS, me: 'me2' } }],
  ])('none is kept or made to one who %s', async (_, speakers, options) => {
    await linkToAda(['ada']);
    await show(speakers, options);
    await hear('ada', 'offer', 2);
    expect(call.links).toEqual([]);
  });

  test('a new seat gets a new link, with the latest credentials', async () => {
    await show(['zoe']);
    const servers = [{ urls: ['turn:relay.test'], username: 'fresh' }];
    mesh.setIce({ reach: 'relay', servers });
    await show(['zoe'], { seats: { ...SEATS, zoe: 'zoe2' } });
    expect(sent()).toEqual(['offer 1 zoe1', 'offer 1 zoe2']);
    expect(call.links.map(link => link.settings)).toEqual([
      { iceServers: servers, iceTransportPolicy: 'relay' },
    ]);
  });

  test('public addresses are neither sent nor accepted', async () => {
    const link = await linkToAda(['ada']);
    for (const { mock } of [send, link.setRemoteDescription]) {
      expect(mock.lastCall[0].sdp).toContain('192.168.1.20');
      expect(mock.lastCall[0].sdp).not.toContain('203.0.113.7');
    }
  });

  test('closing releases everything, for good', async () => {
    await mesh.openMicrophone();
    await show(['me']);
    mesh.close();
    await show(['me']);
    await hear('ada', 'offer', 1);
    expect(call.links).toEqual([]);
    expect(call.microphone.release).toHaveBeenCalledTimes(1);
    expect(call.end).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('signals', () => {
  test('an early offer waits for the stage; stale ones do nothing', async () => {
    await hear('ada', 'offer', 2);
    await hear('ada', 'offer', 1);
    await show(['ada']);
    await hear('ada', 'offer', 2);
    await hear('ada', 'offer', 3, { toSeat: 'me0' });
    await hear('ada', 'offer', 3, { fromSeat: 'ada0' });
    expect(sent()).toEqual(['answer 2 ada1']);
  });

  test('a retry and an answer each count once', async () => {
    await show(['zoe']);
    await hear('zoe', 'retry', 1);
    await hear('zoe', 'retry', 1);
    await hear('zoe', 'answer', 1);
    expect(sent()).toEqual(['offer 1 zoe1', 'offer 2 zoe1']);
    expect(call.links[0].setRemoteDescription).not.toHaveBeenCalled();
    await hear('zoe', 'answer', 2);
    await hear('zoe', 'answer', 2);
    expect(call.links[0].setRemoteDescription).toHaveBeenCalledTimes(1);
  });

  test('writes keep their gap, and only the latest waits', async () => {
    mesh.update({ seats: SEATS, speakerIds: ['zoe'], mutedIds: [] }, []);
    await pass(0);
    mesh.reconnect();
    await pass(0);
    mesh.reconnect();
    await pass(limits.signalGapMs - 1);
    expect(sent()).toEqual(['offer 1 zoe1']);
    await pass(1000);
    expect(sent()).toEqual(['offer 1 zoe1', 'offer 3 zoe1']);
  });

  test('a refused write is tried again', async () => {
    send.mockRejectedValueOnce(new Error('refused'));
    await show(['zoe']);
    await pass(5000);
    expect(sent()).toEqual(['offer 1 zoe1', 'offer 1 zoe1']);
  });

  test('an offer goes out even if gathering never ends', async () => {
    call.gathers = false;
    await show(['zoe']);
    expect(sent()).toEqual([]);
    await pass(1500);
    expect(sent()).toEqual(['offer 1 zoe1']);
  });

  test('a broken offer is logged, and another is asked for', async () => {
    await show(['ada']);
    await hear('ada', 'offer', 1, { sdp: 'nonsense' });
    await pass(20_000);
    expect(warn).toHaveBeenCalledTimes(1);
    expect(sent()).toEqual(['retry 1 ada1']);
  });
});

describe('failures', () => {
  test('a link may recover by itself before it is replaced', async () => {
    const link = await linkToAda(['ada']);
    link.become('disconnected');
    await pass(1000);
    link.become('connected');
    await pass(60_000);
    expect(sent()).toEqual(['answer 1 ada1']);
    link.become('failed');
    await pass(2000);
    expect(sent().at(-1)).toBe('retry 1 ada1');
    expect(onUnreachable).not.toHaveBeenCalled();
  });

  test('members who cannot be reached are named until they can', async () => {
    await show(['me']);
    await pass(60_000);
    expect(onUnreachable.mock.calls).toEqual([[['ada', 'zoe']]]);
    expect(sent().at(-1)).toBe('offer 4 zoe1');
    call.links[0].become('connected');
    await pass(500);
    expect(onUnreachable).toHaveBeenLastCalledWith(['ada']);
  });
});

describe('voices', () => {
  test('a track plays only while its sender is an unmuted speaker', async () => {
    const { receiver } = await linkToAda(['me']);
    expect(receiver.track.enabled).toBe(false);
    await show(['me', 'ada']);
    expect(receiver.track.enabled).toBe(true);
    await show(['me', 'ada'], { mutedIds: ['ada'] });
    expect(receiver.track.enabled).toBe(false);
  });

  test('the microphone is sent only while audible, and never reopens itself', async () => {
    const { sender } = await linkToAda(['me'], { mutedIds: ['me'] });
    await mesh.openMicrophone();
    expect(sender.track).toBeNull();
    await show(['me']);
    expect(sender.track).toEqual({ enabled: true });
    await show(['me'], { mutedIds: ['me'] });
    expect(call.microphone.release).toHaveBeenCalledTimes(1);
    await show(['me']);
    expect(sender.track).toBeNull();
    expect(call.openMicrophone).toHaveBeenCalledTimes(1);
  });

  test('a microphone closed while it opens is released', async () => {
    const taps = [mesh.openMicrophone(), mesh.openMicrophone()];
    mesh.closeMicrophone();
    await Promise.all(taps);
    expect(call.openMicrophone).toHaveBeenCalledTimes(1);
    expect(call.microphone.release).toHaveBeenCalledTimes(1);
  });

  test('a denied microphone rejects, and can be asked for again', async () => {
    call.openMicrophone.mockRejectedValueOnce({ name: 'SecurityError' });
    await expect(mesh.openMicrophone()).rejects.toBeInstanceOf(Problem);
    await mesh.openMicrophone();
    expect(call.openMicrophone).toHaveBeenCalledTimes(2);
  });

  test('talking follows audio levels, and is reported on a change', async () => {
    const link = await linkToAda(['ada', 'me']);
    const levels = (theirs, mine) => {
      link.receiver.getStats.mockResolvedValue([{}, { audioLevel: theirs }]);
      link.sender.getStats.mockResolvedValue([{}, { audioLevel: mine }]);
      return pass(2000);
    };
    await levels(0.3, 0.001);
    await levels(0.3, 0.2);
    await show(['ada', 'me'], { mutedIds: ['ada'] });
    await levels(0.3, 0);
    expect(onTalking.mock.calls.flat()).toEqual([
      ['ada'],
      ['ada', 'me'],
      ['me'],
      [],
    ]);
  });
});
