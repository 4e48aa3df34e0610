import { CODE_ALPHABET, codeSchema, inviteStanding } from './invites';

test.each([
  ' abcd2345 ',
  'ABCD-2345',
  'abcd 2345\n',
  '“ABCD2345”.',
  '\u200eABCD\u200b2345',
  'ＡＢＣＤ２３４５',
  'porchlight://invite/abcd2345',
  'Join me on Porchlight. Your invite code is ABCD2345, good until 21 Jan.\nporchlight://invite/ABCD2345',
])('the code is found in %j', pasted => {
  expect(codeSchema.parse(pasted)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD23456'])(
  '“%s” is refused, not padded or cut',
  typed => {
    expect(() => codeSchema.parse(typed)).toThrow('8 letters and digits');
  },
);

test('codes have no look-alikes', () => {
  expect(CODE_ALPHABET).not.toMatch(/[01ILO]/);
});

test.each([
  ['unused', 999, 'unused'],
  ['unused', 1000, 'expired'],
  ['used', 2000, 'used'],
  ['revoked', 2000, 'revoked'],
])(
  'a code that is %s and lasts until 1000 stands at %d as %s',
  (state, now, standing) => {
    expect(inviteStanding({ state, expiresAt: 1000 }, now)).toBe(standing);
  },
);
