import { chromium } from '@playwright/test';
import { chromiumLaunchOptions, phoneViewport } from '../chromium';
import { TEST_PASSWORD, testEmail } from './testLogins';

/** Hosts a real room from a headless browser, so that one developer alone has something to listen to. */
export async function hostDemoRoom(origin: string) {
  const browser = await chromium.launch({
    ...chromiumLaunchOptions,
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  const page = await browser.newPage({
    viewport: phoneViewport,
    permissions: ['microphone'],
  });
  const tap = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();

  await page.goto(`${origin}/app.html`);
  await tap('Sign in');
  await page.getByLabel('Email').fill(testEmail('town_radio'));
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await tap('Sign in');
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await tap('Start room');
  await page
    .getByLabel('Title')
    .fill('What should we do with the old library?');
  await tap('Go live');
  await tap('Unmute');
  return browser;
}
