import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { MediaRef } from '@porchlight/domain/media';
import { useOverlays } from '../../../components/overlays';
import { Tappable } from '../../../components/Tappable';
import { arrange } from '../../../theme/arrange';
import { photoLabel } from '../lib/photos';
import { MediaImage } from './MediaImage';
import { MediaTag } from './MediaTag';
import { PhotoViewer } from './PhotoViewer';

type PhotoCarouselProps = { photos: MediaRef[] };

export function PhotoCarousel({ photos }: PhotoCarouselProps) {
  const { present } = useOverlays();
  const [shown, setShown] = useState(0);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const alone = photos.length === 1;

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const page = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    if (photos[page]) {
      setShown(page);
    }
  }

  const open = (index: number) =>
    present(close => (
      <PhotoViewer photos={photos} first={index} onClose={close} />
    ));

  const pages = photos.map((photo, index) => (
    <Tappable
      key={`${index} ${photo.url}`}
      aria-label={photoLabel(photo, index, photos.length)}
      accessibilityHint="Opens it full screen"
      onPress={() => open(index)}
      style={alone ? arrange.fill : pageSize}
    >
      {Math.abs(index - shown) <= 1 && (
        <MediaImage media={photo} style={arrange.fill} />
      )}
    </Tappable>
  ));

  return alone ? (
    pages
  ) : (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={follow}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
        style={StyleSheet.absoluteFill}
      >
        {pages}
      </ScrollView>
      <MediaTag text={`${shown + 1} / ${photos.length}`} />
    </>
  );
}
