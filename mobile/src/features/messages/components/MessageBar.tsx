import ImageIcon from 'lucide-react-native/icons/image';
import { limits } from '@porchlight/domain/limits';
import { RoundButton } from '../../../components/RoundButton';
import { WritingBar } from '../../../components/WritingBar';
import type { Attachment } from '../../../media/attachment';
import { useDraft } from '../../../store/useDraft';
import { AttachmentTray } from '../../media/components/AttachmentTray';
import { useMediaPicker } from '../../media/lib/useMediaPicker';
import { useSendMessage } from '../../sharing/lib/useSendMessage';

const blank = { text: '', attachments: [] as Attachment[] };

export function MessageBar({ peerId }: { peerId: string }) {
  const { draft, latest, change, clear } = useDraft(`message/${peerId}`, blank);
  const picker = useMediaPicker();
  const sendMessage = useSendMessage();
  const { attachments } = draft;
  const room = limits.photosPerPost - attachments.length;

  // A message holds one photo, so the words go with the last.
  function send(text: string) {
    attachments
      .slice(0, -1)
      .forEach(photo => sendMessage(peerId, { attachments: [photo] }));
    sendMessage(peerId, { text, attachments: attachments.slice(-1) });
    clear();
  }

  const addPhotos = () =>
    picker.pick({ accept: 'photo', limit: room }, picked =>
      change({ attachments: [...latest().attachments, ...picked] }),
    );

  return (
    <WritingBar
      label="Message"
      limit={limits.message}
      value={draft.text}
      hasExtra={attachments.length > 0}
      onChangeText={text => change({ text })}
      onSend={send}
      above={
        attachments.length > 0 && (
          <AttachmentTray
            attachments={attachments}
            onChange={next => change({ attachments: next })}
          />
        )
      }
      leading={
        picker.available && (
          <RoundButton
            label="Add photos"
            icon={ImageIcon}
            disabled={picker.busy || room === 0}
            onPress={addPhotos}
          />
        )
      }
    />
  );
}
