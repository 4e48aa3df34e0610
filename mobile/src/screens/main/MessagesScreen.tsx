import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { Hint } from '../../components/Hint';
import { useOverlays } from '../../components/overlays';
import { PagedList } from '../../components/PagedList';
import { InboxRow } from '../../features/messages/components/InboxRow';
import { useInbox } from '../../features/messages/lib/useInbox';
import { PeoplePicker } from '../../features/sharing/components/PeoplePicker';
import {
  TabPage,
  useTabListPadding,
} from '../../features/shell/components/TabPage';
import { useRoutes } from '../../utils/routes';

const renderRow = ({ item }: { item: string }) => <InboxRow peerId={item} />;

export function MessagesScreen() {
  const { navigate } = useRoutes();
  const { present } = useOverlays();
  const { peerIds, paging } = useInbox();

  const choosePeer = () =>
    present(close => (
      <PeoplePicker
        title="New message"
        onPick={peerId => navigate('Conversation', { peerId })}
        onClose={close}
      />
    ));

  return (
    <TabPage
      title="Messages"
      create={{ label: 'New message', icon: SquarePen, onPress: choosePeer }}
    >
      <PagedList
        shape="rows"
        data={peerIds}
        paging={paging}
        keyExtractor={String}
        renderItem={renderRow}
        contentContainerStyle={useTabListPadding()}
        empty={
          <Hint
            icon={MessageCircle}
            title="No messages yet"
            text="Conversations are private between the two of you."
            action={{ label: 'Start a conversation', onPress: choosePeer }}
          />
        }
      />
    </TabPage>
  );
}
