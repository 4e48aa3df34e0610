import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { RELEASE_CONFIG } from './layout';
import { projectFaults } from './projectFiles';

const gradle = 'mobile/android/app/build.gradle';
const gradleSettings = 'mobile/android/settings.gradle';
const xcode = 'mobile/ios/Porchlight.xcodeproj/project.pbxproj';
const unchanged = [
  'node_modules',
  'dev',
  'mobile/assets',
  'mobile/settings.js',
  'mobile/ios/Porchlight',
  'mobile/ios/.xcode.env',
  RELEASE_CONFIG,
];

/** The faults of a copy of the repository with one edit. */
function faultsAfter(edited, from, to) {
  const copy = mkdtempSync(path.join(tmpdir(), 'projects-'));
  for (const file of [gradle, gradleSettings, xcode]) {
    cpSync(file, path.join(copy, file));
  }
  for (const file of unchanged) {
    symlinkSync(path.resolve(file), path.join(copy, file));
  }
  writeFileSync(
    path.join(copy, edited),
    readFileSync(edited, 'utf8').replace(from, to),
  );
  const faults = projectFaults(copy);
  rmSync(copy, { recursive: true });
  return faults;
}

test.each([
  [gradleSettings, '../../', '../', 'Gradle refers to mobile/node_modules/'],
  [gradle, 'dev/release', 'dev/phone', "Gradle's release does not start from"],
  [gradle, 'bundleConfig', '// bundleConfig', "Gradle's release does not use"],
  [xcode, 'assets/fonts', 'fonts', 'Xcode refers to mobile/fonts/Manrope'],
  [xcode, 'dev/release', 'dev/phone', "Xcode's release does not start from"],
  [xcode, /BUNDLE_CONFIG.*/, '', "Xcode's release does not use"],
])('%s with %s changed is caught', (file, from, to, fault) => {
  expect(faultsAfter(file, from, to)).toEqual([expect.stringContaining(fault)]);
});
