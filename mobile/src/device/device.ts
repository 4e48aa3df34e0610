import { createRequiredContext } from '../utils/requiredContext';
import type { BasicDevice } from './basics';
import type { MapDevice } from './map';
import type { MediaDevice } from './media';
import type { PermissionsDevice } from './permissions';
import type { PushService } from './pushService';
import type { RoomDevice } from './roomAudio';
import type { VoiceDevice } from './voice';

export type Device = BasicDevice &
  MapDevice &
  MediaDevice &
  PermissionsDevice &
  RoomDevice &
  VoiceDevice & { push: PushService | null };

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('Device');
