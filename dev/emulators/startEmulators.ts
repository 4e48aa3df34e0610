import { execa } from 'execa';
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { buildBackend } from '../../backend/build/buildBackend';
import {
  demoFirebaseOptions,
  LOOPBACK,
  type EmulatorPorts,
} from './demoProject';
import { checkPrerequisites, stopWith } from './prerequisites';

export const repository = path.join(import.meta.dirname, '../..');

export const dataFolder = (name: string) =>
  path.join(repository, '.data', name);

type EmulatorOptions = {
  folder: string;
  ports: EmulatorPorts;
  host?: string;
  /** In place of the backend's own entry. */
  functionsEntry?: string;
  flags?: string[];
};

function configOf(host: string, ports: EmulatorPorts) {
  const local = (port: number) => ({ host: LOOPBACK, port });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreSocket,
      },
      functions: { host, port: ports.functions },
      hub: local(ports.hub),
      logging: local(ports.logging),
      eventarc: local(ports.eventarc),
      tasks: local(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Builds the backend, boots the emulators, and points this process's Admin SDK at them. */
export async function startEmulators({
  folder,
  ports,
  host = LOOPBACK,
  functionsEntry,
  flags = [],
}: EmulatorOptions) {
  const { projectId } = demoFirebaseOptions;
  await checkPrerequisites(Object.values(ports));
  console.log('Starting the emulators…');
  await buildBackend(folder, functionsEntry);
  await mkdir(path.join(folder, 'tmp'), { recursive: true });
  await writeFile(
    path.join(folder, 'firebase.json'),
    JSON.stringify(configOf(host, ports)),
  );

  // Without this, the Admin SDK probes for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const cli = execa(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      projectId,
      ...flags,
    ],
    {
      cwd: folder,
      // Unbounded, a burst of calls starts a process for each. The CLI finds its hub through TMPDIR.
      env: {
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        TMPDIR: path.join(folder, 'tmp'),
        // A busy Firestore emulator would finish its queue after an interrupt, and outlive the CLI.
        JDK_JAVA_OPTIONS: '-Xrs',
      },
      // Apart from the terminal, so that it gets one interrupt: a second would skip its export.
      detached: true,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    },
  );
  const log = path.join(folder, 'emulators.log');
  cli.all.pipe(createWriteStream(log));

  let stopping = false;
  const fail = () =>
    stopWith(`The emulators stopped: ${path.relative('.', log)} says why.`);
  const exited = cli.then(() => stopping || fail());
  async function stop() {
    stopping ||= cli.kill('SIGINT');
    await exited;
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop().then(() => process.exit(130)));
  }
  process.on('exit', () => stopping || cli.kill('SIGINT'));

  await new Promise<void>(resolve =>
    createInterface(cli.all).on('line', line => {
      if (line.includes('Failed to load function')) {
        fail();
      }
      if (line.includes('All emulators ready')) {
        resolve();
      }
    }),
  );
  Object.assign(process.env, {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  });
  return { stop };
}
