import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { limits } from '@porchlight/domain/limits';
import { Problem } from '../../../utils/errors';
import type { MediaPicker, PickerRequest } from '../../media';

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

export const nativePicker: MediaPicker = async request => {
  const { assets = [], errorCode, errorMessage } = await launch(request);
  if (errorCode) {
    const problem = problems[errorCode];
    throw problem ? new Problem(problem) : new Error(errorMessage ?? errorCode);
  }
  // `uri` is the library's own copy. `originalPath` is the member's file, and is never touched.
  return assets.flatMap(({ uri }) => uri ?? []);
};
