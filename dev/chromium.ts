import path from 'node:path';
import which from 'which';
import { stopWith } from './emulators/prerequisites';

const microphone = path.join(import.meta.dirname, '../test/samples/speech.wav');

export const chromiumLaunchOptions = {
  executablePath:
    which.sync(process.env.CHROMIUM ?? 'chromium', { nothrow: true }) ??
    stopWith(
      'Chromium is not on your PATH: install it, or set CHROMIUM to its executable.',
    ),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${microphone}`,
    '--allow-loopback-in-peer-connection',
    '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter,OptimizationHints,Translate,AutofillServerCommunication',
  ],
};

export const phoneViewport = { width: 390, height: 844 };
