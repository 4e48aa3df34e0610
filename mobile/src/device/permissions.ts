export type Permission = 'microphone' | 'location';

/** `denied` can still be asked for; `blocked` changes only in Settings. */
export type PermissionState = 'granted' | 'denied' | 'blocked';

export type PermissionsDevice = {
  permissions: {
    check(permission: Permission): Promise<PermissionState>;
    request(permission: Permission): Promise<PermissionState>;
    openSettings(): Promise<void>;
  };
};
