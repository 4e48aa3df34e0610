import { expect, test } from '@playwright/test';
import { iceSettingsFor } from '../../../backend/src/rooms/iceSettings';

const stunUrls = ['stun:stun.porchlight.test'];
const turnUrls = ['turn:relay.porchlight.test'];
const settingsWith = servers =>
  iceSettingsFor(
    'ada',
    { stunUrls: [], turnUrls: [], turnSecret: 'secret', ...servers },
    1_000_000,
  );

test('with nothing set, links stay on the local network', () => {
  expect(settingsWith({})).toEqual({ reach: 'local', servers: [] });
});

test('a STUN server allows direct links', () => {
  expect(settingsWith({ stunUrls })).toEqual({
    reach: 'direct',
    servers: [{ urls: stunUrls }],
  });
});

test('a relay wins, on a credential that lasts an hour', () => {
  expect(settingsWith({ stunUrls, turnUrls })).toEqual({
    reach: 'relay',
    // printf 4600:ada | openssl dgst -sha1 -hmac secret -binary | base64
    servers: [
      {
        urls: turnUrls,
        username: '4600:ada',
        credential: '7yrxj2h342DAJlRoYIdhpQ+IqEQ=',
      },
    ],
  });
});
