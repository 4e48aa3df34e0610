import { startTestRun } from '../emulators/testRun';

const run = await startTestRun('screenshots', { app: {} });
await run('tsx', ['test/screenshots.ts']);
