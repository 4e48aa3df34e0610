import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { chromiumLaunchOptions } from '../dev/chromium';
import { seedDemoCommunity } from '../dev/seed/demoCommunity';
import { hostDemoRoom } from '../dev/seed/radioHost';
import { testLogins } from '../dev/seed/testLogins';
import { colors } from '../mobile/src/theme/tokens';
import { openPhone, origin } from './support/phone';

const SETTLE_MS = 2500;

await seedDemoCommunity(process.env.PORCHLIGHT_MEDIA);
const radio = await hostDemoRoom(origin);
const browser = await chromium.launch(chromiumLaunchOptions);
const phone = await openPhone(browser, { deviceScaleFactor: 1.5 });
const shots = [];

async function shoot(settleMs = SETTLE_MS) {
  await phone.page.waitForTimeout(settleMs);
  shots.push(await phone.page.screenshot());
}

await phone.launch();
await phone.signIn(testLogins[0]);
await phone.card('The view from the roof').waitFor();
await shoot();
await phone.tab('Grid').click();
await shoot();
await phone.tab('Rooms').click();
await phone.tap(/^Join/);
await phone.button(/Speaking/).waitFor();
await shoot(0);
await phone.tap('Leave');
await phone.tab('Map').click();
await shoot();
await phone.tab('Messages').click();
await phone.tap(/^Tom/);
await shoot();

await sharp(shots, {
  join: { across: shots.length, shim: 24, background: colors.fill },
})
  .jpeg({ quality: 88, mozjpeg: true })
  .toFile('docs/screens.jpg');
await Promise.all([browser.close(), radio.close()]);
