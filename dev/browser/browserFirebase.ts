import { browserLocalPersistence } from 'firebase/auth';
import { connectFirebase } from '../../mobile/src/api/firebase';
import { connectEmulators } from '../emulators/connectEmulators';
import { demoFirebaseOptions, portsShiftedBy } from '../emulators/demoProject';

export const ports = portsShiftedBy(
  Number(import.meta.env.VITE_PORT_SHIFT ?? 0),
);

export const firebase = connectFirebase(
  demoFirebaseOptions,
  browserLocalPersistence,
);
connectEmulators(firebase, window.location.hostname, ports);
