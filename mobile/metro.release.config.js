// Gradle, Xcode and `npm run bundle` all make a release through this file.
const { mergeConfig } = require('@react-native/metro-config');
const { checkReleaseSettings, readSettings } = require('./settings');

checkReleaseSettings(readSettings());

module.exports = mergeConfig(require('./metro.config'), {
  // The native builds name the entry and the images from this folder.
  server: { unstable_serverRoot: __dirname },
});
