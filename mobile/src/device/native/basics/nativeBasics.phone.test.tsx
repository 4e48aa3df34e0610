import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
  RefreshControl,
  ScrollView,
} from 'react-native';

// Each library's own JavaScript runs. These play its native side.
const shareSheet = jest.fn();
const setString = jest.fn();
const emitter = { addListener() {}, removeListeners() {} };
Object.assign(NativeModules, {
  ShareModule: { share: shareSheet },
  ActionSheetManager: { showShareActionSheetWithOptions: shareSheet },
  RNCClipboard: { ...emitter, setString },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
});
const { nativeBasics } = require('./nativeBasics');

const listenToDevice = (event, listener) =>
  DeviceEventEmitter.addListener(event, listener);

describe('the share sheet', () => {
  const failure = new Error('Failed to open share dialog');
  // Android says "shared" as soon as the sheet opens, whatever happens next.
  const opened = async () => ({ action: 'sharedAction' });
  const outcomes = Platform.select({
    android: {
      shared: opened,
      dismissed: opened,
      failed: () => Promise.reject(failure),
    },
    ios: {
      shared: (_content, _fail, done) =>
        done(true, 'com.apple.UIKit.activity.Mail'),
      dismissed: (_content, _fail, done) => done(false, null),
      failed: (_content, fail) => fail(failure),
    },
  });

  test.each(['shared', 'dismissed'])(
    'gets the text, and resolves when %s',
    async outcome => {
      shareSheet.mockImplementation(outcomes[outcome]);

      await expect(
        nativeBasics.share('Code ABCD2345'),
      ).resolves.toBeUndefined();
      expect(shareSheet.mock.lastCall[0].message).toBe('Code ABCD2345');
    },
  );

  test('rejects when it cannot open', async () => {
    shareSheet.mockImplementation(outcomes.failed);

    await expect(nativeBasics.share('Code ABCD2345')).rejects.toBe(failure);
  });
});

test('copies text', () => {
  nativeBasics.copyText('ABCD2345');

  expect(setString).toHaveBeenCalledWith('ABCD2345');
});

test('follows the network without probing any address, and takes unknown as connected', async () => {
  const probe = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('probed'));
  const onChange = jest.fn();
  function reportAfter(state) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    return onChange.mock.lastCall[0];
  }

  const stop = nativeBasics.watchNetwork(onChange);
  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(true));
  expect(reportAfter({ type: 'none', isConnected: false })).toBe(false);
  expect(reportAfter({ type: 'unknown', isConnected: null })).toBe(true);
  stop();
  expect(reportAfter({ type: 'none', isConnected: false })).toBe(true);
  expect(probe).not.toHaveBeenCalled();
});

test('reports the screen reader at once, then each change', async () => {
  const onChange = jest.fn();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  AccessibilityInfo.addEventListener.mockImplementation(listenToDevice);

  const stop = nativeBasics.watchScreenReader(onChange);
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  DeviceEventEmitter.emit('screenReaderChanged', false);
  stop();
  DeviceEventEmitter.emit('screenReaderChanged', true);

  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test.each([
  ['porchlight://invite/ABCD2345', ['porchlight://invite/ABCD2345']],
  [null, []],
])('opened by %s, reports that link and later ones', async (initial, first) => {
  const links = [];
  Linking.getInitialURL.mockResolvedValue(initial);
  Linking.addEventListener.mockImplementation(listenToDevice);

  const stop = nativeBasics.watchLinks(url => links.push(url));
  await Linking.getInitialURL();
  DeviceEventEmitter.emit('url', { url: 'porchlight://post/one' });
  stop();
  DeviceEventEmitter.emit('url', { url: 'porchlight://post/two' });

  expect(links).toEqual([...first, 'porchlight://post/one']);
});

test('pulling a list refreshes it', () => {
  const onRefresh = jest.fn();
  render(
    <nativeBasics.PullToRefresh refreshing={false} onRefresh={onRefresh}>
      {control => <ScrollView refreshControl={control} />}
    </nativeBasics.PullToRefresh>,
  );
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(onRefresh).toHaveBeenCalledTimes(1);
});
