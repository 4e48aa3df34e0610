const shared = require('../../jest.config');

// The preset resolves modules as iOS does. This runs the `.phone` tests again as Android.
module.exports = {
  ...shared,
  displayName: 'android',
  rootDir: '../..',
  testMatch: ['**/*.phone.test.{ts,tsx}'],
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
};
