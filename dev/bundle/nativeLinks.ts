import { execa } from 'execa';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { platforms, type Platform } from './layout';

type Library = {
  name: string;
  platforms: { android: { sourceDir: string } | null; ios: object | null };
};

const unlinkedOn: Record<Platform, string> = {
  android: '@react-native-community/datetimepicker',
  ios: 'react-native-date-picker',
};

const read = (...parts: string[]) => readFileSync(path.join(...parts), 'utf8');

function autolinkingFaults(mobile: string, libraries: Record<string, Library>) {
  const hasNativeCode = (name: string) =>
    ['node_modules', '../node_modules']
      .map(modules => path.join(mobile, modules, name))
      .flatMap(folder => (existsSync(folder) ? readdirSync(folder) : []))
      .some(file => file.endsWith('.podspec'));
  const { dependencies } = JSON.parse(read(mobile, 'package.json'));

  return Object.keys(dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .flatMap(name =>
      platforms.flatMap(platform => {
        const wanted = name !== unlinkedOn[platform];
        return Boolean(libraries[name]?.platforms[platform]) === wanted
          ? []
          : `${name} must ${wanted ? 'be' : 'not be'} linked on ${platform}.`;
      }),
    );
}

function permissionsIn(gradleModule: string) {
  const main = path.join(gradleModule, 'src/main');
  return readdirSync(main)
    .filter(file => file.startsWith('AndroidManifest'))
    .flatMap(file => read(main, file).match(/android\.permission\.\w+/g) ?? []);
}

function permissionFaults(mobile: string, libraries: Record<string, Library>) {
  const decided = permissionsIn(path.join(mobile, 'android/app'));
  return Object.values(libraries).flatMap(({ name, platforms: { android } }) =>
    (android ? permissionsIn(android.sourceDir) : [])
      .filter(permission => !decided.includes(permission))
      .map(permission => `${name} adds ${permission}: declare or remove it.`),
  );
}

/** Runs autolinking and codegen as a native build would, which needs no phone SDK. */
export async function nativeLinkFaults(
  repository: string,
  output: string,
): Promise<string[]> {
  const mobile = path.join(repository, 'mobile');
  const run = execa({ cwd: mobile, preferLocal: true });
  const { stdout } = await run`react-native config`;
  const { dependencies, reactNativePath } = JSON.parse(stdout);

  const codegen = path.join(
    reactNativePath,
    'scripts/generate-codegen-artifacts.js',
  );
  for (const platform of platforms) {
    await run`node ${codegen} --path . --targetPlatform ${platform} --outputPath ${output}`;
  }
  const providerFaults = [
    'RCTModuleProviders.mm',
    'RCTThirdPartyComponentsProvider.mm',
  ]
    .filter(file =>
      read(output, 'build/generated/ios/ReactCodegen', file).includes(
        'RNDatePicker',
      ),
    )
    .map(file => `${file} names RNDatePicker, which stops the app at launch.`);

  return [
    ...autolinkingFaults(mobile, dependencies),
    ...permissionFaults(mobile, dependencies),
    ...providerFaults,
  ];
}
