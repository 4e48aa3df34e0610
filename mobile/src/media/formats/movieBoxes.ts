import { MEGABYTE } from '@porchlight/domain/limits';
import { expectInFile, numbersIn, textAt, type ByteSource } from './bytes';

/** A part of an MP4 or MOV file, with its positions in the file. */
export type Box = {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
  children: Box[];
};

export const BOX_HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
// Far above what any short film needs. They bound the work that a damaged file can cause.
const MOST_BOXES = 2000;
const LARGEST_TABLE = 4 * MEGABYTE;

const containers = ['moov', 'trak', 'mdia', 'minf', 'stbl'];

/** Reads the headers alone, and gives the whole file as one box. */
export async function readBoxes(file: ByteSource): Promise<Box> {
  let count = 0;

  async function boxesBetween(from: number, to: number): Promise<Box[]> {
    const boxes: Box[] = [];
    for (let start = from; start < to;) {
      expectInFile(++count <= MOST_BOXES, 'an end to its boxes');
      const left = to - start;
      const header = await file.read(start, Math.min(LONG_HEADER_BYTES, left));
      const stated = numbersIn(header).getUint32(0);
      const isLong = stated === 1;
      const size = isLong ? uint64At(numbersIn(header), 8) : stated || left;
      const bodyStart = start + (isLong ? LONG_HEADER_BYTES : BOX_HEADER_BYTES);
      const end = start + size;
      expectInFile(bodyStart <= end && end <= to, 'the end of a box');

      const type = textAt(header, 4, 4);
      const children = containers.includes(type)
        ? await boxesBetween(bodyStart, end)
        : [];
      boxes.push({ type, start, bodyStart, end, children });
      start = end;
    }
    return boxes;
  }

  const children = await boxesBetween(0, file.size);
  return { type: 'file', start: 0, bodyStart: 0, end: file.size, children };
}

export const uint64At = (numbers: DataView, at: number) =>
  numbers.getUint32(at) * 2 ** 32 + numbers.getUint32(at + 4);

export const boxesIn = (parent: Box, type: string) =>
  parent.children.filter(box => box.type === type);

/** Follows a path such as `mdia/hdlr`. */
export const boxAt = (root: Box, path: string) =>
  path.split('/').reduce((parent, type) => {
    const [box] = boxesIn(parent, type);
    expectInFile(box, `a ${type} box`);
    return box;
  }, root);

export function readBody(file: ByteSource, { bodyStart, end }: Box) {
  const length = end - bodyStart;
  expectInFile(length > 0 && length <= LARGEST_TABLE, 'a readable table');
  return file.read(bodyStart, length);
}

/** Each track with its kind: `vide`, `soun`, or one of many kinds of data. */
export const readTracks = (file: ByteSource, root: Box) =>
  Promise.all(
    boxesIn(boxAt(root, 'moov'), 'trak').map(async track => ({
      track,
      kind: textAt(await readBody(file, boxAt(track, 'mdia/hdlr')), 8, 4),
    })),
  );
