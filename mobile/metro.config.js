const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');
const { readSettings } = require('./settings');

const repository = path.join(__dirname, '..');
const settings = readSettings();

// Babel inlines the settings from the environment, so a change must miss the cache.
Object.assign(process.env, settings);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: JSON.stringify([settings, process.env.PORCHLIGHT_DEV_HOST]),
  watchFolders: [repository],
  // Without `module`, the form resolver requires a second copy of react-hook-form.
  resolver: {
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
  // A debug build asks for /dev/phone/index.bundle, which is outside this folder.
  server: { unstable_serverRoot: repository },
});
