// Photographs pinsPage.tsx into mobile/assets/pins, so pins match the app's own discs.
import { chromium } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';
import { build, preview, type InlineConfig } from 'vite';
import which from 'which';
import { PIN_SIZE } from '../../mobile/src/device/map';
import appConfig from '../vite.config';

const from = (relative: string) => path.join(import.meta.dirname, relative);

const site: InlineConfig = {
  ...appConfig({ command: 'build', mode: 'production' }),
  configFile: false,
  root: import.meta.dirname,
  build: {
    outDir: from('../../.cache/pins'),
    emptyOutDir: true,
    rolldownOptions: { input: from('pins.html') },
  },
};

await build(site);
const server = await preview(site);
const browser = await chromium.launch({
  executablePath: await which('chromium'),
});
try {
  const page = await browser.newPage({ deviceScaleFactor: 3 });
  await page.goto(`${server.resolvedUrls?.local[0]}pins.html`);
  const pins = page.locator('div[role=img]');
  await pins.first().waitFor();
  for (const pin of await pins.all()) {
    const name = await pin.getAttribute('id');
    const shot = await pin.screenshot({ omitBackground: true });
    for (const [suffix, scale] of Object.entries({
      '': 1,
      '@2x': 2,
      '@3x': 3,
    })) {
      await sharp(shot)
        .resize(PIN_SIZE * scale)
        .png({ palette: true })
        .toFile(from(`../../mobile/assets/pins/${name}${suffix}.png`));
    }
  }
} finally {
  await browser.close();
  await server.close();
}
