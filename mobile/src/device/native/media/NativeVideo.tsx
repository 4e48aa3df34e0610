import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoProps } from '../../media';

export function NativeVideo({
  uri,
  onReady,
  onProgress,
  ...playback
}: VideoProps) {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Video
      source={source}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={onReady}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      style={StyleSheet.absoluteFill}
      {...playback}
    />
  );
}
