import type { Community } from '../../mobile/src/config/community';

export const demoFirebaseOptions = {
  projectId: 'demo-porchlight',
  apiKey: 'demo-key',
};

export const demoCommunity: Community = {
  contactEmail: 'hello@porchlight.test',
  defaultCity: { name: 'London', lat: 51.5136, lng: -0.1 },
};

export const LOOPBACK = '127.0.0.1';

export const devPorts = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  web: 5173,
  // The Firebase CLI opens these by itself.
  firestoreSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type EmulatorPorts = typeof devPorts;

/** The same ports moved up, so that a test run does not meet `npm run dev`. */
export const portsShiftedBy = (shift: number) =>
  Object.fromEntries(
    Object.entries(devPorts).map(([name, port]) => [name, port + shift]),
  ) as EmulatorPorts;
