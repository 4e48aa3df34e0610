import { HOUR, SECOND } from '@porchlight/domain/limits';
import type { IceSettings } from '@porchlight/domain/rooms';
import { createHmac } from 'node:crypto';

const CREDENTIAL_LIFETIME_MS = HOUR;

type IceServers = {
  stunUrls: string[];
  turnUrls: string[];
  turnSecret: string;
};

/** A relay wins over STUN, because it keeps members' addresses from each other. */
export function iceSettingsFor(
  memberId: string,
  { stunUrls, turnUrls, turnSecret }: IceServers,
  now: number,
): IceSettings {
  if (turnUrls.length > 0) {
    // The format that coturn's `use-auth-secret` checks.
    const expiry = Math.floor((now + CREDENTIAL_LIFETIME_MS) / SECOND);
    const username = `${expiry}:${memberId}`;
    const credential = createHmac('sha1', turnSecret)
      .update(username)
      .digest('base64');
    return {
      reach: 'relay',
      servers: [{ urls: turnUrls, username, credential }],
    };
  }
  return stunUrls.length > 0
    ? { reach: 'direct', servers: [{ urls: stunUrls }] }
    : { reach: 'local', servers: [] };
}
