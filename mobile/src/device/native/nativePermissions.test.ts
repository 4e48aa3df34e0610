import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { nativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { permissions } = nativePermissions;

test.each([
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'location', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 'location', 'android.permission.ACCESS_COARSE_LOCATION'],
])('on %s the %s is %s', async (os, permission, name) => {
  jest.replaceProperty(Platform, 'OS', os);
  await permissions.check(permission);
  await permissions.request(permission);
  expect(check).toHaveBeenLastCalledWith(name);
  expect(request).toHaveBeenLastCalledWith(name);
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the library’s %s counts as %s', async (status, state) => {
  check.mockResolvedValueOnce(status);
  request.mockResolvedValueOnce(status);
  expect(await permissions.check('microphone')).toBe(state);
  expect(await permissions.request('microphone')).toBe(state);
});
