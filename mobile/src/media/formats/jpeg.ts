import {
  bytesOf,
  expectInFile,
  joined,
  numbersIn,
  startsWith,
  type CleanImage,
} from './bytes';

const MARK = 0xff;
const START = 0xd8;
const END = 0xd9;
const SCAN = 0xda;
const FRAMES = [0xc0, 0xc1, 0xc2];
const EXIF = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;
const FIRST_SIDEWAYS = 5;
const LAST_ORIENTATION = 8;

type Segment = { marker: number; body: Uint8Array; whole: Uint8Array };
type BodyCheck = (body: Uint8Array) => boolean;

const isFrame: BodyCheck = body => body.length === 6 + 3 * (body[5] ?? 0);
const isTable: BodyCheck = ([id = MARK]) => id < 0x14 && id % 0x10 < 4;

// Only what a decoder needs. Bodies are checked so that metadata cannot pass under a damaged marker.
const needed: Record<number, BodyCheck> = {
  ...Object.fromEntries(FRAMES.map(marker => [marker, isFrame])),
  [SCAN]: body => body.length === 4 + 2 * (body[0] ?? 0),
  0xc4: isTable, // Huffman
  0xdb: isTable, // quantisation
  0xdd: body => body.length === 2, // restart interval
  0xe2: body => startsWith(body, 'ICC_PROFILE\0'),
  0xee: body => startsWith(body, 'Adobe') && body.length === 12,
};

const isMetadata = (marker: number) => marker >= 0xe0;

function endOfScan(bytes: Uint8Array, start: number): number {
  for (let at = start; ; at += 2) {
    at = bytes.indexOf(MARK, at);
    const next = bytes[at + 1];
    expectInFile(at >= 0 && next !== undefined, 'the end of its picture');
    const isRestart = next >= 0xd0 && next <= 0xd7;
    if (next !== 0 && !isRestart) {
      return at;
    }
  }
}

/** Stops at the picture's end: phones append clips and second pictures with locations of their own. */
function segmentsOf(bytes: Uint8Array): Segment[] {
  const numbers = numbersIn(bytes);
  const segments: Segment[] = [];
  for (let at = 2; ;) {
    expectInFile(numbers.getUint8(at) === MARK, 'a marker');
    const marker = numbers.getUint8(at + 1);
    if (marker === END) {
      return segments;
    }
    if (marker === MARK) {
      at += 1;
      continue;
    }
    const bodyEnd = at + 2 + numbers.getUint16(at + 2);
    const end = marker === SCAN ? endOfScan(bytes, bodyEnd) : bodyEnd;
    const body = bytes.subarray(at + 4, bodyEnd);
    segments.push({ marker, body, whole: bytes.subarray(at, end) });
    at = end;
  }
}

function orientationIn(exif: Uint8Array): number {
  const tiff = exif.subarray(EXIF.length);
  const numbers = numbersIn(tiff);
  const little = startsWith(tiff, 'II');
  const directory = numbers.getUint32(4, little);
  for (let tag = 0; tag < numbers.getUint16(directory, little); tag++) {
    const at = directory + 2 + tag * 12;
    if (numbers.getUint16(at, little) === ORIENTATION_TAG) {
      return numbers.getUint16(at + 8, little);
    }
  }
  return UPRIGHT;
}

/** An Exif segment with one directory of one tag. */
const orientationSegment = (orientation: number) =>
  joined([
    Uint8Array.of(MARK, 0xe1, 0, 34),
    bytesOf(`${EXIF}MM\0*`),
    Uint8Array.of(0, 0, 0, 8, 0, 1),
    Uint8Array.of(0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0),
    Uint8Array.of(0, 0, 0, 0),
  ]);

/** Rebuilds a JPEG from its picture, colours and orientation alone. Throws if it is damaged. */
export function cleanJpeg(bytes: Uint8Array): CleanImage {
  const segments = segmentsOf(bytes);
  const kept = segments.filter(({ marker, body }) => {
    const isNeeded = needed[marker]?.(body);
    expectInFile(isNeeded || isMetadata(marker), 'a known segment');
    return isNeeded;
  });
  const frame = kept.find(({ marker }) => FRAMES.includes(marker));
  const scan = kept.find(({ marker }) => marker === SCAN);
  expectInFile(frame && scan, 'a picture');

  const exif = segments.find(({ body }) => startsWith(body, EXIF));
  const orientation = exif ? orientationIn(exif.body) : UPRIGHT;
  const turned = orientation > UPRIGHT && orientation <= LAST_ORIENTATION;
  const sideways = turned && orientation >= FIRST_SIDEWAYS;
  return {
    bytes: joined([
      Uint8Array.of(MARK, START),
      ...(turned ? [orientationSegment(orientation)] : []),
      ...kept.map(({ whole }) => whole),
      Uint8Array.of(MARK, END),
    ]),
    width: numbersIn(frame.body).getUint16(sideways ? 1 : 3),
    height: numbersIn(frame.body).getUint16(sideways ? 3 : 1),
  };
}
