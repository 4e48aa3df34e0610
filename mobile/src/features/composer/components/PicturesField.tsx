import ImagePlus from 'lucide-react-native/icons/image-plus';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { limits } from '@porchlight/domain/limits';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import type { Attachment } from '../../../media/attachment';
import { arrange } from '../../../theme/arrange';
import { AttachmentTray } from '../../media/components/AttachmentTray';
import type { useMediaPicker } from '../../media/lib/useMediaPicker';

type PicturesFieldProps = {
  picker: ReturnType<typeof useMediaPicker>;
  attachments: Attachment[];
  onAdd(attachments: Attachment[]): void;
  onChange(attachments: Attachment[]): void;
};

export function PicturesField({
  picker: { busy, pick },
  attachments,
  onAdd,
  onChange,
}: PicturesFieldProps) {
  const room =
    attachments[0]?.type === 'video'
      ? 0
      : limits.photosPerPost - attachments.length;

  return (
    <View style={arrange.stack}>
      {attachments.length > 0 && (
        <AttachmentTray attachments={attachments} onChange={onChange} />
      )}
      <View style={arrange.wrap}>
        <PillButton
          compact
          look="quiet"
          icon={ImagePlus}
          label="Add photos"
          disabled={busy || room === 0}
          onPress={() => pick({ accept: 'photo', limit: room }, onAdd)}
        />
        <PillButton
          compact
          look="quiet"
          icon={Video}
          label="Add a video"
          disabled={busy || attachments.length > 0}
          onPress={() => pick({ accept: 'video', limit: 1 }, onAdd)}
        />
      </View>
      <Typography variant="caption" tone="soft">
        {busy
          ? 'Getting it ready…'
          : `Up to ${limits.photosPerPost} photos, or one video of up to ${limits.videoSec} seconds. Location is removed.`}
      </Typography>
    </View>
  );
}
