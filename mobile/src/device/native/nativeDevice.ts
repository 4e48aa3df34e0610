import { hasAndroidMapsKey } from '../../config/operatorSettings';
import type { Device } from '../device';
import { nativeBasics } from './basics/nativeBasics';
import { createNativeMap } from './map/nativeMap';
import { nativeMedia } from './media/nativeMedia';
import { nativePermissions } from './nativePermissions';
import { nativeRooms } from './rooms/nativeRooms';
import { nativeVoice } from './voice/nativeVoice';

/** All that a phone provides. The entry point chooses the two services. */
export const nativeDevice: Omit<Device, 'mediaStore' | 'push'> = {
  ...nativeBasics,
  ...createNativeMap(hasAndroidMapsKey),
  ...nativeMedia,
  ...nativePermissions,
  ...nativeRooms,
  ...nativeVoice,
};
