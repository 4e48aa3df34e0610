import { deepStrictEqual } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildBackend } from './buildBackend';

// Shows that the folder a deploy uploads installs and loads outside the workspace.

process.env.GCLOUD_PROJECT = 'demo-deploy-check';
process.env.METADATA_SERVER_DETECTION = 'none';

const outside = await mkdtemp(path.join(tmpdir(), 'porchlight-deploy-'));
try {
  const cwd = await buildBackend(outside);
  const run = (command: string, ...args: string[]) =>
    execFileSync(command, args, { cwd, encoding: 'utf8' });

  run('npm', 'install', '--no-audit', '--no-fund', '--loglevel=error');
  const loaded = run(
    process.execPath,
    '--print',
    "Object.keys(require('./')).join()",
  )
    .trim()
    .split(',');

  // Imported late, because the Admin SDK reads its project as it loads.
  const declared = Object.keys(await import('../src'));
  deepStrictEqual(loaded.sort(), declared.sort());
  console.log(
    `The deploy folder installs and loads all ${loaded.length} functions.`,
  );
} finally {
  await rm(outside, { recursive: true, force: true });
}
