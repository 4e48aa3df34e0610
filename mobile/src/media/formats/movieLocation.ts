import type { Patch } from '../../device/media';
import { bytesOf, expectInFile, numbersIn, type ByteSource } from './bytes';
import {
  BOX_HEADER_BYTES,
  boxAt,
  boxesIn,
  readBody,
  readBoxes,
  readTracks,
  uint64At,
  type Box,
} from './movieBoxes';

type Span = { start: number; end: number };

// Only what a player needs, by the box that holds it.
const needed: Record<string, string[]> = {
  file: ['ftyp', 'moov', 'mdat'],
  moov: ['mvhd', 'trak'],
  trak: ['tkhd', 'tapt', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
  stbl: [
    ...['stsd', 'stts', 'ctts', 'cslg', 'stss', 'stps', 'sdtp'],
    ...['stsc', 'stsz', 'stz2', 'stco', 'co64', 'sgpd', 'sbgp'],
  ],
};

const LARGEST_PATCH = 64 * 1024;
const MOST_CHUNKS = 20000;

function unneededIn(parent: Box, dataTracks: Box[]): Box[] {
  return parent.children.flatMap(box =>
    needed[parent.type]?.includes(box.type) && !dataTracks.includes(box)
      ? unneededIn(box, dataTracks)
      : [box],
  );
}

/** Where a track's samples lie among the picture and sound. */
async function chunksOf(file: ByteSource, track: Box): Promise<Span[]> {
  const tables = boxAt(track, 'mdia/minf/stbl');
  const table = async (type: string) =>
    numbersIn(await readBody(file, boxAt(tables, type)));
  const isLong = boxesIn(tables, 'co64').length > 0;
  const offsets = await table(isLong ? 'co64' : 'stco');
  const runs = await table('stsc');
  const sizes = await table('stsz');
  const commonSize = sizes.getUint32(4);
  expectInFile(offsets.getUint32(4) <= MOST_CHUNKS, 'an end to its chunks');

  const chunks: Span[] = [];
  let run = 0;
  let sample = 0;
  for (let chunk = 0; chunk < offsets.getUint32(4); chunk++) {
    const hasNextRun = run + 1 < runs.getUint32(4);
    if (hasNextRun && runs.getUint32(8 + (run + 1) * 12) === chunk + 1) {
      run += 1;
    }
    const samples = runs.getUint32(12 + run * 12);
    const start = isLong
      ? uint64At(offsets, 8 + chunk * 8)
      : offsets.getUint32(8 + chunk * 4);
    let end = start + samples * commonSize;
    for (let index = 0; commonSize === 0 && index < samples; index++) {
      end += sizes.getUint32(12 + (sample + index) * 4);
    }
    sample += samples;
    chunks.push({ start, end });
  }
  expectInFile(sample === sizes.getUint32(8), 'a place for each sample');
  return chunks;
}

function expectApartWithin(chunks: Span[], holders: Box[]) {
  let reached = 0;
  for (const { start, end } of [...chunks].sort((a, b) => a.start - b.start)) {
    const isHeld = holders.some(
      box => start >= box.bodyStart && end <= box.end,
    );
    expectInFile(isHeld && start >= reached, 'room for its samples');
    reached = end;
  }
}

function freeHeader({ start, end }: Span): Patch {
  const bytes = bytesOf('\0\0\0\0free');
  numbersIn(bytes).setUint32(0, end - start);
  return { position: start, bytes };
}

function zeroed(spans: Span[]): Patch[] {
  const zeros = new Uint8Array(LARGEST_PATCH);
  const patches: Patch[] = [];
  for (const { start, end } of spans) {
    for (let position = start; position < end; position += zeros.length) {
      patches.push({ position, bytes: zeros.subarray(0, end - position) });
    }
  }
  return patches;
}

/**
 * The patches that blank all of an MP4 or MOV but its picture and sound. Blanking in place keeps
 * every offset right, and the film itself is never read. Throws if the file is damaged.
 */
export async function locationPatches(file: ByteSource): Promise<Patch[]> {
  const root = await readBoxes(file);
  const isFragmented = boxesIn(boxAt(root, 'moov'), 'mvex').length > 0;
  const indexes = boxesIn(root, 'moov').length;
  expectInFile(indexes === 1 && !isFragmented, 'a single index');

  // Action cameras, drones and some phones record their route as a track of data or subtitles.
  const dataTracks = (await readTracks(file, root))
    .filter(({ kind }) => kind !== 'vide' && kind !== 'soun')
    .map(({ track }) => track);
  const chunks = (
    await Promise.all(dataTracks.map(track => chunksOf(file, track)))
  ).flat();
  expectApartWithin(chunks, boxesIn(root, 'mdat'));

  const boxes = unneededIn(root, dataTracks);
  const bodies = boxes.map(({ start, end }) => ({
    start: start + BOX_HEADER_BYTES,
    end,
  }));
  return [...boxes.map(freeHeader), ...zeroed([...bodies, ...chunks])];
}
