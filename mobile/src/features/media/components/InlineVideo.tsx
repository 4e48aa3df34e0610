import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaRef } from '@porchlight/domain/media';
import { BUSY_IN_ROOM, useAudioSession } from '../../../audio/audioSession';
import { useOverlays } from '../../../components/overlays';
import { RoundButton } from '../../../components/RoundButton';
import { arrange } from '../../../theme/arrange';
import { space } from '../../../theme/tokens';
import { clockLength } from '../../../utils/wording';
import { useMediaUri } from '../lib/useMediaUri';
import { MediaImage } from './MediaImage';
import { MediaTag } from './MediaTag';
import { VideoSurface } from './VideoSurface';

type InlineVideoProps = { media: MediaRef };

/** A poster until it is asked to play. */
export function InlineVideo({ media }: InlineVideoProps) {
  const session = useAudioSession();
  const { tell } = useOverlays();
  const uri = useMediaUri(media.url);
  const [playing, setPlaying] = useState(false);
  const stop = () => setPlaying(false);
  const play = () =>
    session.current() === 'room' ? tell(BUSY_IN_ROOM) : setPlaying(true);

  return playing ? (
    <VideoSurface
      controls
      media={media}
      paused={false}
      onEnd={stop}
      onInterrupted={stop}
      onFailed={() => {
        stop();
        tell('That video isn’t available on this device right now.');
      }}
      style={arrange.fill}
    />
  ) : (
    <View style={arrange.fill}>
      <MediaImage media={media} fit="contain" style={arrange.fill} />
      {uri ? (
        <RoundButton
          large
          look="lamp"
          label="Play video"
          icon={Play}
          onPress={play}
          style={styles.play}
        />
      ) : null}
      {media.durationSec ? (
        <MediaTag text={clockLength(media.durationSec)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  play: { position: 'absolute', left: space.md, bottom: space.md },
});
