const { readSettings } = require('./settings');

module.exports = {
  extends: '../babel.config.js',
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: [...Object.keys(readSettings()), 'PORCHLIGHT_DEV_HOST'] },
    ],
  ],
};
