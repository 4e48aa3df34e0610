import { randomId } from '@porchlight/domain/ids';
import type { MediaDevice } from '../device/media';
import type { Attachment } from './attachment';
import { checkStorable } from './mediaLimits';
import { openFile } from './openFile';
import { tidyUp } from './tidyUp';

type Recording = { uri: string; durationSec: number; waveform: string };

/** Moves a clip out of the recorder's temporary file, which stays if that fails. */
export async function keepRecording(
  { files }: MediaDevice,
  { uri, durationSec, waveform }: Recording,
): Promise<Attachment> {
  const { format, size } = await openFile(files, uri);
  const id = randomId();
  const name = `${id}.${format === 'mp4' ? 'm4a' : format}`;
  const file = { name, bytes: size };
  checkStorable({ ...file, durationSec }, 'audio');
  await files.keepCopy(name, uri, []);
  await tidyUp([files.removeTemporary(uri)]);
  return { id, type: 'audio', file, durationSec, waveform };
}
