export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

// From the root of the repository.
export const RELEASE_ENTRY = 'dev/release/index.js';
export const RELEASE_CONFIG = 'mobile/metro.release.config.js';

/** A release has each of these, and nothing else from dev/. */
export const releaseModules = [
  RELEASE_ENTRY,
  'dev/media/localMediaStore.ts',
  'dev/push/localPushService.ts',
];
