import { execa } from 'execa';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { build, preview, type InlineConfig } from 'vite';
import { checkIndexes } from '../probe/checkIndexes';
import { webConfig } from '../webConfig';
import { portsShiftedBy } from './demoProject';
import { dataFolder, repository, startEmulators } from './startEmulators';

const portShifts = {
  backend: 10000,
  e2e: 11000,
  bench: 12000,
  screenshots: 13000,
};

/** Fresh emulators for one suite, on ports and data of its own, with every query recorded. */
export async function startTestRun(
  suite: keyof typeof portShifts,
  { app }: { app?: InlineConfig['build'] } = {},
) {
  const folder = dataFolder(suite);
  const ports = portsShiftedBy(portShifts[suite]);
  const trafficLog = path.join(folder, 'traffic.log');
  await rm(folder, { recursive: true, force: true });
  await mkdir(path.join(folder, 'media'), { recursive: true });
  Object.assign(process.env, {
    VITE_PORT_SHIFT: portShifts[suite],
    PORCHLIGHT_MEDIA: path.join(folder, 'media'),
    PORCHLIGHT_TRAFFIC_LOG: trafficLog,
  });

  const config = {
    ...webConfig(folder, ports),
    build: { outDir: path.join(folder, 'web'), ...app },
  };
  const [emulators] = await Promise.all([
    startEmulators({
      folder,
      ports,
      functionsEntry: path.join(repository, 'dev/probe/observedFunctions.ts'),
    }),
    app && build(config),
  ]);
  await (app && preview(config));

  /** Runs a command against them, then checks the indexes and exits. */
  return async (command: string, args: string[]) => {
    const { failed } = await execa(command, args, {
      cwd: repository,
      env: { NODE_ENV: 'test' },
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
    });
    await emulators.stop();
    process.exit(checkIndexes(trafficLog) && !failed ? 0 : 1);
  };
}
