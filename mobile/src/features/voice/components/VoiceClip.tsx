import VolumeOff from 'lucide-react-native/icons/volume-off';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '@porchlight/domain/limits';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { arrange } from '../../../theme/arrange';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { useMediaUri } from '../../media/lib/useMediaUri';
import {
  usePlayback,
  usePlayState,
  useTrackProgress,
  useTrackStatus,
  type Track,
} from '../lib/playback';
import { PlayButton } from './PlayButton';
import { WaveformSlider } from './WaveformSlider';

type VoiceClipProps = { track: Track };

export function VoiceClip({ track }: VoiceClipProps) {
  const missing = useMediaUri(track.media.url) === null;

  return (
    <View
      role="group"
      aria-label={track.title}
      style={[arrange.row, styles.clip]}
    >
      {missing ? (
        <>
          <View style={[arrange.centre, styles.slot]}>
            <VolumeOff size={sizes.icon} color={colors.soft} />
          </View>
          <Typography variant="caption" tone="muted" style={arrange.fill}>
            This recording is not available on this device.
          </Typography>
        </>
      ) : (
        <>
          <PlayButton track={track} />
          <ClipPosition track={track} />
          <SpeedButton />
        </>
      )}
    </View>
  );
}

function ClipPosition({ track }: VoiceClipProps) {
  const { play, seek } = usePlayback();
  const inPlayer = useTrackStatus(track) !== null;
  const progress = useTrackProgress(track);
  return (
    <WaveformSlider
      waveform={track.media.waveform ?? ''}
      onSeek={sec =>
        inPlayer ? seek(sec * SECOND) : play([track], sec * SECOND)
      }
      {...progress}
    />
  );
}

function SpeedButton() {
  const { cycleSpeed } = usePlayback();
  const speed = usePlayState(state => `${state.speed}×`);
  return (
    <Tappable
      aria-label={`Speed ${speed}`}
      onPress={cycleSpeed}
      style={[arrange.centre, styles.slot]}
    >
      <Typography variant="label">{speed}</Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  clip: {
    paddingVertical: space.sm,
    paddingStart: space.sm,
    paddingEnd: space.xs,
    borderRadius: radii.media,
    backgroundColor: colors.raised,
  },
  slot: { minWidth: sizes.touch, minHeight: sizes.touch },
});
