import Hand from 'lucide-react-native/icons/hand';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { isAudible } from '@porchlight/domain/rooms';
import { MemberText } from '../../../components/MemberText';
import { RoundButton } from '../../../components/RoundButton';
import { Tappable } from '../../../components/Tappable';
import { useMe, useStored } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { colors, radii, space } from '../../../theme/tokens';
import { usePermission } from '../../permissions/lib/usePermission';
import { useRoomMoves } from '../lib/useRoomMoves';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { Typography } from '../../../components/Typography';
import { LiveLabel } from './LiveLabel';
import { MicrophoneButton } from './MicrophoneButton';

/** The room, shrunk. Once the stay is over it says why, until it is closed. */
export function RoomBar() {
  const me = useMe();
  const visit = useStored(state => state.visit);
  const microphone = usePermission('microphone');
  const { join, leave } = useRoomMoves();
  useAnnouncement(visit?.farewell);
  if (!visit) {
    return null;
  }
  const { roomId, room, farewell } = visit;
  const hands = room?.hostId === me ? room.raisedHands.length : 0;

  return (
    <View
      role="group"
      aria-label="Current room"
      style={[arrange.row, styles.bar]}
    >
      {farewell ? (
        <Typography role="status" style={arrange.fill}>
          {farewell}
        </Typography>
      ) : (
        <>
          <Tappable
            aria-label="Return to the room"
            onPress={() => join(roomId)}
            style={arrange.fill}
          >
            {room && <LiveLabel room={room} />}
            <MemberText
              variant="strong"
              numberOfLines={1}
              text={room?.title ?? 'Joining…'}
            />
          </Tappable>
          {hands > 0 && (
            <RoundButton
              label="Raised hands"
              icon={Hand}
              badge={hands}
              onPress={() => join(roomId)}
            />
          )}
          {room && isAudible(room, me) && (
            <MicrophoneButton room={room} askPermission={microphone.request} />
          )}
        </>
      )}
      <RoundButton
        label={farewell ? 'Dismiss' : 'Leave room'}
        icon={X}
        look="bare"
        onPress={leave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: 6,
    paddingLeft: space.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.lampEdge,
    backgroundColor: colors.raised,
  },
});
