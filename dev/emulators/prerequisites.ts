import { detectPort } from 'detect-port';
import which from 'which';

export function stopWith(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

export async function checkPrerequisites(ports: number[]) {
  if (!which.sync('firebase', { nothrow: true })) {
    stopWith(
      'The Firebase CLI is not on your PATH: install it with `npm install -g firebase-tools@14`.',
    );
  }
  if (!which.sync('java', { nothrow: true })) {
    stopWith(
      'Java is not on your PATH: the Firestore emulator needs Java 17 or later.',
    );
  }
  for (const port of ports) {
    if ((await detectPort(port)) !== port) {
      stopWith(
        `Port ${port} is busy: stop the program that uses it, then try again.`,
      );
    }
  }
}
