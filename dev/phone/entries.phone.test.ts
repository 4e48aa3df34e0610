import { exampleSettings } from '../bundle/exampleSettings';
import { demoFirebaseOptions } from '../emulators/demoProject';
import { TEST_PASSWORD, testLogins } from '../seed/testLogins';

Object.assign(process.env, exampleSettings, { PORCHLIGHT_DEV_HOST: '' });

const server = jest
  .spyOn(global, 'fetch')
  .mockReturnValue(new Promise(() => {}));
let tools;

/** Starts an entry as the native app does, and waits for Welcome. */
async function launch(entry) {
  jest.resetModules();
  require('./test/nativeSide');
  tools = require('@testing-library/react-native/pure');
  const register = jest.spyOn(
    require('react-native').AppRegistry,
    'registerComponent',
  );

  require(entry);
  const [, getRoot] = register.mock.calls.find(
    ([name]) => name === 'Porchlight',
  );
  await tools.renderAsync(require('react').createElement(getRoot()));
  await tools.screen.findByRole('button', { name: 'Create account' });

  const { Porchlight } = require('../../mobile/src/app/Porchlight');
  return tools.screen.UNSAFE_getByType(Porchlight).props.services;
}

const testLoginButtons = () =>
  tools.screen.queryAllByRole('button', { name: /^Try as/ });

jest.useFakeTimers();
// The first launch compiles the whole app.
jest.setTimeout(240_000);
afterEach(() => tools.cleanup());

test("the app's own entry has the operator's project and no vendor", async () => {
  const { firebase, device, community } = await launch('../../mobile/index');

  expect(firebase.auth.app.options.projectId).toBe('porchlight-example');
  expect(community).toEqual({
    contactEmail: 'keeper@example.org',
    defaultCity: { name: 'Exampleton', lat: 51.4545, lng: -2.5879 },
  });
  expect([device.mediaStore, device.push]).toEqual([null, null]);
  expect(testLoginButtons()).toHaveLength(0);
});

test('the first release adds the two local services, and no emulator', async () => {
  const { firebase, device } = await launch('../release/index');

  expect(firebase.auth.app.options.projectId).toBe('porchlight-example');
  expect(firebase.auth.emulatorConfig).toBeNull();
  expect(device.mediaStore).toHaveProperty('upload');
  expect(device.push).toHaveProperty('register');
  expect(testLoginButtons()).toHaveLength(0);
});

test('a debug build signs in to the emulator with one tap', async () => {
  const { firebase } = await launch('./index');
  expect(firebase.auth.app.options.projectId).toBe(
    demoFirebaseOptions.projectId,
  );

  await tools.fireEventAsync.press(testLoginButtons()[0]);

  const [url, { body }] = server.mock.lastCall;
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:9099\/.*signInWithPassword/);
  expect(JSON.parse(body)).toMatchObject({
    email: testLogins[0].email,
    password: TEST_PASSWORD,
  });
});
