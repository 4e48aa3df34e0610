import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { PillButton } from '../../../components/PillButton';
import { useDevice } from '../../../device/device';
import { previewRef, type Attachment } from '../../../media/attachment';
import { releaseAttachment } from '../../../media/upload';
import { useMe } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { useMediaPicker } from '../../media/lib/useMediaPicker';
import { useMediaUri } from '../../media/lib/useMediaUri';

export const sameAvatar = {
  attachments: [] as Attachment[],
  removesAvatar: false,
};

type AvatarPickerProps = {
  name: string;
  currentUrl?: string | null;
  choice: typeof sameAvatar;
  onChange(choice: typeof sameAvatar): void;
};

export function AvatarPicker({
  name,
  currentUrl,
  choice,
  onChange,
}: AvatarPickerProps) {
  const device = useDevice();
  const picker = useMediaPicker();
  const [picked] = choice.attachments;
  const keptUrl = choice.removesAvatar ? null : currentUrl;
  const url = picked ? previewRef(picked).url : keptUrl;

  async function choose(attachments: Attachment[]) {
    onChange({ attachments, removesAvatar: attachments.length === 0 });
    await (picked && releaseAttachment(device, picked));
  }

  return (
    <View style={arrange.wrap}>
      <Avatar seed={useMe()} name={name} uri={useMediaUri(url)} size="huge" />
      {picker.available && (
        <PillButton
          compact
          look="quiet"
          label={url ? 'Change photo' : 'Add a photo'}
          busy={picker.busy}
          onPress={() => picker.pick({ accept: 'avatar', limit: 1 }, choose)}
        />
      )}
      {url ? (
        <PillButton
          compact
          look="bare"
          label="Remove photo"
          onPress={() => choose([])}
        />
      ) : null}
    </View>
  );
}
