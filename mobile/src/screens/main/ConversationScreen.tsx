import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useOverlays } from '../../components/overlays';
import { RoundButton } from '../../components/RoundButton';
import { Byline } from '../../features/members/components/Byline';
import { MessageBar } from '../../features/messages/components/MessageBar';
import { MessageList } from '../../features/messages/components/MessageList';
import { useConversation } from '../../features/messages/lib/useConversation';
import { useSafetyActions } from '../../features/safety/lib/useSafetyActions';
import { Absent } from '../../features/shell/components/Absent';
import { Page } from '../../features/shell/components/Page';
import { useMember } from '../../store/hooks';
import type { ScreenProps } from '../../utils/routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { peerId } = route.params;
  const peer = useMember(peerId);
  const { lines, paging, denied } = useConversation(peerId);
  const { menu } = useOverlays();
  const safetyActions = useSafetyActions();

  if (denied || peer === null) {
    return (
      <Page>
        <Absent
          loading={false}
          title="This conversation isn’t available"
          text="You can’t exchange messages with this member."
        />
      </Page>
    );
  }
  return (
    <Page
      title={<Byline memberId={peerId} />}
      actions={
        <RoundButton
          label="Conversation options"
          icon={Ellipsis}
          onPress={() => menu('Conversation', safetyActions('user', peerId))}
        />
      }
      footer={<MessageBar peerId={peerId} />}
    >
      <MessageList key={peerId} lines={lines} paging={paging} />
    </Page>
  );
}
