import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
} from 'react-native-zoom-toolkit';
import type { MediaRef } from '@porchlight/domain/media';
import { ModalLayer } from '../../../components/ModalLayer';
import { RoundButton } from '../../../components/RoundButton';
import { Typography } from '../../../components/Typography';
import { arrange } from '../../../theme/arrange';
import { colors, radii, space } from '../../../theme/tokens';
import { aspectOf } from '../lib/photos';
import { MediaImage } from './MediaImage';

type PhotoViewerProps = { photos: MediaRef[]; first: number; onClose(): void };

/** Full screen: pinch or double-tap to zoom, swipe to turn. */
export function PhotoViewer({ photos, first, onClose }: PhotoViewerProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [shown, setShown] = useState(first);

  const renderPhoto = useCallback(
    (photo: MediaRef) => (
      <MediaImage
        media={photo}
        style={fitContainer(aspectOf(photo), { width, height })}
      />
    ),
    [width, height],
  );

  return (
    <ModalLayer label="Photo viewer" onClose={onClose}>
      <View style={styles.ground}>
        <Gallery
          ref={gallery}
          data={photos}
          initialIndex={first}
          windowSize={3}
          gap={space.lg}
          tapOnEdgeToItem={false}
          renderItem={renderPhoto}
          onIndexChange={setShown}
        />
        <RoundButton
          label="Close"
          icon={X}
          onPress={onClose}
          style={[styles.close, { top: insets.top + space.lg }]}
        />
        {photos.length > 1 && (
          <View
            style={[
              arrange.row,
              styles.pager,
              { bottom: insets.bottom + space.lg },
            ]}
          >
            <RoundButton
              label="Previous photo"
              icon={ChevronLeft}
              disabled={shown === 0}
              onPress={() => gallery.current?.setIndex(shown - 1)}
            />
            <Typography variant="label" aria-live="polite">
              {`${shown + 1} / ${photos.length}`}
            </Typography>
            <RoundButton
              label="Next photo"
              icon={ChevronRight}
              disabled={shown === photos.length - 1}
              onPress={() => gallery.current?.setIndex(shown + 1)}
            />
          </View>
        )}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  close: { position: 'absolute', right: space.lg },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
});
