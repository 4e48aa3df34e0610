import { createRequire } from 'node:module';

// Node loads mobile/ as CommonJS, and the SDK refuses values made by its other build.
const require = createRequire(import.meta.url);

export const appSdk: typeof import('firebase/app') = require('firebase/app');
export const authSdk: typeof import('firebase/auth') = require('firebase/auth');
export const sdk: typeof import('firebase/firestore') = require('firebase/firestore');
export const rulesTesting: typeof import('@firebase/rules-unit-testing') = require('@firebase/rules-unit-testing');

sdk.setLogLevel('silent');
