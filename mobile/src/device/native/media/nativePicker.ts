import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {
  PERMISSIONS,
  request as requestPermission,
} from 'react-native-permissions';
import { limits } from '@porchlight/domain/limits';
import { Problem } from '../../../utils/errors';
import type { MediaPicker, PickerRequest } from '../../media';

const ALLOW_CAMERA = 'Allow the camera for Porchlight in Settings first.';

const problems: Partial<Record<ErrorCode, string>> = {
  camera_unavailable: 'The camera isn’t available on this device.',
  permission: ALLOW_CAMERA,
};

/** On iOS the library would open a black viewfinder. Android's camera app needs no permission of ours. */
const isCameraRefused = async () =>
  Platform.OS === 'ios' &&
  (await requestPermission(PERMISSIONS.IOS.CAMERA)) !== 'granted';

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
        ? launchCamera({
            ...options,
            durationLimit: limits.videoSec,
            presentationStyle: 'fullScreen',
          })
        : launchImageLibrary({ ...options, selectionLimit: limit });
    answer.then(resolve, reject);
  });
}

export const nativePicker: MediaPicker = async request => {
  if (request.source === 'camera' && (await isCameraRefused())) {
    throw new Problem(ALLOW_CAMERA);
  }
  const { assets = [], errorCode, errorMessage } = await launch(request);
  if (errorCode) {
    const problem = problems[errorCode];
    throw problem ? new Problem(problem) : new Error(errorMessage ?? errorCode);
  }
  // `uri` is the library's own copy. `originalPath` is the member's file, and is never touched.
  return assets.flatMap(({ uri }) => uri ?? []);
};
