import { useEffect, useEffectEvent, useState } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { MediaRef } from '@porchlight/domain/media';
import { BUSY_IN_ROOM } from '../../../audio/audioSession';
import { Notice } from '../../../components/Notice';
import { useDevice } from '../../../device/device';
import { colors, space } from '../../../theme/tokens';
import { logFailure } from '../../../utils/errors';
import { useMediaUri } from '../lib/useMediaUri';
import { useVideoTurn } from '../lib/useVideoTurn';
import { MediaImage } from './MediaImage';
import { Unavailable } from './Unavailable';

type VideoSurfaceProps = {
  media: MediaRef;
  paused: boolean;
  controls?: boolean;
  style?: StyleProp<ViewStyle>;
  onProgress?(seconds: number): void;
  onEnd(): void;
  /** The video is ready, or is not going to play. */
  onSettled?(): void;
  onFailed?(): void;
  /** Something else began to sound, or the screen lost focus. */
  onInterrupted?(): void;
};

/** A video that holds the audio session for as long as it is mounted on the focused screen. */
export function VideoSurface(props: VideoSurfaceProps) {
  return <Playback key={props.media.url} {...props} />;
}

function Playback({
  media,
  paused,
  controls = false,
  style,
  onProgress,
  onEnd,
  onSettled,
  onFailed,
  onInterrupted,
}: VideoSurfaceProps) {
  const { Video } = useDevice();
  const uri = useMediaUri(media.url);
  const turn = useVideoTurn();
  const [load, setLoad] = useState<'loading' | 'ready' | 'failed'>('loading');
  const failed = uri === null || load === 'failed';
  const settled = failed || load === 'ready' || turn === 'refused';

  useWhen(settled, onSettled);
  useWhen(failed, onFailed);
  useWhen(turn === 'over', onInterrupted);

  return failed ? (
    <View style={style}>
      <Unavailable />
    </View>
  ) : (
    <View style={[styles.surface, style]}>
      <MediaImage media={media} fit="contain" style={StyleSheet.absoluteFill} />
      {turn === 'held' && uri ? (
        <Video
          uri={uri}
          paused={paused}
          controls={controls}
          onReady={() => setLoad('ready')}
          onProgress={seconds => onProgress?.(seconds)}
          onEnd={onEnd}
          onError={cause => {
            logFailure('playing a video')(cause);
            setLoad('failed');
          }}
        />
      ) : null}
      {!settled && turn !== 'over' && (
        <ActivityIndicator aria-label="Loading the video" color={colors.lamp} />
      )}
      {turn === 'refused' && (
        <View style={styles.notice}>
          <Notice tone="muted" text={BUSY_IN_ROOM} />
        </View>
      )}
    </View>
  );
}

function useWhen(happened: boolean, listener?: () => void) {
  const notify = useEffectEvent(() => listener?.());
  useEffect(() => {
    if (happened) {
      notify();
    }
  }, [happened]);
}

const styles = StyleSheet.create({
  surface: { justifyContent: 'center' },
  notice: { padding: space.xl },
});
