import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Ear from 'lucide-react-native/icons/ear';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { shallowEqual } from 'react-redux';
import { refusals } from '@porchlight/domain/refusals';
import { roomTable } from '../../api/rooms';
import { Frame } from '../../components/Frame';
import { Hint } from '../../components/Hint';
import { LoadingShapes } from '../../components/LoadingShapes';
import { useOverlays } from '../../components/overlays';
import { PillButton } from '../../components/PillButton';
import { RoundButton } from '../../components/RoundButton';
import { StatusBanner } from '../../features/outbox/components/StatusBanner';
import { RoomCard } from '../../features/rooms/components/RoomCard';
import { RoomControls } from '../../features/rooms/components/RoomControls';
import { RoomFloor } from '../../features/rooms/components/RoomFloor';
import { useRoomDoor } from '../../features/rooms/lib/roomDoor';
import { useRoomMoves } from '../../features/rooms/lib/useRoomMoves';
import { useSafetyActions } from '../../features/safety/lib/useSafetyActions';
import { useCopyActions } from '../../features/sharing/lib/useCopyActions';
import { Absent } from '../../features/shell/components/Absent';
import { useMe, useRow, useStored } from '../../store/hooks';
import type { ScreenProps } from '../../utils/routes';

/** A link shows the room. Joining it takes the member's own tap. */
function Doorstep({ roomId }: { roomId: string }) {
  const room = useRow(roomTable, roomId);
  return room?.state === 'live' ? (
    <RoomCard id={roomId} />
  ) : (
    <Absent
      loading={room === undefined}
      title={refusals.roomEnded}
      text="See who is live on the Rooms tab."
    />
  );
}

export function RoomScreen({ navigation, route }: ScreenProps<'Room'>) {
  const { roomId } = route.params;
  const me = useMe();
  const door = useRoomDoor();
  const { leave, act } = useRoomMoves();
  const { menu } = useOverlays();
  const { copyLink } = useCopyActions();
  const safetyActions = useSafetyActions();
  const stay = useStored(
    ({ visit }) =>
      visit?.roomId === roomId
        ? {
            room: visit.room,
            farewell: visit.farewell,
            loudspeaker: visit.loudspeaker,
          }
        : null,
    shallowEqual,
  );
  const room = stay?.farewell ? null : stay?.room;

  const exit = async () => (await leave()) && navigation.goBack();

  const openMenu = () =>
    menu('Room', [
      {
        ...(stay?.loudspeaker
          ? { label: 'Use the earpiece', icon: Ear }
          : { label: 'Use the loudspeaker', icon: Volume2 }),
        onPress: () => door.inside()?.setLoudspeaker(!stay?.loudspeaker),
      },
      !!room?.speakerIds.includes(me) && {
        label: 'Step down',
        icon: ArrowDown,
        onPress: () => act('moveToListeners'),
      },
      copyLink({ kind: 'room', id: roomId }),
      ...safetyActions('room', roomId),
    ]);

  return (
    <Frame
      leading={
        room ? (
          <RoundButton
            label="Shrink the room"
            icon={ChevronDown}
            onPress={navigation.goBack}
          />
        ) : undefined
      }
      actions={
        room && (
          <>
            <RoundButton
              label="Room options"
              icon={Ellipsis}
              onPress={openMenu}
            />
            <PillButton
              compact
              look="danger"
              label={room.hostId === me ? 'End room' : 'Leave'}
              onPress={exit}
            />
          </>
        )
      }
    >
      <StatusBanner />
      {!stay && <Doorstep roomId={roomId} />}
      {stay?.farewell && (
        <Hint
          icon={DoorClosed}
          title={stay.farewell}
          text="Your microphone is off."
          action={{ label: 'Done', onPress: exit }}
        />
      )}
      {stay && !stay.farewell && !room && <LoadingShapes shape="cards" />}
      {room && (
        <>
          <RoomFloor room={room} />
          <RoomControls room={room} />
        </>
      )}
    </Frame>
  );
}
