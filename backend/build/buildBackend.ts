import { build } from 'esbuild';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { limits } from '@porchlight/domain/limits';
import manifest from '../package.json' with { type: 'json' };

const backend = path.join(import.meta.dirname, '..');
const external = ['firebase-admin', 'firebase-functions'] as const;

/** Joins rules/*.rules and fills in each LIMIT.name from the domain's table. */
export async function assembleRules(): Promise<string> {
  const folder = path.join(backend, 'rules');
  const parts = await Promise.all(
    (await readdir(folder)).map(name =>
      readFile(path.join(folder, name), 'utf8'),
    ),
  );
  const values = new Map<string, number>(Object.entries(limits));
  const body = parts.join('\n').replace(/LIMIT\.(\w+)/g, (_, name: string) => {
    if (!values.has(name)) {
      throw new Error(`The rules use an unknown limit: ${name}.`);
    }
    return String(values.get(name));
  });
  return `rules_version = '2';
service cloud.firestore {
match /databases/{database}/documents {
${body}}
}
`;
}

/** Writes what a deploy uploads: the rules, and a functions folder that stands alone. */
export async function buildBackend(
  outDir = path.join(backend, 'dist'),
  entry = path.join(backend, 'src/index.ts'),
) {
  const functions = path.join(outDir, 'functions');
  await rm(functions, { recursive: true, force: true });
  await build({
    entryPoints: [entry],
    outfile: path.join(functions, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...external],
  });
  await writeFile(
    path.join(functions, 'package.json'),
    JSON.stringify({
      name: 'porchlight-functions',
      private: true,
      main: 'index.js',
      engines: { node: '22' },
      dependencies: Object.fromEntries(
        external.map(name => [name, manifest.dependencies[name]]),
      ),
    }),
  );
  await writeFile(path.join(outDir, 'firestore.rules'), await assembleRules());
  return functions;
}

export const copySettings = (functions: string) =>
  readdir(backend).then(names =>
    Promise.all(
      names
        .filter(name => name.startsWith('.env'))
        .map(name => cp(path.join(backend, name), path.join(functions, name))),
    ),
  );
