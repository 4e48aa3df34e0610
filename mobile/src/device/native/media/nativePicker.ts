import { CachesDirectoryPath, copyFile } from '@dr.pogodin/react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { randomId } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import { Problem } from '../../../utils/errors';
import type { MediaPicker, PickerRequest } from '../../media';
import { uriOf } from './appFolder';

const problems: Partial<Record<ErrorCode, string>> = {
  camera_unavailable: 'The camera isn’t available on this device.',
  permission: 'Allow the camera and photos for Porchlight in Settings first.',
};

let cancelEarlier: (() => void) | undefined;

function launch({ source, accept, limit }: PickerRequest) {
  // A quality below 1 and the compatible form together ask for JPEG in place of HEIC.
  const options: OptionsCommon = {
    mediaType: accept === 'any' ? 'mixed' : accept,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  };
  // The library never answers a call that a later one replaced.
  cancelEarlier?.();
  return new Promise<ImagePickerResponse>((resolve, reject) => {
    cancelEarlier = () => resolve({ didCancel: true });
    const answer =
      source === 'camera'
        ? launchCamera({ ...options, durationLimit: limits.videoSec })
        : launchImageLibrary({ ...options, selectionLimit: limit });
    answer.then(resolve, reject);
  });
}

/** A `content://` address is the member's own file, which must be neither changed nor removed. */
async function temporaryCopy(uri: string) {
  if (!uri.startsWith('content:')) {
    return uri;
  }
  const path = `${CachesDirectoryPath}/${randomId()}`;
  await copyFile(uri, path);
  return uriOf(path);
}

export const nativePicker: MediaPicker = async request => {
  const { assets = [], errorCode, errorMessage } = await launch(request);
  if (errorCode) {
    const problem = problems[errorCode];
    throw problem ? new Problem(problem) : new Error(errorMessage ?? errorCode);
  }
  return Promise.all(assets.flatMap(({ uri }) => uri ?? []).map(temporaryCopy));
};
