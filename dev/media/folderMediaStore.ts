import type { MediaStore } from '../../mobile/src/device/mediaStore';
import { fileNameAfter } from '../../mobile/src/media/fileNames';
import { checkStorable } from '../../mobile/src/media/mediaLimits';
import { Problem } from '../../mobile/src/utils/errors';
import { MEDIA_PATH, REFUSED } from './mediaProtocol';

// fetch cannot report an upload's progress.
function put(
  address: string,
  body: Blob,
  onProgress: (fraction: number) => void,
  signal?: AbortSignal,
) {
  return new Promise<XMLHttpRequest>((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = () => reject(new Error(`The upload to ${address} broke off.`));
    request.upload.onprogress = ({ loaded }) => onProgress(loaded / body.size);
    request.onload = () => resolve(request);
    request.onerror = request.onabort = request.ontimeout = fail;
    signal?.addEventListener('abort', () => request.abort());
    request.open('PUT', address);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.send(body);
  });
}

/** Keeps files in the dev server's folder, so that members see each other's media. */
export function createFolderMediaStore(origin: string): MediaStore {
  const resolve = (url: string) =>
    fileNameAfter(MEDIA_PATH, url) && origin + url;

  return {
    resolve,

    async upload(file, kind, onProgress, signal) {
      checkStorable(file, kind);
      const url = MEDIA_PATH + file.name;
      const { status, responseText } = await put(
        `${origin}${url}?kind=${kind}&durationSec=${file.durationSec ?? 0}`,
        await (await fetch(file.uri)).blob(),
        onProgress,
        signal,
      );
      if (status !== 201) {
        throw status === REFUSED
          ? new Problem(responseText)
          : new Error(`The media server answered an upload with ${status}.`);
      }
      onProgress(1);
      return { type: kind, url };
    },

    async remove(url) {
      const address = resolve(url);
      const answer = address && (await fetch(address, { method: 'DELETE' }));
      if (answer && !answer.ok) {
        throw new Error(`Removing ${url} was answered with ${answer.status}.`);
      }
    },
  };
}
