import Camera from 'lucide-react-native/icons/camera';
import { newOwnedId } from '@porchlight/domain/ids';
import { Hint } from '../../components/Hint';
import { PillButton } from '../../components/PillButton';
import { ScrollBody } from '../../components/ScrollBody';
import { AttachmentTray } from '../../features/media/components/AttachmentTray';
import { MediaGallery } from '../../features/media/components/MediaGallery';
import { useMediaPicker } from '../../features/media/lib/useMediaPicker';
import { Page } from '../../features/shell/components/Page';
import { previewRef, type Attachment } from '../../media/attachment';
import { useRuntime } from '../../store/hooks';
import { useDraft } from '../../store/useDraft';
import type { ScreenProps } from '../../utils/routes';

export function NewStoryScreen({ navigation }: ScreenProps<'NewStory'>) {
  const { me, sender } = useRuntime();
  const picker = useMediaPicker();
  const { draft, change, clear } = useDraft('story', {
    attachments: [] as Attachment[],
  });
  const keep = (attachments: Attachment[]) => change({ attachments });

  function share() {
    sender.queue({ act: 'story', id: newOwnedId(me) }, draft.attachments);
    clear();
    navigation.goBack();
  }

  return draft.attachments.length > 0 ? (
    <Page
      title="New story"
      actions={<PillButton compact label="Share story" onPress={share} />}
    >
      <ScrollBody>
        <MediaGallery media={draft.attachments.map(previewRef)} />
        <AttachmentTray attachments={draft.attachments} onChange={keep} />
      </ScrollBody>
    </Page>
  ) : (
    <Page title="New story">
      <ScrollBody>
        <Hint
          icon={Camera}
          title="Share a moment"
          text="A photo, or a video of up to 60 seconds. It disappears after 24 hours."
        />
        <PillButton
          label="Choose a photo or video"
          busy={picker.busy}
          onPress={() => picker.pick({ accept: 'any', limit: 1 }, keep)}
        />
      </ScrollBody>
    </Page>
  );
}
