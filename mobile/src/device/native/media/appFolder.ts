import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** The libraries give `file:///a%20b`, `file:/a` or `/a`. The file system takes only a decoded path. */
export const pathOf = (uri: string) =>
  uri.startsWith('file:')
    ? decodeURIComponent(uri.replace(/^file:\/+/, '/'))
    : uri;

export const uriOf = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export async function removeFile(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** A folder in app storage, which the system never clears. On iOS its path changes with each update. */
export function appFolder(folder: string) {
  const pathTo = (name: string) => `${DocumentDirectoryPath}/${folder}/${name}`;

  /** Makes way for a file: iOS refuses to copy over what an interrupted try left. */
  async function vacate(name: string) {
    await mkdir(pathTo(''));
    await removeFile(pathTo(name));
    return pathTo(name);
  }

  return {
    pathTo,
    vacate,
    copyIn: async (name: string, uri: string) =>
      copyFile(pathOf(uri), await vacate(name)),
    remove: (name: string) => removeFile(pathTo(name)),
  };
}
