const { version } = require('@babel/runtime/package.json');
const { readSettings } = require('./settings');

module.exports = {
  extends: '../babel.config.js',
  // Told the runtime's version, Babel shares its newer helpers instead of copying them into each module.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
  ],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: [...Object.keys(readSettings()), 'PORCHLIGHT_DEV_HOST'] },
    ],
  ],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
