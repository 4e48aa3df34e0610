import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { project, type Section } from 'xcode';
import { RELEASE_CONFIG, RELEASE_ENTRY } from './layout';

/** What a native project refers to, from the root of the repository. */
type References = { paths: string[]; entry?: string; config?: string };

const { join } = path.posix;

function readGradle(repository: string): References {
  const pathsIn = (file: string, pattern: RegExp) =>
    [
      ...readFileSync(path.join(repository, file), 'utf8').matchAll(pattern),
    ].map(([, target = '']) => join(file, '..', target));
  const app = 'mobile/android/app/build.gradle';

  return {
    paths: [app, 'mobile/android/settings.gradle'].flatMap(file =>
      pathsIn(file, /\b(?:file|includeBuild)\(["'](.+?)["']\)/g),
    ),
    entry: pathsIn(app, /^\s*entryFile = file\("(.+)"\)/gm).at(-1),
    config: pathsIn(app, /^\s*bundleConfig = file\("(.+)"\)/gm).at(-1),
  };
}

const entriesOf = <Entry extends object>(section: Section<Entry>) =>
  Object.values(section).filter(entry => typeof entry !== 'string');

const fromIos = (target: string) =>
  join('mobile/ios', target.replace(/"|\$\(SRCROOT\)/g, ''));

function readXcode(repository: string): References {
  const parsed = project(
    path.join(repository, fromIos('Porchlight.xcodeproj/project.pbxproj')),
  ).parseSync();
  const configurations = entriesOf(
    parsed.pbxXCBuildConfigurationSection(),
  ).filter(({ buildSettings }) => buildSettings.PRODUCT_NAME);
  const { ENTRY_FILE, BUNDLE_CONFIG } =
    configurations.find(({ name }) => name === 'Release')?.buildSettings ?? {};

  // The rest are made by `pod install` or by the build.
  const sources = entriesOf(parsed.pbxFileReferenceSection())
    .filter(
      file => file.sourceTree === '"<group>"' && !file.path.includes('Pods-'),
    )
    .map(file => file.path);
  const settings = configurations.flatMap(({ buildSettings }) =>
    ['ENTRY_FILE', 'INFOPLIST_FILE'].flatMap(name => buildSettings[name] ?? []),
  );

  return {
    paths: [...sources, ...settings, '.xcode.env'].map(fromIos),
    entry: ENTRY_FILE && fromIos(ENTRY_FILE),
    config: BUNDLE_CONFIG && join('mobile', BUNDLE_CONFIG),
  };
}

/** Paths that lead nowhere, and store builds that would not make the first release. */
export function projectFaults(repository: string): string[] {
  const projects = {
    Gradle: readGradle(repository),
    Xcode: readXcode(repository),
  };

  return Object.entries(projects).flatMap(
    ([tool, { paths, entry, config }]) => {
      const faults = [...new Set(paths)]
        .filter(file => !existsSync(path.join(repository, file)))
        .map(file => `${tool} refers to ${file}, which does not exist.`);
      if (entry !== RELEASE_ENTRY) {
        faults.push(`${tool}'s release does not start from ${RELEASE_ENTRY}.`);
      }
      if (config !== RELEASE_CONFIG) {
        faults.push(`${tool}'s release does not use ${RELEASE_CONFIG}.`);
      }
      return faults;
    },
  );
}
