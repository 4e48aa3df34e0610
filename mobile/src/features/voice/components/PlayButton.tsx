import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Tappable } from '../../../components/Tappable';
import { arrange } from '../../../theme/arrange';
import { colors, radii, sizes } from '../../../theme/tokens';
import { usePlayback, useTrackStatus, type Track } from '../lib/playback';

type PlayButtonProps = { track: Track };

export function PlayButton({ track }: PlayButtonProps) {
  const { play, pause, resume } = usePlayback();
  const status = useTrackStatus(track);
  const sounding = status === 'playing' || status === 'loading';
  const begin = status ? resume : () => play([track]);
  const Icon = sounding ? Pause : Play;

  return (
    <Tappable
      aria-label={sounding ? 'Pause' : 'Play'}
      aria-busy={status === 'loading'}
      onPress={sounding ? pause : begin}
      style={[arrange.centre, styles.button]}
    >
      {status === 'loading' ? (
        <ActivityIndicator
          aria-hidden
          size={sizes.icon}
          color={colors.onLamp}
        />
      ) : (
        <Icon size={sizes.icon} color={colors.onLamp} fill={colors.onLamp} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
    backgroundColor: colors.lamp,
  },
});
