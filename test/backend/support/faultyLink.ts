import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK } from '../../../dev/emulators/demoProject';

// Only a commit names this field of the budget.
const COMMIT = 'spentOn';
// Longer than the emulator takes to apply a commit.
const SILENCE_MS = 150;

/** A TCP proxy in front of the Firestore emulator, which fails on request. */
export async function openFaultyLink() {
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const phones = new Set();
  const link = {
    isDown: false,
    /** The next commit arrives, and its answer does not. */
    losesNextAnswer: false,
    lostAnswers: 0,
    cut: () => phones.forEach(phone => phone.destroy()),
  };

  const server = createServer({ noDelay: true }, phone => {
    if (link.isDown) {
      phone.destroy();
      return;
    }
    const emulator = connect({ host, port: Number(port), noDelay: true });
    for (const socket of [phone, emulator]) {
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        phones.delete(phone);
        phone.destroy();
        emulator.destroy();
      });
    }
    phones.add(phone);
    phone.pipe(emulator).pipe(phone);
    phone.on('data', bytes => {
      if (link.losesNextAnswer && bytes.includes(COMMIT)) {
        link.losesNextAnswer = false;
        link.lostAnswers += 1;
        emulator.unpipe(phone).resume();
        setTimeout(() => phone.destroy(), SILENCE_MS);
      }
    });
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return Object.assign(link, {
    port: server.address().port,
    close() {
      server.close();
      link.cut();
    },
  });
}
