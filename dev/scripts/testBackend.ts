import { startTestRun } from '../emulators/testRun';

const run = await startTestRun('backend');
await run('playwright', [
  'test',
  '--config',
  'test/backend/playwright.config.ts',
  ...process.argv.slice(2),
]);
