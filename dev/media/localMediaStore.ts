import type { MediaStore } from '../../mobile/src/device/mediaStore';
import {
  appFolder,
  uriOf,
} from '../../mobile/src/device/native/media/appFolder';
import { fileNameAfter } from '../../mobile/src/media/fileNames';
import { checkStorable } from '../../mobile/src/media/mediaLimits';

const FOLDER = 'stored-media';

// Only the name is taken from a url, since the path before the folder changes with each iOS update.
function nameIn(url: string) {
  const tail = url.split('/').slice(-2).join('/');
  return url.startsWith('file:///') ? fileNameAfter(`${FOLDER}/`, tail) : null;
}

/** Copies files into app storage. No other phone can open its urls. */
export function createLocalMediaStore(): MediaStore {
  const folder = appFolder(FOLDER);

  return {
    async upload(file, kind, onProgress) {
      checkStorable(file, kind);
      await folder.copyIn(file.name, file.uri);
      onProgress(1);
      return { type: kind, url: uriOf(folder.pathTo(file.name)) };
    },

    async remove(url) {
      const name = nameIn(url);
      if (name) {
        await folder.remove(name);
      }
    },

    resolve(url) {
      const name = nameIn(url);
      return name && uriOf(folder.pathTo(name));
    },
  };
}
