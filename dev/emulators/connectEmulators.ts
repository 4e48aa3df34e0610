import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Firebase } from '../../mobile/src/api/firebase';
import type { EmulatorPorts } from './demoProject';

export function connectEmulators(
  { auth, db, functions }: Firebase,
  host: string,
  ports: EmulatorPorts,
) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
