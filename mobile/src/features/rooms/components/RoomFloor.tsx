import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet, View } from 'react-native';
import { limits } from '@porchlight/domain/limits';
import type { Room } from '@porchlight/domain/rooms';
import Hand from 'lucide-react-native/icons/hand';
import { MemberText } from '../../../components/MemberText';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionLabel } from '../../../components/SectionLabel';
import { Typography } from '../../../components/Typography';
import { useMe, useStored } from '../../../store/hooks';
import { selectHidden } from '../../../store/selectors';
import { arrange } from '../../../theme/arrange';
import { counted } from '../../../utils/wording';
import { useName } from '../../members/lib/useName';
import { useRoomMoves } from '../lib/useRoomMoves';
import { LiveLabel } from './LiveLabel';
import { Seat } from './Seat';

function RaisedHand({ memberId }: { memberId: string }) {
  const { act } = useRoomMoves();
  const name = useName(memberId);
  return (
    <Notice tone="lamp" icon={Hand} text={`${name} raised a hand`}>
      <PillButton
        compact
        label="Let speak"
        aria-label={`Let ${name} speak`}
        onPress={() => act('approve', memberId)}
      />
      <PillButton
        compact
        look="bare"
        label="Decline"
        aria-label={`Decline ${name}`}
        onPress={() => act('lowerHand', memberId)}
      />
    </Notice>
  );
}

function Unreachable() {
  const [first = null, ...rest] =
    useStored(state => state.visit?.unreachableIds) ?? [];
  const who =
    useName(first) +
    (rest.length > 0 ? ` and ${counted(rest.length, 'other')}` : '');
  return (
    <Notice
      icon={Unplug}
      text={
        first &&
        `Sound can’t get between you and ${who}. We’ll keep trying; another network may help.`
      }
    />
  );
}

type SeatsProps = {
  label: string;
  ids: string[];
  room: Room;
  whenEmpty: string;
};

function Seats({ label, ids, room, whenEmpty }: SeatsProps) {
  return (
    <View role="group" aria-label={label}>
      <SectionLabel>{label}</SectionLabel>
      <View style={styles.seats}>
        {ids.map(id => (
          <Seat key={id} id={id} room={room} />
        ))}
      </View>
      {ids.length === 0 && <Typography tone="muted">{whenEmpty}</Typography>}
    </View>
  );
}

export function RoomFloor({ room }: { room: Room }) {
  const isHost = useMe() === room.hostId;
  const hidden = useStored(selectHidden);
  const seen = (ids: string[]) => ids.filter(id => !hidden.includes(id));
  const listenerIds = Object.keys(room.seats).filter(
    id => !room.speakerIds.includes(id),
  );

  return (
    <ScrollBody>
      <View>
        <LiveLabel room={room} />
        <MemberText role="heading" variant="display" text={room.title} />
      </View>
      <Unreachable />
      <View style={arrange.card}>
        <Seats
          label={`Speakers · ${room.speakerIds.length} of ${limits.roomSpeakers}`}
          ids={seen(room.speakerIds)}
          room={room}
          whenEmpty="The room ends after 5 minutes with no speakers."
        />
      </View>
      {isHost &&
        seen(room.raisedHands).map(id => <RaisedHand key={id} memberId={id} />)}
      <Seats
        label="Listeners"
        ids={seen(listenerIds).sort()}
        room={room}
        whenEmpty="Nobody else is here yet."
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  seats: { flexDirection: 'row', flexWrap: 'wrap' },
});
