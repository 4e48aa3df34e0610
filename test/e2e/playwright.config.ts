import 'tsx';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from '../../dev/chromium';

// Leaves stack traces to Node, which knows tsx's source maps.
Error.prepareStackTrace = undefined;

export default defineConfig({
  outputDir: '../../test-results',
  // tsx loads the app's modules, which Playwright's own loader cannot.
  build: { external: ['**/*'] },
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120000,
  expect: { timeout: 20000 },
  use: { launchOptions: chromiumLaunchOptions, actionTimeout: 20000 },
});
