import Ban from 'lucide-react-native/icons/ban';
import isEqual from 'fast-deep-equal';
import { View } from 'react-native';
import { otherOfPair } from '@porchlight/domain/ids';
import { blockList, blockTable } from '../../api/members';
import { Avatar } from '../../components/Avatar';
import { Hint } from '../../components/Hint';
import { PagedList } from '../../components/PagedList';
import { PillButton } from '../../components/PillButton';
import { Typography } from '../../components/Typography';
import { Page } from '../../features/shell/components/Page';
import { useRuntime, useStored } from '../../store/hooks';
import { selectItems, selectRow } from '../../store/selectors';
import type { State } from '../../store/state';
import { useList } from '../../store/useList';
import { arrange } from '../../theme/arrange';

// A blocked member's profile cannot be read, so the block carries their name.
function selectBlocked(state: State, blockIds: string[]) {
  const wanted = selectItems(state, 'block').flatMap(item =>
    item.state === 'refused' ? [] : [item.write],
  );
  const stored = blockIds
    .map(id => ({
      id: otherOfPair(id),
      name: selectRow(state, blockTable, id)?.name ?? '',
    }))
    .filter(({ id }) => !wanted.some(write => write.id === id));
  return [...wanted.filter(({ on }) => on), ...stored];
}

export function BlockedScreen() {
  const { me, sender } = useRuntime();
  const { ids, paging } = useList(blockList(me));
  const blocked = useStored(state => selectBlocked(state, ids), isEqual);

  return (
    <Page title="Blocked members">
      <PagedList
        shape="rows"
        data={blocked}
        paging={paging}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name } }) => (
          <View style={[arrange.row, arrange.listed]}>
            <Avatar seed={id} name={name} />
            <Typography variant="strong" style={arrange.fill}>
              {name}
            </Typography>
            <PillButton
              compact
              look="quiet"
              label="Unblock"
              aria-label={`Unblock ${name}`}
              onPress={() =>
                sender.queue({ act: 'block', id, on: false, name })
              }
            />
          </View>
        )}
        empty={
          <Hint
            icon={Ban}
            title="Nobody is blocked"
            text="You can block someone from their profile, a post, a conversation or a room."
          />
        }
      />
    </Page>
  );
}
