import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';
import { useOverlays } from '../../../components/overlays';
import { PillButton } from '../../../components/PillButton';
import { RoundButton } from '../../../components/RoundButton';
import { useStored } from '../../../store/hooks';
import { selectCommentCount } from '../../../store/marks';
import { arrange } from '../../../theme/arrange';
import { useRoutes } from '../../../utils/routes';
import { compactCount, counted } from '../../../utils/wording';
import { PeoplePicker } from '../../sharing/components/PeoplePicker';
import { useSendMessage } from '../../sharing/lib/useSendMessage';
import { LikeButton } from './LikeButton';

export function PostActions({ postId }: { postId: string }) {
  const { navigate } = useRoutes();
  const { present, tell } = useOverlays();
  const sendMessage = useSendMessage();
  const commentCount = useStored(state => selectCommentCount(state, postId));

  function sendTo(peerId: string) {
    sendMessage(peerId, { sharedPostId: postId });
    tell('Shared in a message.', {
      label: 'Open',
      onPress: () => navigate('Conversation', { peerId }),
    });
  }

  const choosePeer = () =>
    present(close => (
      <PeoplePicker title="Share with" onPick={sendTo} onClose={close} />
    ));

  return (
    <View style={arrange.wrap}>
      <LikeButton postId={postId} />
      <PillButton
        compact
        look="quiet"
        icon={MessageCircle}
        label={compactCount(commentCount)}
        aria-label={`Comment, ${counted(commentCount, 'comment')}`}
        onPress={() => navigate('Post', { postId })}
      />
      <RoundButton
        label="Share in a message"
        icon={Send}
        onPress={choosePeer}
      />
    </View>
  );
}
