import { stat } from '@dr.pogodin/react-native-fs';
import { Image } from 'react-native';
import {
  createVideoThumbnail,
  Image as ImageCompressor,
  Video as VideoCompressor,
} from 'react-native-compressor';
import type { MediaShrinker } from '../../media';
import { pathOf, uriOf } from './appFolder';

const asUri = (result: string) => uriOf(pathOf(result));

// On iOS the compressor crashes the app on an input that it cannot open, so each is tried first.
export const nativeShrinker: MediaShrinker = {
  async image(uri, longestSide) {
    await Image.getSize(uri);
    return asUri(
      await ImageCompressor.compress(uri, {
        // The manual method would enlarge a small picture.
        compressionMethod: 'auto',
        maxWidth: longestSide,
        maxHeight: longestSide,
        quality: 0.8,
        output: 'jpg',
      }),
    );
  },

  async video(uri, longestSide) {
    await stat(pathOf(uri));
    return asUri(await VideoCompressor.compress(uri, { maxSize: longestSide }));
  },

  poster: async uri => asUri((await createVideoThumbnail(uri)).path),
};
