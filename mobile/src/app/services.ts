import type { Firebase } from '../api/firebase';
import type { Community } from '../config/community';
import type { Device } from '../device/device';

/** All that an entry point hands to the app. */
export type Services = {
  firebase: Firebase;
  device: Device;
  community: Community;
};
