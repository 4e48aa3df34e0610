import { chromium } from '@playwright/test';
import path from 'node:path';
import { createServer } from 'vite';
import { chromiumLaunchOptions } from '../../dev/chromium';

export const stageOf = (memberIds, speakerIds, mutedIds = []) => ({
  seats: Object.fromEntries(memberIds.map(id => [id, id])),
  speakerIds,
  mutedIds,
});

export async function join(page, id, ice = { reach: 'local', servers: [] }) {
  const member = await page.evaluateHandle(
    args => window.joinMesh(...args),
    [id, ice],
  );
  return {
    id,
    /** Calls a method of this member's mesh. */
    mesh: (...call) =>
      member.evaluate(({ mesh }, [name, ...args]) => mesh[name](...args), call),
    seen: () => member.evaluate(({ seen }) => seen),
    /** The running totals of each link that is up. */
    counters: () => member.evaluate(({ counters }) => counters()),
  };
}

/** Runs `scenario` in a browser of its own. Members on the pages that it opens can link up. */
export async function withMeshPages(scenario) {
  const server = await createServer({
    configFile: false,
    root: import.meta.dirname,
    cacheDir: path.join(import.meta.dirname, '../../.cache/mesh'),
    logLevel: 'error',
    server: { host: '127.0.0.1', port: 5303, watch: null },
  });
  let browser;
  try {
    await server.listen();
    browser = await chromium.launch(chromiumLaunchOptions);
    const context = await browser.newContext({ permissions: ['microphone'] });
    context.on('weberror', failure => console.error(failure.error()));
    context.on('console', message => {
      if (message.type() === 'warning') {
        console.warn(message.text());
      }
    });
    return await scenario(async () => {
      const page = await context.newPage();
      await page.goto(server.resolvedUrls.local[0]);
      return page;
    });
  } finally {
    await browser?.close();
    await server.close();
  }
}
