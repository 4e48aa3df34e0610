import { expectInFile, numbersIn, type ByteSource } from './bytes';
import { boxAt, readBody, readBoxes, readTracks, uint64At } from './movieBoxes';

const FIXED_POINT_ONE = 0x10000;

const hasLongTimes = (header: DataView) => header.getUint8(0) === 1;

function durationIn(movieHeader: DataView) {
  return hasLongTimes(movieHeader)
    ? uint64At(movieHeader, 24) / movieHeader.getUint32(20)
    : movieHeader.getUint32(16) / movieHeader.getUint32(12);
}

function shownSizeIn(trackHeader: DataView) {
  const matrix = hasLongTimes(trackHeader) ? 52 : 40;
  const sideways = trackHeader.getInt32(matrix) === 0;
  const side = (offset: number) =>
    Math.round(trackHeader.getUint32(matrix + offset) / FIXED_POINT_ONE);
  return { width: side(sideways ? 40 : 36), height: side(sideways ? 36 : 40) };
}

/** Read from the file, because the picker cuts lengths short on Android and ignores rotation on iOS. */
export async function readMovieFacts(file: ByteSource) {
  const root = await readBoxes(file);
  const tracks = await readTracks(file, root);
  const picture = tracks.find(({ kind }) => kind === 'vide');
  expectInFile(picture, 'a picture');

  const movieHeader = await readBody(file, boxAt(root, 'moov/mvhd'));
  const trackHeader = await readBody(file, boxAt(picture.track, 'tkhd'));
  const durationSec = durationIn(numbersIn(movieHeader));
  expectInFile(Number.isFinite(durationSec), 'a length');
  return { durationSec, ...shownSizeIn(numbersIn(trackHeader)) };
}
