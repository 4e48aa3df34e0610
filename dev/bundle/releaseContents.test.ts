import { ANDROID_BYTECODE_LIMIT, releaseFaults } from './releaseContents';

const code = 'projectId:"porchlight-example";fallback:"http://localhost:8081/"';
const modules = [
  { file: 'dev/release/index.js', source: '' },
  { file: 'dev/media/localMediaStore.ts', source: '' },
  { file: 'dev/push/localPushService.ts', source: '' },
  { file: 'node_modules/firebase/auth.js', source: 'connectAuthEmulator()' },
];
const clean = {
  platform: 'android',
  code,
  modules,
  bytecodeSize: ANDROID_BYTECODE_LIMIT - 1,
};
const withModule = (file, source = '') => ({
  modules: [...modules, { file, source }],
});

test('a bundle with only the entry and the two local services passes', () => {
  expect(releaseFaults(clean)).toEqual([]);
});

test.each([
  ...['@porchlight.test', 'demo-porchlight', '10.0.2.2:9099'].map(text => [
    text,
    { code: code + text },
  ]),
  ['includes dev/media/folder', withModule('dev/media/folderMediaStore.ts')],
  [
    'Emulator(',
    withModule('mobile/src/a.ts', 'connectAuthEmulator(auth, url)'),
  ],
  ['127.0.0.1', withModule('mobile/src/a.ts', "host = '127.0.0.1'")],
  ['lacks dev/release/index.js', { modules: modules.slice(1) }],
  ['settings', { code: `${code};process.env.PORCHLIGHT_CITY_NAME` }],
  ['not under 6542012', { bytecodeSize: ANDROID_BYTECODE_LIMIT }],
])('the fault is named: %s', (fault, change) => {
  expect(releaseFaults({ ...clean, ...change })).toEqual([
    expect.stringContaining(fault),
  ]);
});
