import { execa } from 'execa';
import { mkdir, readFile, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { exampleSettings } from './exampleSettings';
import { RELEASE_CONFIG, RELEASE_ENTRY, type Platform } from './layout';
import type { Bundle } from './releaseContents';

const hermescBuilds: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const hermesc = createRequire(import.meta.url).resolve(
  `hermes-compiler/hermesc/${hermescBuilds[process.platform]}`,
);

/** Bundles the first-release entry into `output` and compiles it to bytecode. */
export async function buildRelease(
  repository: string,
  platform: Platform,
  output: string,
): Promise<Bundle> {
  const script = path.join(output, 'index.bundle');
  const bytecode = path.join(output, 'index.hbc');
  const run = execa({
    cwd: path.join(repository, 'mobile'),
    env: exampleSettings,
    preferLocal: true,
  });

  await mkdir(output, { recursive: true });
  await run`react-native bundle --platform ${platform} --dev false --minify true
    --config ${path.join(repository, RELEASE_CONFIG)}
    --entry-file ${path.join(repository, RELEASE_ENTRY)}
    --bundle-output ${script} --sourcemap-output ${script}.map
    --assets-dest ${output} --max-workers 2`;
  await run`${hermesc} -w -emit-binary -O -output-source-map -out ${bytecode} ${script}`;

  const map: { sources: string[]; sourcesContent: string[] } = JSON.parse(
    await readFile(`${script}.map`, 'utf8'),
  );
  return {
    platform,
    code: await readFile(script, 'utf8'),
    bytecodeSize: (await stat(bytecode)).size,
    modules: map.sources.map((source, index) => ({
      file: path.relative(repository, source).replaceAll(path.sep, '/'),
      source: map.sourcesContent[index] ?? '',
    })),
  };
}
