import type { Notification } from '@porchlight/domain/notifications';

export type PushService = {
  /** Registers the signed-in member on this device and gives its token. */
  register(): Promise<string>;
  onMessage(handler: (notification: Notification) => void): () => void;
};
