import {
  expectInFile,
  joined,
  numbersIn,
  textAt,
  type CleanImage,
} from './bytes';

const SIGNATURE_BYTES = 8;
const CHUNK_FRAME_BYTES = 12;
const needed = 'IHDR PLTE tRNS gAMA cHRM sRGB iCCP IDAT IEND'.split(' ');

/** Rebuilds a PNG from its picture and colours alone. Throws if it is damaged. */
export function cleanPng(bytes: Uint8Array): CleanImage {
  const numbers = numbersIn(bytes);
  expectInFile(textAt(bytes, SIGNATURE_BYTES + 4, 4) === 'IHDR', 'a header');

  const kept = [bytes.subarray(0, SIGNATURE_BYTES)];
  for (let at = SIGNATURE_BYTES, type = ''; type !== 'IEND';) {
    const end = at + CHUNK_FRAME_BYTES + numbers.getUint32(at);
    expectInFile(end <= bytes.length, 'the end of a chunk');
    type = textAt(bytes, at + 4, 4);
    if (needed.includes(type)) {
      kept.push(bytes.subarray(at, end));
    }
    at = end;
  }
  return {
    bytes: joined(kept),
    width: numbers.getUint32(16),
    height: numbers.getUint32(20),
  };
}
