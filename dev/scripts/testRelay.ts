import { detect } from 'detect-port';
import { execa } from 'execa';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

const CALL = path.join(import.meta.dirname, '../../test/mesh/relayCall.ts');

const turnserver = await which('turnserver', { nothrow: true });
if (!turnserver) {
  console.error(
    'The relay check needs coturn: install it so that turnserver is on your PATH.',
  );
  process.exit(1);
}

const relay = {
  address: '127.0.0.1',
  port: await detect({ port: 23478, hostname: '127.0.0.1' }),
  secret: randomUUID(),
  // Below the ports that systems hand to browsers.
  minPort: 24000,
  maxPort: 24199,
};
const folder = await mkdtemp(path.join(tmpdir(), 'porchlight-relay-'));
const coturn = execa(
  turnserver,
  [
    '-n',
    `--listening-ip=${relay.address}`,
    `--listening-port=${relay.port}`,
    `--relay-ip=${relay.address}`,
    `--min-port=${relay.minPort}`,
    `--max-port=${relay.maxPort}`,
    '--realm=porchlight',
    '--use-auth-secret',
    `--static-auth-secret=${relay.secret}`,
    '--allow-loopback-peers',
    '--no-cli',
    '--no-tls',
    '--no-dtls',
    '--log-file=stdout',
    `--pidfile=${path.join(folder, 'pid')}`,
    `--db=${path.join(folder, 'db')}`,
  ],
  { reject: false, all: true },
);

const call = await execa(
  process.execPath,
  ['--import', 'tsx', '--test-reporter=spec', CALL, JSON.stringify(relay)],
  { reject: false, stdio: 'inherit' },
);
const wasRunning = coturn.kill();
const { all: log } = await coturn;
await rm(folder, { recursive: true });

if (!wasRunning) {
  console.error(`coturn stopped by itself:\n${log}`);
}
process.exitCode = call.failed ? 1 : 0;
