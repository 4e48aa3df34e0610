import type { MediaDevice } from '../../media';
import { nativeFiles } from './nativeFiles';
import { nativePicker } from './nativePicker';
import { nativeShrinker } from './nativeShrinker';
import { NativeVideo } from './NativeVideo';

export const nativeMedia: Omit<MediaDevice, 'mediaStore'> = {
  files: nativeFiles,
  picker: nativePicker,
  shrinker: nativeShrinker,
  Video: NativeVideo,
};
