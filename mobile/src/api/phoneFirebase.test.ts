// Firebase's React Native build and AsyncStorage's JavaScript both run.
// Only the phone's database and the server's answers are played.
const rows = new Map();
const database = {
  getValues: async (_name, keys) =>
    keys.map(key => ({ key, value: rows.get(key) ?? null })),
  setValues: async (_name, entries) =>
    entries.forEach(({ key, value }) => rows.set(key, value)),
  removeValues: async (_name, keys) => keys.forEach(key => rows.delete(key)),
};

const server = jest.spyOn(global, 'fetch');
let closeApp = async () => {};

async function startApp() {
  await closeApp();
  jest.resetModules();
  require('react-native').NativeModules.RNAsyncStorage = database;
  const {
    createAsyncStorage,
  } = require('@react-native-async-storage/async-storage');
  const { deleteApp } = require('firebase/app');
  const { auth } = require('./phoneFirebase').connectPhoneFirebase(
    { projectId: 'demo-porchlight', apiKey: 'key' },
    createAsyncStorage('porchlight'),
  );
  closeApp = () => deleteApp(auth.app);
  await auth.authStateReady();
  return auth;
}

async function signInAndGoOffline() {
  const session = {
    localId: 'ada',
    idToken: 'a.b.c',
    refreshToken: 'refresh',
    expiresIn: '3600',
  };
  server
    .mockResolvedValueOnce(Response.json(session))
    .mockResolvedValueOnce(Response.json({ users: [{ localId: 'ada' }] }))
    .mockRejectedValue(new TypeError('Network request failed'));
  const auth = await startApp();
  await require('firebase/auth').signInWithEmailAndPassword(
    auth,
    'ada@example.org',
    'a long password',
  );
  return auth;
}

// The SDK leaves a timeout running after each failed request.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
beforeEach(() => rows.clear());

test('a sign-in outlasts a restart with no network, and the password is not kept', async () => {
  await signInAndGoOffline();

  expect((await startApp()).currentUser.uid).toBe('ada');
  expect([...rows.values()].join()).not.toContain('a long password');
});

test('a sign-out outlasts a restart and leaves nothing stored', async () => {
  await (await signInAndGoOffline()).signOut();

  expect((await startApp()).currentUser).toBeNull();
  expect(rows.size).toBe(0);
});
