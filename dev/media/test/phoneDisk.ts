import { mkdirSync, mkdtempSync, readdirSync, writeFileSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { NativeModules } from 'react-native';
import { randomId } from '@porchlight/domain/ids';

/** The app's container. The space shows any path that was left percent-encoded. */
export const container = mkdtempSync(path.join(tmpdir(), 'phone disk-'));

export const wipeDisk = () =>
  fs.rm(container, { recursive: true, force: true });

export function filesIn(folder: string) {
  mkdirSync(path.join(container, folder), { recursive: true });
  return readdirSync(path.join(container, folder));
}

export function temporaryFile(bytes: Uint8Array, name = `${randomId()}.tmp`) {
  const file = path.join(container, 'tmp', name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, bytes);
  return pathToFileURL(file).href;
}

/**
 * The native half of react-native-fs, as strict as the stricter platform in each call.
 * Import this file before the library.
 */
export const nativeFs = {
  getConstants: () => ({ DocumentDirectoryPath: `${container}/Documents` }),
  exists: (file: string) => fs.stat(file).then(Boolean, () => false),
  mkdir: (folder: string) => fs.mkdir(folder, { recursive: true }),
  stat: async (file: string) => ({ size: (await fs.stat(file)).size }),
  unlink: (file: string) => fs.unlink(file),
  copyFile: (from: string, to: string) =>
    fs.copyFile(from, to, fs.constants.COPYFILE_EXCL),
  writeFile: (file: string, base64: string) =>
    fs.writeFile(file, base64, 'base64'),

  async read(file: string, length: number, position: number) {
    const handle = await fs.open(file);
    const bytes = Buffer.alloc(length);
    const { bytesRead } = await handle.read(bytes, 0, length, position);
    await handle.close();
    if (bytesRead === 0) {
      throw new Error('An empty read gives the whole file on iOS, or fails.');
    }
    return bytes.toString('base64', 0, bytesRead);
  },

  async write(file: string, base64: string, position: number) {
    const handle = await fs.open(file, 'r+');
    await handle.write(base64, position, 'base64');
    await handle.close();
  },
};

NativeModules.ReactNativeFs = nativeFs;
