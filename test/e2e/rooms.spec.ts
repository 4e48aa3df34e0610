import { members, unique } from '../support/community';
import { expect, test } from '../support/fixtures';

// Keeps hold of the page's connections and microphones, from outside the app.
const listenIn = page =>
  page.addInitScript(() => {
    Object.assign(window, { links: [], microphones: [] });
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(Connection, [settings]) {
        const link = new Connection({ ...settings, ...window.forcedSettings });
        window.links.push(link);
        return link;
      },
    });
    const open = navigator.mediaDevices.getUserMedia.bind(
      navigator.mediaDevices,
    );
    navigator.mediaDevices.getUserMedia = async wanted => {
      const stream = await open(wanted);
      window.microphones.push(...stream.getTracks());
      return stream;
    };
  });

const energyOverTwoSeconds = ({ page }) =>
  page.evaluate(async () => {
    const links = window.links.filter(
      link => link.connectionState === 'connected',
    );
    const totals = [];
    for (const wait of [0, 2000]) {
      await new Promise(resolve => setTimeout(resolve, wait));
      const received = (await Promise.all(links.map(link => link.getStats())))
        .flatMap(stats => [...stats.values()])
        .filter(({ type }) => type === 'inbound-rtp');
      totals.push(
        received.reduce((sum, stat) => sum + (stat.totalAudioEnergy ?? 0), 0),
      );
    }
    return totals[1] - totals[0];
  });

const energyAt = phone =>
  expect.poll(() => energyOverTwoSeconds(phone), { timeout: 45000 });
const hear = (...phones) =>
  Promise.all(phones.map(phone => energyAt(phone).toBeGreaterThan(0.02)));
const hearNothing = (...phones) =>
  Promise.all(phones.map(phone => energyAt(phone).toBeLessThan(0.002)));

const inUse = ({ page }) =>
  page.evaluate(() => ({
    microphones: window.microphones.filter(track => track.readyState === 'live')
      .length,
    links: window.links.filter(link => link.connectionState !== 'closed')
      .length,
  }));

async function gather(phoneOf, names, guestOptions = {}) {
  const title = unique('Chat ');
  const people = await members(...names);
  const [host, ...guests] = await Promise.all(
    people.map((person, index) =>
      phoneOf(person, { prepare: listenIn, ...(index > 0 && guestOptions) }),
    ),
  );
  await host.tab('Rooms').click();
  await host.tap('Start room');
  await host.fill({ Title: title });
  await host.tap('Go live');
  await host.tap('Unmute');
  for (const guest of guests) {
    await guest.tab('Rooms').click();
    await expect(guest.card(title)).toContainText(`Hosted by ${names[0]}`);
    await guest.tap(`Join ${title}`);
  }
  await expect(host.text(`${guests.length} listening`)).toBeVisible();
  return [host, ...guests];
}

async function end(host) {
  await host.tap('End room');
  await host.tap('End for everyone');
}

test('acceptance 8: a listener raises a hand, is approved, and is heard until muted', async ({
  phoneOf,
}) => {
  const [host, lea, max] = await gather(phoneOf, ['Hal', 'Lea', 'Max']);
  await hear(lea, max);
  await max.button('Hal, Host · Speaking').waitFor();
  await host.tap('Mute');

  await lea.tap('Raise hand');
  await host.tap('Let Lea speak');
  await expect(
    max.button('Lea, Muted', max.page.getByRole('group', { name: 'Speakers' })),
  ).toBeVisible();
  await hearNothing(host, max);
  expect(await inUse(lea)).toMatchObject({ microphones: 0 });
  await lea.tap('Unmute');
  await hear(host, max);

  await host.tap(/^Lea,/);
  await host.tap('Mute', host.sheet);
  await hearNothing(host, max);
  expect(await inUse(lea)).toMatchObject({ microphones: 0 });

  await Promise.all([
    host.page.getByRole('img', { name: 'fire' }).waitFor(),
    max.tap('React with fire'),
  ]);

  await lea.tap('Unmute');
  await lea.button('Mute').waitFor();
  await end(host);
  for (const guest of [lea, max]) {
    await expect(guest.heading('This room has ended.')).toBeVisible();
  }
  for (const phone of [host, lea, max]) {
    expect(await inUse(phone)).toEqual({ microphones: 0, links: 0 });
  }
});

test('with no microphone one listens, also from another tab and after losing the network', async ({
  phoneOf,
}) => {
  const [host, lea] = await gather(phoneOf, ['Hal', 'Lea'], {
    permissions: [],
  });
  await expect(lea.button('Open Settings')).toBeVisible();
  await lea.tap('Shrink the room');
  await lea.tab('Feed').click();
  await hear(lea);

  // Going offline does not cut WebRTC on loopback, so the links are cut by hand.
  await lea.setAirplaneMode(true);
  await lea.page.evaluate(() => window.links.forEach(link => link.close()));
  await hearNothing(lea);
  await lea.setAirplaneMode(false);
  await hear(lea);

  await host.tap('Lea');
  await host.tap('Remove from room');
  await expect(lea.text('The host removed you')).toBeVisible();
  expect(await inUse(lea)).toEqual({ microphones: 0, links: 0 });
  await end(host);
});

test('in a third member’s room, a blocked pair neither see nor hear each other', async ({
  phoneOf,
}) => {
  const [host, lea, max] = await gather(phoneOf, ['Hal', 'Lea', 'Max']);
  await host.tap('Mute');
  await lea.tap('Raise hand');
  await host.tap('Let Lea speak');
  await lea.tap('Unmute');
  await hear(max);

  await max.tap(/^Lea,/);
  await max.tap('Block Lea');
  await max.tap('Block');

  await expect(max.button(/^Lea,/)).toBeHidden();
  await expect(lea.button('Max')).toBeHidden();
  await Promise.all([hearNothing(max), hear(host)]);
  expect(await inUse(max)).toMatchObject({ links: 1 });
  await end(host);
});

test('two members who cannot reach each other are told so', async ({
  phoneOf,
}) => {
  const [host, lea] = await gather(phoneOf, ['Hal', 'Lea'], {
    async prepare(page) {
      await listenIn(page);
      await page.addInitScript(
        () => (window.forcedSettings = { iceTransportPolicy: 'relay' }),
      );
    },
  });
  await expect(lea.alert('between you and Hal')).toBeVisible({
    timeout: 45000,
  });
  await expect(host.alert('between you and Lea')).toBeVisible();
  await end(host);
});
