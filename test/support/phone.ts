import { expect } from '@playwright/test';
import path from 'node:path';
import { phoneViewport } from '../../dev/chromium';
import { LOOPBACK, portsShiftedBy } from '../../dev/emulators/demoProject';
import { recordTraffic } from '../../dev/probe/traffic';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';

const ports = portsShiftedBy(Number(process.env.VITE_PORT_SHIFT));
export const origin = `http://${LOOPBACK}:${ports.web}`;

const isFirebase = url =>
  [ports.auth, ports.firestore, ports.functions].includes(Number(url.port));

const NO_NETWORK = /net::ERR_|Could not reach Cloud Firestore/;
const REFUSED = /status of 4\d\d/;

function recordQueries(request) {
  for (const [name, value] of new URLSearchParams(request.postData() ?? '')) {
    const query =
      name.endsWith('___data__') &&
      JSON.parse(value).addTarget?.query?.structuredQuery;
    if (query) {
      recordTraffic({ query });
    }
  }
}

/** One browser at phone size, with storage of its own, driven by role and label. */
export async function openPhone(browser, options = {}) {
  const context = await browser.newContext({
    viewport: phoneViewport,
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    reducedMotion: 'reduce',
    ...options,
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const errors = [];
  const expected = [];
  page.on(
    'console',
    message =>
      message.type() === 'error' &&
      errors.push(`${message.text()} ${message.location().url}`),
  );
  page.on('pageerror', error => errors.push(error.stack));
  page.on(
    'request',
    request => request.url().includes('/Listen/') && recordQueries(request),
  );

  // On a host with only loopback, the browser would call itself offline from the start.
  const reportOffline = offline =>
    devTools.send('Network.overrideNetworkState', {
      offline,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  await reportOffline(false);

  const button = (name, within = page) =>
    within.getByRole('button', { name, exact: true });
  const tap = (name, within = page) => button(name, within).click();
  const field = name =>
    page
      .getByLabel(name, { exact: true })
      .and(page.locator('input:visible, textarea:visible'));
  const text = words => page.getByText(words).filter({ visible: true });
  const tab = name => page.getByRole('tab', { name });

  async function fill(values) {
    for (const [name, value] of Object.entries(values)) {
      await field(name).fill(value);
    }
  }

  return {
    page,
    context,
    devTools,
    button,
    tap,
    field,
    fill,
    text,
    tab,
    sheet: page.getByRole('dialog'),
    offlineBanner: text('You’re offline'),
    heading: name => page.getByRole('heading', { name, exact: true }),
    alert: words => page.getByRole('alert').filter({ hasText: words }),
    card: words => page.getByRole('article').filter({ hasText: words }),
    choose: name => page.getByRole('radio', { name }).click(),
    stored: () => page.evaluate(() => JSON.stringify(localStorage)),

    launch: (search = '') => page.goto(`${origin}/app.html${search}`),
    openLink: (kind, id) =>
      page.evaluate(
        link => (window.location.hash = link),
        `porchlight://${kind}/${id}`,
      ),

    async signIn({ email }, password = TEST_PASSWORD) {
      await tap('Sign in');
      await fill({ Email: email, Password: password });
      await tap('Sign in');
    },

    openGrid() {
      // It shows the whole community's photos, and another test may just have deleted one.
      expected.push(/status of 404.*\/media\//);
      return tab('Grid').click();
    },

    async openSettings() {
      await tap(/^My profile/);
      await tap('Settings');
    },

    async publish(words) {
      await tap('New post');
      await fill({ Text: words });
      await tap('Publish');
    },

    async pickDate(label, value) {
      await tap(new RegExp(`^${label}`));
      await fill({ Date: value });
      await tap('Done');
    },

    async pickFiles(buttonName, ...samples) {
      await tap(buttonName);
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tap('Choose from library'),
      ]);
      await chooser.setFiles(
        samples.map(name => path.join(import.meta.dirname, '../samples', name)),
      );
    },

    async setAirplaneMode(on) {
      expected.push(NO_NETWORK);
      if (on) {
        await expect(this.offlineBanner).toBeHidden();
      }
      await context.setOffline(on);
      await reportOffline(on);
    },

    /** The phone still thinks that it is online. */
    setFirebaseReachable(reachable) {
      expected.push(NO_NETWORK);
      return reachable
        ? context.unroute(isFirebase)
        : context.route(isFirebase, route => route.abort());
    },

    /** The browser logs each refused request as an error. */
    expectErrors: (pattern = REFUSED) => expected.push(pattern),
    unexpectedErrors: () =>
      errors.filter(error => !expected.some(pattern => pattern.test(error))),
  };
}
