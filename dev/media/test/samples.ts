import { readFileSync } from 'node:fs';

export const sample = (name: string) => readFileSync(`test/samples/${name}`);

/** Filmed sideways, with its route in a subtitle track, as drones record it. */
export const movieWithRoute = () =>
  readFileSync('dev/media/test/sideways-with-route.mp4');

// The samples' latitude as text, as Exif fractions in both byte orders, and in a `loci` box.
const traces = [
  Buffer.from('51.5007'),
  Buffer.from('00000033000000010000001e', 'hex'),
  Buffer.from('33000000010000001e000000', 'hex'),
  Buffer.from('ffffe01b0033802d', 'hex'),
];

/** Searches the bytes themselves, so a location counts even where no reader would look. */
export const holdsLocation = (bytes: Uint8Array) =>
  traces.some(trace => Buffer.from(bytes).includes(trace));

export function box(type: string, body: Buffer) {
  const header = Buffer.from(`\0\0\0\0${type}`, 'latin1');
  header.writeUInt32BE(header.length + body.length);
  return Buffer.concat([header, body]);
}

/** Grows a file to an exact size with a box of film data. */
export const grownTo = (size: number, bytes: Buffer) =>
  Buffer.concat([bytes, box('mdat', Buffer.alloc(size - bytes.length - 8))]);
