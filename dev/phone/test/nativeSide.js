// Plays the native half of each library: with its own mock where it ships one,
// and otherwise with the least that lets its JavaScript load.
import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({}) },
}));

const idle = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({}),
};

Object.assign(NativeModules, {
  InCallManager: idle,
  ReactNativeFs: idle,
  RNCClipboard: idle,
  RNMapsAirModule: idle,
  WebRTCModule: idle,
  RNCNetInfo: {
    ...idle,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
});
