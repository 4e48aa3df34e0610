// Run by dev/scripts/testRelay.ts, which starts the relay and describes it in the first argument.
import { expect as baseExpect } from '@playwright/test';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { iceSettingsFor } from '../../backend/src/rooms/iceSettings';
import { join, stageOf, withMeshPages } from './harness';

const relay = JSON.parse(process.argv[2]);
const expect = baseExpect.configure({ timeout: 40_000 });
const SPEECH = 0.02;
const SILENCE = 0.002;
const BOTH = ['ada', 'ben'];

async function startCall(openPage, issuedAt) {
  const servers = {
    stunUrls: [],
    turnUrls: [`turn:${relay.address}:${relay.port}`],
    turnSecret: relay.secret,
  };
  const members = await Promise.all(
    BOTH.map(async id =>
      join(await openPage(), id, iceSettingsFor(id, servers, issuedAt)),
    ),
  );
  await members[0].mesh('openMicrophone');
  await show(members, stageOf(BOTH, ['ada']));
  return members;
}

const show = (members, stage) =>
  Promise.all(members.map(member => member.mesh('update', stage, [])));

async function growth(member, counter) {
  const [before] = await member.counters();
  await sleep(2000);
  const [after] = await member.counters();
  return after?.[counter] - before?.[counter];
}

const heardBy = member => expect.poll(() => growth(member, 'energy'));
const seenBy = (member, what) =>
  expect.poll(async () => (await member.seen())[what]);

/** Speech still arrives, and none of it is played. */
async function expectSilenced(member) {
  await heardBy(member).toBe(0);
  const [energy, bytes] = await Promise.all([
    growth(member, 'energy'),
    growth(member, 'bytesReceived'),
  ]);
  expect(energy).toBe(0);
  expect(bytes).toBeGreaterThan(1000);
}

async function expectOnlyRelaySeen(member) {
  const sdp = (await member.seen()).signals.map(each => each.sdp).join('');
  const addresses = sdp.match(/\d+(\.\d+){3}|(?<=IP6 )\S+/g);
  expect(new Set(addresses)).toEqual(new Set(['0.0.0.0', relay.address]));
  for (const candidate of sdp.match(/^a=candidate.*/gm)) {
    expect(candidate).toMatch(/ typ relay(?!.*raddr)/);
  }
  // On loopback only the port tells the relay from a member.
  const [{ remoteCandidates }] = await member.counters();
  expect(remoteCandidates).not.toEqual([]);
  for (const { port } of remoteCandidates) {
    expect(port).toBeGreaterThanOrEqual(relay.minPort);
    expect(port).toBeLessThanOrEqual(relay.maxPort);
  }
}

test('a call through the relay', call =>
  withMeshPages(async openPage => {
    const [ada, ben] = await startCall(openPage, Date.now());
    const reconnect = async epoch => {
      await ben.mesh('reconnect');
      await seenBy(ada, 'signals').toContainEqual(
        expect.objectContaining({ kind: 'answer', epoch }),
      );
    };

    await call.test('the listener hears the speaker', async () => {
      await heardBy(ben).toBeGreaterThan(SPEECH);
      await heardBy(ada).toBeLessThan(SILENCE);
      await seenBy(ben, 'talking').toEqual(['ada']);
      await seenBy(ada, 'talking').toEqual(['ada']);
    });

    await call.test('a new speaker is heard', async () => {
      await ben.mesh('openMicrophone');
      await show([ada, ben], stageOf(BOTH, BOTH));
      await heardBy(ada).toBeGreaterThan(SPEECH);
    });

    await call.test('sound comes back after a reconnect', async () => {
      await reconnect(2);
      await heardBy(ada).toBeGreaterThan(SPEECH);
      await heardBy(ben).toBeGreaterThan(SPEECH);
    });

    await call.test('an app that ignores its mute is not heard', async () => {
      await show([ada], stageOf(BOTH, BOTH, ['ben']));
      await expectSilenced(ada);
    });

    await call.test('nor is it heard on a new link', async () => {
      await reconnect(3);
      await expectSilenced(ada);
    });

    await call.test("each side saw only the relay's address", async () => {
      await expectOnlyRelaySeen(ada);
      await expectOnlyRelaySeen(ben);
    });
  }));

test('expired credentials give no link, and both sides are told', () =>
  withMeshPages(async openPage => {
    const [ada, ben] = await startCall(openPage, Date.now() - 61 * 60_000);
    await seenBy(ada, 'unreachable').toEqual(['ben']);
    await seenBy(ben, 'unreachable').toEqual(['ada']);
    expect(await ben.counters()).toEqual([]);
  }));
