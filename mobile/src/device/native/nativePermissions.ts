import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  Permission,
  PermissionsDevice,
  PermissionState,
} from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;

const onIos = {
  microphone: IOS.MICROPHONE,
  location: IOS.LOCATION_WHEN_IN_USE,
};

const onAndroid = {
  microphone: ANDROID.RECORD_AUDIO,
  location: ANDROID.ACCESS_COARSE_LOCATION,
};

const systemName = (permission: Permission) =>
  (Platform.OS === 'ios' ? onIos : onAndroid)[permission];

const states: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const nativePermissions: PermissionsDevice = {
  permissions: {
    check: async permission => states[await check(systemName(permission))],
    request: async permission => states[await request(systemName(permission))],
    openSettings: () => openSettings('application'),
  },
};
