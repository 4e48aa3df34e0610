import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { MINUTE } from '@porchlight/domain/limits';
import { logFailure } from '../../mobile/src/utils/errors';
import { devPorts, LOOPBACK } from '../emulators/demoProject';
import { dataFolder, startEmulators } from '../emulators/startEmulators';
import { hostDemoRoom } from '../seed/radioHost';
import { TEST_PASSWORD, testLogins } from '../seed/testLogins';
import { webConfig } from '../webConfig';

const { host } = parseArgs({
  options: { host: { type: 'string', default: LOOPBACK } },
}).values;
const folder = dataFolder('dev');
const origin = `http://${host}:${devPorts.web}`;
const restoring = existsSync(path.join(folder, 'saved'))
  ? ['--import', 'saved']
  : [];

await startEmulators({
  folder,
  host,
  ports: devPorts,
  flags: [...restoring, '--export-on-exit', 'saved'],
});

// Imported late, because the Admin SDK reads the emulators' addresses as it loads.
const { sweepAccounts, sweepRooms, sweepStories } =
  await import('../../backend/src');
const { makeCodes } = await import('../../backend/operator/acts');
const { unusedCodeOf } = await import('../seed/actors');
const { seedDemoCommunity } = await import('../seed/demoCommunity');

console.log('Preparing the demo community…');
await seedDemoCommunity(path.join(folder, 'media'));
const code = (await unusedCodeOf(null)) ?? (await makeCodes(1));

// The emulator never fires schedules.
setInterval(() => {
  const event = { scheduleTime: new Date().toISOString() };
  Promise.all(
    [sweepAccounts, sweepRooms, sweepStories].map(sweep => sweep.run(event)),
  ).catch(logFailure('running the schedules'));
}, MINUTE / 2);

await (await createServer(webConfig(folder, devPorts, host))).listen();

console.log(`
Porchlight is at ${origin}

Test logins, all with the password "${TEST_PASSWORD}":
${testLogins.map(({ email, note }) => `  ${email.padEnd(26)}${note}`).join('\n')}

An unused invite code: ${code}

Ctrl-C saves the data and stops everything.`);

await hostDemoRoom(origin).catch(logFailure('opening the demo room'));
