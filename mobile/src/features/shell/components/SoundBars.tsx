import { StyleSheet, View } from 'react-native';
import { useStored } from '../../../store/hooks';
import { space } from '../../../theme/tokens';
import { RoomBar } from '../../rooms/components/RoomBar';
import { PlaybackBar } from '../../voice/components/PlaybackBar';
import { useQueuedTrackIds } from '../../voice/lib/playback';
import { useRoutes } from '../../../utils/routes';

/** What goes on sounding while the member moves around the app. */
export function SoundBars() {
  const { navigate } = useRoutes();
  const inRoom = useStored(state => state.visit !== null);
  const playing = useQueuedTrackIds().length > 0;

  return inRoom || playing ? (
    <View style={styles.bars}>
      <RoomBar />
      <PlaybackBar onOpen={postId => navigate('Post', { postId })} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  bars: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
});
