import type { MediaDevice } from '../../../mobile/src/device/media';
import { browserFiles } from './browserFiles';
import { browserPicker } from './browserPicker';
import { browserShrinker } from './browserShrinker';
import { BrowserVideo } from './BrowserVideo';

export const browserMedia: Omit<MediaDevice, 'mediaStore'> = {
  files: browserFiles,
  picker: browserPicker,
  shrinker: browserShrinker,
  Video: BrowserVideo,
};
