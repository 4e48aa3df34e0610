import { newAddressedId } from '@porchlight/domain/ids';
import type { Attachment } from '../../../media/attachment';
import { useRuntime } from '../../../store/hooks';

type Outgoing = {
  text?: string;
  sharedPostId?: string | null;
  attachments?: Attachment[];
};

export function useSendMessage() {
  const { me, sender } = useRuntime();
  return (
    peerId: string,
    { text = '', sharedPostId = null, attachments }: Outgoing,
  ) =>
    sender.queue(
      { act: 'message', id: newAddressedId(me, peerId), text, sharedPostId },
      attachments,
    );
}
