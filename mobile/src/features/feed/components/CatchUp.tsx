import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { postTable } from '../../../api/posts';
import { ListRow } from '../../../components/ListRow';
import { useStored } from '../../../store/hooks';
import { selectRow } from '../../../store/selectors';
import { arrange } from '../../../theme/arrange';
import { colors, radii, space } from '../../../theme/tokens';
import { clockLength, counted } from '../../../utils/wording';
import { trackOf } from '../../posts/lib/kinds';
import { usePlayback } from '../../voice/lib/playback';

/** Plays the feed's unheard bulletins, oldest first. */
export function CatchUp({ postIds }: { postIds: string[] }) {
  const { play } = usePlayback();
  const unheard = useStored(
    state =>
      postIds
        .flatMap(id => selectRow(state, postTable, id) ?? [])
        .filter(
          ({ id, kind, authorId }) =>
            kind === 'voice_bulletin' &&
            authorId !== state.me &&
            !state.habits.heardPostIds.includes(id),
        ),
    shallowEqual,
  );
  const seconds = unheard.reduce(
    (sum, post) => sum + (post.durationSec ?? 0),
    0,
  );

  return unheard.length > 0 ? (
    <ListRow
      icon={Play}
      title="Catch up"
      detail={`${counted(unheard.length, 'new bulletin')} · ${clockLength(seconds)}`}
      onPress={() =>
        play(unheard.flatMap(post => trackOf(post) ?? []).reverse())
      }
      style={[arrange.listed, styles.row]}
    />
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.lampWash,
  },
});
