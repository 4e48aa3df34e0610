import { StyleSheet, View } from 'react-native';
import { ownerOf } from '@porchlight/domain/ids';
import { roomTable } from '../../../api/rooms';
import { MemberText } from '../../../components/MemberText';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { useRow, useStored } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { space } from '../../../theme/tokens';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { useName } from '../../members/lib/useName';
import { selectOngoingVisit } from '../lib/roomDoor';
import { useRoomMoves } from '../lib/useRoomMoves';
import { LiveLabel } from './LiveLabel';

export function RoomCard({ id }: { id: string }) {
  const room = useRow(roomTable, id);
  const host = useName(ownerOf(id));
  const label = useStored(state =>
    selectOngoingVisit(state)?.roomId === id ? 'Open' : 'Join',
  );
  const { join } = useRoomMoves();

  return room ? (
    <View role="article" style={[arrange.card, arrange.listed, styles.card]}>
      <LiveLabel room={room} />
      <MemberText variant="title" text={room.title} />
      <View style={arrange.row}>
        <MemberAvatar id={room.hostId} size="small" />
        <Typography
          variant="caption"
          tone="muted"
          numberOfLines={2}
          style={arrange.fill}
        >
          Hosted by {host}
        </Typography>
        <PillButton
          compact
          label={label}
          aria-label={`${label} ${room.title}`}
          onPress={() => join(id)}
        />
      </View>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
});
