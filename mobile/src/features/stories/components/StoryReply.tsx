import { Keyboard } from 'react-native';
import { limits } from '@porchlight/domain/limits';
import { useOverlays } from '../../../components/overlays';
import { WritingBar } from '../../../components/WritingBar';
import { useDraft } from '../../../store/useDraft';
import { useSendMessage } from '../../sharing/lib/useSendMessage';

const LEAD = 'About your story: ';

type StoryReplyProps = {
  authorId: string;
  onTypingChange(typing: boolean): void;
};

export function StoryReply({ authorId, onTypingChange }: StoryReplyProps) {
  const { draft, change, clear } = useDraft(`storyReply/${authorId}`, {
    text: '',
  });
  const { tell } = useOverlays();
  const sendMessage = useSendMessage();

  function send(text: string) {
    sendMessage(authorId, { text: LEAD + text });
    clear();
    Keyboard.dismiss();
    tell('Your reply is in Messages.');
  }

  return (
    <WritingBar
      label="Reply by message"
      limit={limits.message - LEAD.length}
      value={draft.text}
      onChangeText={text => change({ text })}
      onFocus={() => onTypingChange(true)}
      onBlur={() => onTypingChange(false)}
      onSend={send}
    />
  );
}
