import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkReleaseSettings, readSettings } from '../../mobile/settings';
import { demoFirebaseOptions } from '../emulators/demoProject';
import { exampleSettings } from './exampleSettings';
import { RELEASE_CONFIG } from './layout';

const blankFile = 'mobile/.env.example';
const release = changes => () =>
  checkReleaseSettings(
    readSettings({ ...exampleSettings, ...changes }, blankFile),
  );

test('a release needs no Maps key', () => {
  expect(release({ PORCHLIGHT_ANDROID_MAPS_KEY: undefined })).not.toThrow();
});

test('a city may lie on the equator and the prime meridian', () => {
  expect(
    release({ PORCHLIGHT_CITY_LAT: '0', PORCHLIGHT_CITY_LNG: '0' }),
  ).not.toThrow();
});

test.each(Object.keys(exampleSettings).filter(name => !name.includes('MAPS')))(
  'a release without %s names it',
  name => {
    expect(release({ [name]: undefined })).toThrow(`${name} is missing.`);
    expect(release({ [name]: '  ' })).toThrow(`${name} is missing.`);
  },
);

test.each([
  [
    'FIREBASE_PROJECT_ID',
    demoFirebaseOptions.projectId,
    'points at an emulator',
  ],
  ['FIREBASE_PROJECT_ID', 'localhost', 'points at an emulator'],
  ['FIREBASE_PROJECT_ID', '127.0.0.1:8080', 'is not a Firebase project id'],
  ['FIREBASE_API_KEY', demoFirebaseOptions.apiKey, 'is not the API key'],
  ['FIREBASE_APP_ID', 'app.porchlight', 'is not a Firebase app id'],
  ['CONTACT_EMAIL', 'the keeper', 'is not an email address'],
  ['CITY_LAT', '91', 'must be a number from -90 to 90'],
  ['CITY_LNG', '2,58', 'must be a number from -180 to 180'],
])('a release refuses %s=%s', (setting, value, reason) => {
  const name = `PORCHLIGHT_${setting}`;
  expect(release({ [name]: value })).toThrow(`${name} ${reason}`);
});

test('a filled-in copy of the example file is read, and the environment wins', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'settings-'));
  const file = path.join(folder, '.env');
  writeFileSync(
    file,
    readFileSync(blankFile, 'utf8').replace(
      /^(\w+)=$/gm,
      (line, name) => line + exampleSettings[name],
    ),
  );
  const settings = readSettings({ PORCHLIGHT_CITY_NAME: 'São Paulo' }, file);
  rmSync(folder, { recursive: true });

  expect(settings).toEqual({
    ...exampleSettings,
    PORCHLIGHT_CITY_NAME: 'São Paulo',
  });
});

test("the store builds' Metro configuration stops on a bad setting", () => {
  const { status, stderr } = spawnSync(process.execPath, [RELEASE_CONFIG], {
    env: { ...exampleSettings, PORCHLIGHT_CONTACT_EMAIL: '' },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('PORCHLIGHT_CONTACT_EMAIL is missing.');
});
