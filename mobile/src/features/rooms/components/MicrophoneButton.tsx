import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { isAudible, type Room } from '@porchlight/domain/rooms';
import { RoundButton } from '../../../components/RoundButton';
import { useAction } from '../../../components/useAction';
import { useMe } from '../../../store/hooks';
import type { Attendance } from '../lib/attendRoom';
import { useRoomDoor } from '../lib/roomDoor';

const moves = {
  Mute: {
    icon: Mic,
    look: 'lamp',
    speaks: false,
    run: (here: Attendance) => here.mute(),
  },
  Unmute: {
    icon: MicOff,
    look: 'danger',
    speaks: true,
    run: (here: Attendance) => here.unmute(),
  },
  'Speak again': {
    icon: Hand,
    look: 'quiet',
    speaks: true,
    run: (here: Attendance) => here.act('approve'),
  },
  'Raise hand': {
    icon: Hand,
    look: 'quiet',
    speaks: true,
    run: (here: Attendance) => here.act('raiseHand'),
  },
  'Lower hand': {
    icon: Hand,
    look: 'lamp',
    speaks: false,
    run: (here: Attendance) => here.act('lowerHand'),
  },
} as const;

function nextMove(room: Room, me: string): keyof typeof moves {
  if (room.speakerIds.includes(me)) {
    return isAudible(room, me) ? 'Mute' : 'Unmute';
  }
  if (room.hostId === me) {
    return 'Speak again';
  }
  return room.raisedHands.includes(me) ? 'Lower hand' : 'Raise hand';
}

type MicrophoneButtonProps = {
  room: Room;
  large?: boolean;
  askPermission(): Promise<boolean>;
};

export function MicrophoneButton({
  room,
  large,
  askPermission,
}: MicrophoneButtonProps) {
  const door = useRoomDoor();
  const label = nextMove(room, useMe());
  const { speaks, run, ...look } = moves[label];

  const move = useAction(async () => {
    const here = door.inside();
    if (here && (!speaks || (await askPermission()))) {
      await run(here);
    }
  });

  return (
    <RoundButton
      label={label}
      large={large}
      disabled={move.busy && speaks}
      onPress={move.run}
      {...look}
    />
  );
}
