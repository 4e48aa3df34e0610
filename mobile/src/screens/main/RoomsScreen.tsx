import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import { liveRooms } from '../../api/rooms';
import { Hint } from '../../components/Hint';
import { useOverlays } from '../../components/overlays';
import { PagedList } from '../../components/PagedList';
import { PillButton } from '../../components/PillButton';
import { Typography } from '../../components/Typography';
import { RoomCard } from '../../features/rooms/components/RoomCard';
import { StartRoomSheet } from '../../features/rooms/components/StartRoomSheet';
import { useRoomMoves } from '../../features/rooms/lib/useRoomMoves';
import {
  TabPage,
  useTabListPadding,
} from '../../features/shell/components/TabPage';
import { useList } from '../../store/useList';
import { arrange } from '../../theme/arrange';

const renderRoom = ({ item }: { item: string }) => <RoomCard id={item} />;

export function RoomsScreen() {
  const { ids, paging } = useList(liveRooms);
  const { present } = useOverlays();
  const { join, leave } = useRoomMoves();

  const start = {
    label: 'Start room',
    onPress: async () =>
      (await leave()) &&
      present(close => <StartRoomSheet onStarted={join} onClose={close} />),
  };

  return (
    <TabPage title="Rooms" create={null}>
      <PagedList
        shape="cards"
        data={ids}
        paging={paging}
        keyExtractor={String}
        renderItem={renderRoom}
        contentContainerStyle={useTabListPadding()}
        header={
          ids.length > 0 ? (
            <View style={[arrange.listed, arrange.stack]}>
              <PillButton look="wash" icon={Mic} {...start} />
              <Typography variant="caption" tone="soft" centred>
                You join as a listener. Your phone may ask for the microphone,
                but it stays off until you unmute.
              </Typography>
            </View>
          ) : null
        }
        empty={
          <Hint
            icon={AudioLines}
            title="Nobody is live"
            text="Open a room and talk with whoever drops by."
            action={start}
          />
        }
      />
    </TabPage>
  );
}
