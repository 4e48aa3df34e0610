import { defineConfig } from '@playwright/test';
// Playwright's own loader cannot give the CommonJS of mobile/ to an ES module by name.
import 'tsx';

// Leaves stack traces to Node, which knows tsx's source maps.
Error.prepareStackTrace = undefined;

// Each worker loads this file before the backend, and so gets a project of its
// own. No trigger fires there: the tests deliver the events themselves.
process.env.GCLOUD_PROJECT = `demo-backend-${process.env.TEST_WORKER_INDEX ?? 0}`;
process.env.METADATA_SERVER_DETECTION = 'none';

export default defineConfig({
  outputDir: '../../.data/backend/results',
  build: { external: ['**/*'] },
  workers: 2,
  timeout: 40_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
});
