import { rm } from 'node:fs/promises';
import path from 'node:path';
import { buildRelease } from '../bundle/buildRelease';
import { platforms } from '../bundle/layout';
import { nativeLinkFaults } from '../bundle/nativeLinks';
import { projectFaults } from '../bundle/projectFiles';
import { releaseFaults } from '../bundle/releaseContents';

const repository = path.join(import.meta.dirname, '../..');
const output = path.join(repository, 'mobile/dist');

function report(check: string, faults: string[]) {
  console.log(`${faults.length > 0 ? 'FAIL' : 'ok  '} ${check}`);
  for (const fault of faults) {
    console.error(`     ${fault}`);
    process.exitCode = 1;
  }
}

await rm(output, { recursive: true, force: true });

report('Gradle and Xcode: paths and release entry', projectFaults(repository));
report(
  'Autolinking, merged permissions and codegen',
  await nativeLinkFaults(repository, path.join(output, 'codegen')),
);

for (const platform of platforms) {
  const bundle = await buildRelease(
    repository,
    platform,
    path.join(output, platform),
  );
  report(
    `Release for ${platform}: ${bundle.bytecodeSize.toLocaleString('en')} bytes of bytecode`,
    releaseFaults(bundle),
  );
}
