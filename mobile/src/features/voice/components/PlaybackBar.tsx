import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../../components/RoundButton';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { arrange } from '../../../theme/arrange';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import {
  usePlayback,
  usePlayState,
  useTrackProgress,
  type Track,
} from '../lib/playback';
import { PlayButton } from './PlayButton';

type PlaybackBarProps = { onOpen(trackId: string): void };

export function PlaybackBar({ onOpen }: PlaybackBarProps) {
  const { next, stop } = usePlayback();
  const [track, following] = usePlayState(state => state.queue);

  return track ? (
    <View
      role="group"
      aria-label="Now playing"
      style={[arrange.row, styles.bar]}
    >
      <PlayButton track={track} />
      <Tappable
        aria-label={`Open ${track.title}`}
        onPress={() => onOpen(track.id)}
        style={styles.track}
      >
        <Typography variant="label" numberOfLines={1}>
          {track.title}
        </Typography>
        <ProgressLine track={track} />
      </Tappable>
      {following && (
        <RoundButton
          label="Next"
          icon={SkipForward}
          look="bare"
          onPress={next}
        />
      )}
      <RoundButton label="Close player" icon={X} look="bare" onPress={stop} />
    </View>
  ) : null;
}

function ProgressLine({ track }: { track: Track }) {
  const { positionSec, durationSec } = useTrackProgress(track);
  const width = `${(100 * positionSec) / durationSec}%` as const;
  return (
    <View style={styles.line}>
      <View style={[styles.line, styles.played, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 0,
    padding: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.lampEdge,
    backgroundColor: colors.raised,
  },
  track: {
    flex: 1,
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
  },
  line: { height: 3, borderRadius: radii.pill, backgroundColor: colors.track },
  played: { backgroundColor: colors.lamp },
});
