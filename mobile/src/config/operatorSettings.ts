import type { Community } from './community';

// Babel replaces each of these with its value while Metro builds: see settings.js.
declare const process: {
  env: {
    PORCHLIGHT_FIREBASE_PROJECT_ID: string;
    PORCHLIGHT_FIREBASE_API_KEY: string;
    PORCHLIGHT_FIREBASE_APP_ID: string;
    PORCHLIGHT_CONTACT_EMAIL: string;
    PORCHLIGHT_CITY_NAME: string;
    PORCHLIGHT_CITY_LAT: string;
    PORCHLIGHT_CITY_LNG: string;
    PORCHLIGHT_ANDROID_MAPS_KEY: string;
  };
};

export const firebaseOptions = {
  projectId: process.env.PORCHLIGHT_FIREBASE_PROJECT_ID,
  apiKey: process.env.PORCHLIGHT_FIREBASE_API_KEY,
  appId: process.env.PORCHLIGHT_FIREBASE_APP_ID,
};

export const community: Community = {
  contactEmail: process.env.PORCHLIGHT_CONTACT_EMAIL,
  defaultCity: {
    name: process.env.PORCHLIGHT_CITY_NAME,
    lat: Number(process.env.PORCHLIGHT_CITY_LAT),
    lng: Number(process.env.PORCHLIGHT_CITY_LNG),
  },
};

export const hasAndroidMapsKey = Boolean(
  process.env.PORCHLIGHT_ANDROID_MAPS_KEY,
);
