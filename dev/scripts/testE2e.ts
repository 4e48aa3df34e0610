import '../chromium';
import { startTestRun } from '../emulators/testRun';

const run = await startTestRun('e2e', { app: {} });
await run('playwright', [
  'test',
  '--config',
  'test/e2e/playwright.config.ts',
  ...process.argv.slice(2),
]);
