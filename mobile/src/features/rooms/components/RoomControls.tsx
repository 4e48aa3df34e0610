import Hand from 'lucide-react-native/icons/hand';
import MicOff from 'lucide-react-native/icons/mic-off';
import { StyleSheet, View } from 'react-native';
import { reactions, reactionSchema, type Room } from '@porchlight/domain/rooms';
import { Notice } from '../../../components/Notice';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useMe } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { SettingsPrompt } from '../../permissions/components/SettingsPrompt';
import { usePermission } from '../../permissions/lib/usePermission';
import { useRoomDoor } from '../lib/roomDoor';
import { FloatingReactions } from './FloatingReactions';
import { MicrophoneButton } from './MicrophoneButton';

export function RoomControls({ room }: { room: Room }) {
  const me = useMe();
  const door = useRoomDoor();
  const microphone = usePermission('microphone');

  return (
    <View style={styles.controls}>
      {microphone.refused && (
        <SettingsPrompt text="You can listen. To speak, let Porchlight use your microphone in Settings." />
      )}
      {!microphone.refused && room.mutedIds.includes(me) && (
        <Notice
          tone="muted"
          icon={MicOff}
          text="You’re a speaker, and muted. Tap the microphone to talk."
        />
      )}
      {room.raisedHands.includes(me) && (
        <Notice
          tone="lamp"
          icon={Hand}
          text="Your hand is up. The host decides who speaks."
        />
      )}
      <View style={arrange.row}>
        <View style={styles.reactions}>
          {reactionSchema.options.map(reaction => (
            <Tappable
              key={reaction}
              aria-label={`React with ${reaction}`}
              onPress={() => door.inside()?.react(reaction)}
              style={[arrange.fill, arrange.centre]}
            >
              <Typography variant="title" allowFontScaling={false}>
                {reactions[reaction]}
              </Typography>
            </Tappable>
          ))}
          <FloatingReactions />
        </View>
        <MicrophoneButton
          large
          room={room}
          askPermission={microphone.request}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, padding: space.md },
  reactions: {
    flex: 1,
    flexDirection: 'row',
    height: sizes.field + space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
});
