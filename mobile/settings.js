// The operator's settings, as Metro and Gradle read them while they build.
const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { z } = require('zod/v3');

const required = z.string().min(1, 'is missing');

const degrees = limit =>
  required.refine(
    text => Math.abs(Number(text)) <= limit,
    `must be a number from -${limit} to ${limit}`,
  );

const releaseRules = {
  PORCHLIGHT_FIREBASE_PROJECT_ID: required
    .regex(/^(?!demo-|localhost$)/, 'points at an emulator, not a real project')
    .regex(/^[a-z][a-z0-9-]{5,29}$/, 'is not a Firebase project id'),
  PORCHLIGHT_FIREBASE_API_KEY: required.regex(
    /^[\w.-]{30,}$/,
    'is not the API key of a real project',
  ),
  PORCHLIGHT_FIREBASE_APP_ID: required.regex(
    /^\d+:\d+:\w+:\w+$/,
    'is not a Firebase app id',
  ),
  PORCHLIGHT_CONTACT_EMAIL: required.email('is not an email address'),
  PORCHLIGHT_CITY_NAME: required,
  PORCHLIGHT_CITY_LAT: degrees(90),
  PORCHLIGHT_CITY_LNG: degrees(180),
  PORCHLIGHT_ANDROID_MAPS_KEY: z.string(),
};

function readSettings(env = process.env, file = path.join(__dirname, '.env')) {
  const saved = fs.existsSync(file)
    ? parseEnv(fs.readFileSync(file, 'utf8'))
    : {};
  return Object.fromEntries(
    Object.keys(releaseRules).map(name => [
      name,
      (env[name] ?? saved[name] ?? '').trim(),
    ]),
  );
}

function checkReleaseSettings(settings) {
  const faults = Object.entries(releaseRules).flatMap(([name, rule]) => {
    const { error } = rule.safeParse(settings[name]);
    return error ? `${name} ${error.issues[0].message}.` : [];
  });
  if (faults.length > 0) {
    throw new Error(
      `${faults.join(' ')} Settings go in mobile/.env or the environment.`,
    );
  }
}

module.exports = { readSettings, checkReleaseSettings };
