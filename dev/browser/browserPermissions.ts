import type {
  Permission,
  PermissionsDevice,
} from '../../mobile/src/device/permissions';
import { logFailure, Problem } from '../../mobile/src/utils/errors';

const names = { microphone: 'microphone', location: 'geolocation' } as const;

const states = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
} as const;

// A browser asks only when the thing is used.
const prompts: Record<Permission, () => Promise<unknown>> = {
  async microphone() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
  },
  location: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    ),
};

async function check(permission: Permission) {
  const name = names[permission];
  return states[(await navigator.permissions.query({ name })).state];
}

export const browserPermissions: PermissionsDevice = {
  permissions: {
    check,
    async request(permission) {
      const state = await check(permission);
      if (state !== 'denied') {
        return state;
      }
      try {
        await prompts[permission]();
        return 'granted';
      } catch (error) {
        logFailure(`asking for the ${permission}`)(error);
        return check(permission);
      }
    },
    async openSettings() {
      throw new Problem(
        'In a browser, open the site settings beside the address bar.',
      );
    },
  },
};
