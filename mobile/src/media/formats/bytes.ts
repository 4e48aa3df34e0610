/** A file that is read a range at a time. */
export type ByteSource = {
  size: number;
  read(position: number, length: number): Promise<Uint8Array>;
};

/** The size is as shown, after any rotation. */
export type CleanImage = { bytes: Uint8Array; width: number; height: number };

export const sourceOf = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (position, length) => bytes.subarray(position, position + length),
});

/** Reading past the end throws, so a cut-off file is never taken for a whole one. */
export const numbersIn = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const textAt = (bytes: Uint8Array, position: number, length: number) =>
  String.fromCharCode(...bytes.subarray(position, position + length));

export const startsWith = (bytes: Uint8Array, text: string) =>
  textAt(bytes, 0, text.length) === text;

export const bytesOf = (text: string) =>
  Uint8Array.from(text, letter => letter.charCodeAt(0));

export function joined(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((n, part) => n + part.length, 0));
  let position = 0;
  for (const part of parts) {
    whole.set(part, position);
    position += part.length;
  }
  return whole;
}

export function expectInFile(found: unknown, what: string): asserts found {
  if (!found) {
    throw new Error(`The file lacks ${what}.`);
  }
}
