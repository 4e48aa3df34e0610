import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useOverlays } from '../../../components/overlays';
import { useAction } from '../../../components/useAction';
import { useDevice } from '../../../device/device';
import type { Attachment } from '../../../media/attachment';
import { pickAttachments, type PickRequest } from '../../../media/pick';

type OnPicked = (attachments: Attachment[]) => void;

const titles = {
  photo: 'Add a photo',
  video: 'Add a video',
  any: 'Add a photo or video',
  avatar: 'Profile photo',
};

export function useMediaPicker() {
  const device = useDevice();
  const { menu, tell } = useOverlays();

  const { busy, run } = useAction(
    async (request: PickRequest, onPicked: OnPicked) => {
      const { attachments, refusals } = await pickAttachments(device, request);
      if (refusals.length > 0) {
        tell(refusals.join('\n'));
      }
      if (attachments.length > 0) {
        onPicked(attachments);
      }
    },
  );

  function pick(
    { accept, limit }: Omit<PickRequest, 'source'>,
    onPicked: OnPicked,
  ) {
    const shoot = (shot: PickRequest['accept']) =>
      run({ source: 'camera', accept: shot, limit }, onPicked);
    menu(titles[accept], [
      {
        label: 'Choose from library',
        icon: Images,
        onPress: () => run({ source: 'library', accept, limit }, onPicked),
      },
      accept !== 'video' && {
        label: 'Take a photo',
        icon: Camera,
        onPress: () => shoot(accept === 'any' ? 'photo' : accept),
      },
      (accept === 'video' || accept === 'any') && {
        label: 'Record a video',
        icon: Video,
        onPress: () => shoot('video'),
      },
    ]);
  }

  return { available: device.mediaStore !== null, busy, pick };
}
