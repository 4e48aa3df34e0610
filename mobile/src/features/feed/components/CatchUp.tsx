import { createSelector } from '@reduxjs/toolkit';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { postTable } from '../../../api/posts';
import { ListRow } from '../../../components/ListRow';
import { useStored } from '../../../store/hooks';
import { rowIn } from '../../../store/selectors';
import type { State } from '../../../store/state';
import { arrange } from '../../../theme/arrange';
import { colors, radii, space } from '../../../theme/tokens';
import { clockLength, counted } from '../../../utils/wording';
import { trackOf } from '../../posts/lib/kinds';
import { usePlayback } from '../../voice/lib/playback';

// Memoised, or each keystroke anywhere would walk the whole feed.
const selectUnheard = createSelector(
  [
    (_: State, postIds: string[]) => postIds,
    (state: State) => state.cache.rows,
    (state: State) => state.habits.heardPostIds,
    (state: State) => state.me,
  ],
  (postIds, rows, heardIds, me) =>
    postIds
      .flatMap(id => rowIn(rows, postTable, id) ?? [])
      .filter(
        ({ id, kind, authorId }) =>
          kind === 'voice_bulletin' &&
          authorId !== me &&
          !heardIds.includes(id),
      ),
);

/** Plays the feed's unheard bulletins, oldest first. */
export function CatchUp({ postIds }: { postIds: string[] }) {
  const { play } = usePlayback();
  const unheard = useStored(
    state => selectUnheard(state, postIds),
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
