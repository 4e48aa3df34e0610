import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MicOff from 'lucide-react-native/icons/mic-off';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet } from 'react-native';
import { isAudible, type Room } from '@porchlight/domain/rooms';
import { useOverlays } from '../../../components/overlays';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useMe, useStored } from '../../../store/hooks';
import { space } from '../../../theme/tokens';
import { useOpenProfile } from '../../../utils/routes';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { RingedAvatar } from '../../members/components/RingedAvatar';
import { useName } from '../../members/lib/useName';
import { useSafetyActions } from '../../safety/lib/useSafetyActions';
import { useRoomMoves } from '../lib/useRoomMoves';

export function Seat({ id, room }: { id: string; room: Room }) {
  const me = useMe();
  const fullName = useName(id);
  const talking = useStored(state => state.visit?.talkingIds.includes(id));
  const { menu } = useOverlays();
  const { act } = useRoomMoves();
  const openProfile = useOpenProfile();
  const safetyActions = useSafetyActions();

  const name = id === me ? 'You' : fullName;
  const speaks = room.speakerIds.includes(id);
  const hosted = room.hostId === me && id !== me;
  const openMicrophone = talking ? 'Speaking' : 'Mic on';
  const standing = [
    id === room.hostId && 'Host',
    speaks && (isAudible(room, id) ? openMicrophone : 'Muted'),
  ]
    .filter(Boolean)
    .join(' · ');

  const openMenu = () =>
    menu(fullName, [
      { label: 'View profile', icon: User, onPress: () => openProfile(id) },
      hosted &&
        isAudible(room, id) && {
          label: 'Mute',
          icon: MicOff,
          onPress: () => act('mute', id),
        },
      speaks &&
        (hosted || id === me) && {
          label: hosted ? 'Move to listeners' : 'Step down',
          icon: ArrowDown,
          onPress: () => act('moveToListeners', id),
        },
      hosted && {
        label: 'Remove from room',
        icon: UserX,
        danger: true,
        onPress: () => act('remove', id),
      },
      ...safetyActions('user', id),
    ]);

  return (
    <Tappable
      aria-label={standing ? `${name}, ${standing}` : name}
      onPress={openMenu}
      style={[styles.seat, speaks && styles.speaker]}
    >
      {speaks ? (
        <RingedAvatar id={id} ring={talking ? 'lit' : 'none'} />
      ) : (
        <MemberAvatar id={id} />
      )}
      <Typography
        variant={speaks ? 'strong' : 'caption'}
        centred
        numberOfLines={1}
      >
        {name}
      </Typography>
      {standing ? (
        <Typography variant="caption" tone={talking ? 'lamp' : 'soft'} centred>
          {standing}
        </Typography>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  seat: {
    width: '25%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
  },
  speaker: { width: '33.3%' },
});
