import { useState } from 'react';
import { newOwnedId } from '@porchlight/domain/ids';
import { wordingSchema } from '@porchlight/domain/posts';
import { Choices } from '../../components/Choices';
import { Notice } from '../../components/Notice';
import { useOverlays } from '../../components/overlays';
import { PillButton } from '../../components/PillButton';
import { ScrollBody } from '../../components/ScrollBody';
import { useDevice } from '../../device/device';
import { PicturesField } from '../../features/composer/components/PicturesField';
import { WordingFields } from '../../features/composer/components/WordingFields';
import {
  blankPost,
  checkClip,
  clipLimits,
  formats,
  isClip,
  postedPart,
} from '../../features/composer/lib/postDraft';
import { useMediaPicker } from '../../features/media/lib/useMediaPicker';
import { Page } from '../../features/shell/components/Page';
import { VoiceRecorder } from '../../features/voice/components/VoiceRecorder';
import { releaseAttachment } from '../../media/upload';
import { useRuntime } from '../../store/hooks';
import { useDraft } from '../../store/useDraft';
import { useDraftForm } from '../../store/useDraftForm';
import type { ScreenProps } from '../../utils/routes';

export function ComposerScreen({ navigation }: ScreenProps<'Composer'>) {
  const { me, sender } = useRuntime();
  const device = useDevice();
  const { confirm } = useOverlays();
  const picker = useMediaPicker();
  const [recording, setRecording] = useState(false);
  const { draft, latest, change, clear } = useDraft('post/media', blankPost);
  const { kind, media } = postedPart(draft);
  const limitSec = clipLimits[draft.format];

  const form = useDraftForm('post/words', {
    schema: wordingSchema(kind),
    initial: { title: '', text: '' },
    onSubmit(wording) {
      checkClip(draft);
      sender.queue(
        {
          act: 'post',
          id: newOwnedId(me),
          post: { ...wording, kind, meetup: null },
        },
        media,
      );
      change({
        ...blankPost,
        attachments: draft.attachments.filter(each => !media.includes(each)),
      });
      navigation.goBack();
    },
  });

  async function discard() {
    if (
      await confirm({
        title: 'Discard this draft?',
        text: 'Its text, photos and recording will be deleted.',
        confirmLabel: 'Discard',
      })
    ) {
      form.forget();
      clear();
      navigation.goBack();
      await Promise.all(
        draft.attachments.map(each => releaseAttachment(device, each)),
      );
    }
  }

  return (
    <Page
      title="New post"
      actions={
        <PillButton
          compact
          label="Publish"
          disabled={recording || picker.busy}
          onPress={form.submit}
        />
      }
    >
      <ScrollBody>
        <Choices
          label="Kind of post"
          options={formats.filter(
            ({ value }) => picker.available || !clipLimits[value],
          )}
          value={draft.format}
          onChange={format => change({ format })}
        />
        <Notice text={form.failure} />
        {limitSec && (
          <VoiceRecorder
            limitSec={limitSec}
            clip={media[0] ?? null}
            onBusyChange={setRecording}
            onChange={clip =>
              change({
                attachments: latest()
                  .attachments.filter(each => !isClip(each))
                  .concat(clip ?? []),
              })
            }
          />
        )}
        <WordingFields control={form.control} kind={kind} />
        {draft.format === 'post' && picker.available && (
          <PicturesField
            picker={picker}
            attachments={media}
            onAdd={picked =>
              change({ attachments: [...latest().attachments, ...picked] })
            }
            onChange={pictures =>
              change({
                attachments: [
                  ...pictures,
                  ...latest().attachments.filter(isClip),
                ],
              })
            }
          />
        )}
        {(draft.attachments.length > 0 ||
          form.watch(['title', 'text']).some(Boolean)) && (
          <PillButton
            look="bare"
            label="Discard draft"
            disabled={recording}
            onPress={discard}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
