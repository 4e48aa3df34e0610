import {
  exists,
  read,
  stat,
  write,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { MediaFiles } from '../../media';
import { appFolder, pathOf, removeFile, uriOf } from './appFolder';

const { pathTo, vacate, copyIn, remove } = appFolder('unsent-media');

export const nativeFiles: MediaFiles = {
  size: async uri => (await stat(pathOf(uri))).size,

  read: async (uri, position, length) =>
    toByteArray(await read(pathOf(uri), length, position, 'base64')),

  async keepCopy(name, uri, patches) {
    await copyIn(name, uri);
    for (const { position, bytes } of patches) {
      await write(pathTo(name), fromByteArray(bytes), position, 'base64');
    }
  },

  keepBytes: async (name, bytes) =>
    writeFile(await vacate(name), fromByteArray(bytes), 'base64'),

  locate: async name =>
    (await exists(pathTo(name))) ? uriOf(pathTo(name)) : null,

  removeKept: remove,
  removeTemporary: async uri => removeFile(pathOf(uri)),
};
