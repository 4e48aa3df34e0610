import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ownerOf, pairId } from '@porchlight/domain/ids';
import { inboxTable } from '../../../api/messages';
import { CountBadge, withBadge } from '../../../components/CountBadge';
import { ListRow } from '../../../components/ListRow';
import { Typography } from '../../../components/Typography';
import { useMe, useStored, useWatched } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { space } from '../../../theme/tokens';
import { useRoutes } from '../../../utils/routes';
import { timeSince } from '../../../utils/wording';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { useName } from '../../members/lib/useName';
import { selectSummary } from '../lib/useInbox';

const ownPrefixes = {
  sent: 'You',
  queued: 'Queued',
  tried: 'Queued',
  refused: 'Not sent',
};

export function InboxRow({ peerId }: { peerId: string }) {
  const { navigate } = useRoutes();
  const name = useName(peerId);
  useWatched(inboxTable, pairId(useMe(), peerId));
  const summary = useStored(
    state => selectSummary(state, peerId),
    shallowEqual,
  );
  if (!summary) {
    return null;
  }
  const { unread, at, messageId, preview, delivery = 'sent' } = summary;
  const detail =
    ownerOf(messageId) === peerId
      ? preview
      : `${ownPrefixes[delivery]}: ${preview}`;

  return (
    <ListRow
      title={name}
      detail={detail}
      aria-label={`${withBadge(name, unread)}. ${detail}. ${timeSince(at)}`}
      leading={<MemberAvatar id={peerId} />}
      trailing={
        <View style={styles.facts}>
          <Typography variant="caption" tone={unread ? 'lamp' : 'soft'}>
            {timeSince(at)}
          </Typography>
          <CountBadge count={unread} />
        </View>
      }
      onPress={() => navigate('Conversation', { peerId })}
      style={[arrange.gutter, styles.row]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  facts: { alignItems: 'flex-end', gap: space.xs },
});
