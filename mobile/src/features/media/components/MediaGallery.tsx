import { StyleSheet, View } from 'react-native';
import type { MediaRef } from '@porchlight/domain/media';
import { radii } from '../../../theme/tokens';
import { aspectOf } from '../lib/photos';
import { InlineVideo } from './InlineVideo';
import { PhotoCarousel } from './PhotoCarousel';

const TALLEST = 4 / 5;
const WIDEST = 2;

type MediaGalleryProps = { media: MediaRef[] };

/** The photos or the video of a post or a message. It has its height before anything loads. */
export function MediaGallery({ media }: MediaGalleryProps) {
  const [first] = media;
  if (!first || first.type === 'audio') {
    return null;
  }
  const aspectRatio = Math.min(WIDEST, Math.max(TALLEST, aspectOf(first)));
  return (
    <View key={first.url} style={[styles.frame, { aspectRatio }]}>
      {first.type === 'video' ? (
        <InlineVideo media={first} />
      ) : (
        <PhotoCarousel photos={media} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radii.media },
});
