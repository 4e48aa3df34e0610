/** Well-formed settings of no real project, so that a fresh clone can build a release. */
export const exampleSettings = {
  PORCHLIGHT_FIREBASE_PROJECT_ID: 'porchlight-example',
  PORCHLIGHT_FIREBASE_API_KEY: 'an-example-key-that-opens-no-project',
  PORCHLIGHT_FIREBASE_APP_ID: '1:000000000000:web:example',
  PORCHLIGHT_CONTACT_EMAIL: 'keeper@example.org',
  PORCHLIGHT_CITY_NAME: 'Exampleton',
  PORCHLIGHT_CITY_LAT: '51.4545',
  PORCHLIGHT_CITY_LNG: '-2.5879',
  PORCHLIGHT_ANDROID_MAPS_KEY: 'an-example-maps-key',
};
