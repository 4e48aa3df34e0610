import { demoFirebaseOptions, devPorts } from '../emulators/demoProject';
import { testLogins } from '../seed/testLogins';
import { exampleSettings } from './exampleSettings';
import { releaseModules, type Platform } from './layout';

export type Bundle = {
  platform: Platform;
  code: string;
  bytecodeSize: number;
  modules: { file: string; source: string }[];
};

/** The Android bytecode of durqan/social, built the same way. */
export const ANDROID_BYTECODE_LIMIT = 6_542_012;

const loopbackHosts = ['127.0.0.1', 'localhost', '10.0.2.2'];

// A test login is found by its mail domain, since its password is the app's name.
const forbiddenAnywhere = [
  demoFirebaseOptions.projectId,
  ...new Set(testLogins.map(({ email }) => email.slice(email.indexOf('@')))),
  ...loopbackHosts.flatMap(host =>
    Object.values(devPorts).map(port => `${host}:${port}`),
  ),
];

// React Native and Firebase mention these themselves.
const forbiddenInOwnCode = [...loopbackHosts, 'Emulator('];

const found = (texts: string[], within: string, where: string) =>
  texts
    .filter(text => within.includes(text))
    .map(text => `${where} contains "${text}".`);

/** A sentence for each reason why this bundle must not ship. */
export function releaseFaults({
  platform,
  code,
  bytecodeSize,
  modules,
}: Bundle): string[] {
  const bundle = `The ${platform} bundle`;
  const own = modules.filter(({ file }) => !file.includes('node_modules/'));
  const files = own.map(({ file }) => file);

  const faults = [
    ...files
      .filter(
        file => /^(dev|test)\//.test(file) && !releaseModules.includes(file),
      )
      .map(file => `${bundle} includes ${file}.`),
    ...releaseModules
      .filter(file => !files.includes(file))
      .map(file => `${bundle} lacks ${file}.`),
    ...found(forbiddenAnywhere, code, bundle),
    ...own.flatMap(({ file, source }) =>
      found(forbiddenInOwnCode, source, file),
    ),
  ];
  if (
    code.includes('env.PORCHLIGHT_') ||
    !code.includes(exampleSettings.PORCHLIGHT_FIREBASE_PROJECT_ID)
  ) {
    faults.push(`${bundle} lacks the operator's settings.`);
  }
  if (platform === 'android' && bytecodeSize >= ANDROID_BYTECODE_LIMIT) {
    faults.push(`${bundle} is not under ${ANDROID_BYTECODE_LIMIT} bytes.`);
  }
  return faults;
}
