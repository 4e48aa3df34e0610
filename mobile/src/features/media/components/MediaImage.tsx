import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { MediaRef } from '@porchlight/domain/media';
import { useDevice } from '../../../device/device';
import { colors } from '../../../theme/tokens';
import { useMediaUri } from '../lib/useMediaUri';
import { Unavailable, UNAVAILABLE } from './Unavailable';

type MediaImageProps = {
  /** A photo, or a video for its poster. */
  media: MediaRef;
  thumb?: boolean;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  /** The picture has loaded, or never will. */
  onSettled?(): void;
};

function pictureUrl({ type, url, thumbUrl }: MediaRef, thumb?: boolean) {
  return type !== 'image' || (thumb && thumbUrl) ? thumbUrl : url;
}

export function MediaImage({
  media,
  thumb,
  fit = 'cover',
  style,
  onSettled,
}: MediaImageProps) {
  const { watchNetwork } = useDevice();
  const url = pictureUrl(media, thumb);
  const uri = useMediaUri(url);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const failed = Boolean(uri) && uri === failedUri;
  const missing = failed || (url !== undefined && uri === null);
  const label = media.alt || (media.type === 'image' ? 'Photo' : 'Video');

  const fail = useCallback(() => setFailedUri(uri ?? null), [uri]);
  const settle = useEffectEvent(() => onSettled?.());
  useEffect(() => {
    if (uri === null) {
      settle();
    }
  }, [url, uri]);

  // A picture that failed without a connection is tried again when one returns.
  useEffect(() => {
    if (!failed) {
      return;
    }
    let wasOffline = false;
    return watchNetwork(connected => {
      if (connected && wasOffline) {
        setFailedUri(null);
      }
      wasOffline = !connected;
    });
  }, [failed, watchNetwork]);

  return (
    <View
      accessible
      role="img"
      aria-label={missing ? `${label}. ${UNAVAILABLE}` : label}
      style={[styles.frame, style]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: media.tint ?? colors.fill },
          fit === 'contain' && styles.margins,
        ]}
      />
      {uri && !failed ? (
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode={fit}
          onError={fail}
          onLoadEnd={onSettled}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {missing && <Unavailable small={thumb} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  margins: { opacity: 0.25 },
});
