import Copy from 'lucide-react-native/icons/copy';
import LinkIcon from 'lucide-react-native/icons/link';
import { useOverlays } from '../../../components/overlays';
import { useDevice } from '../../../device/device';
import { linkTo, type Link } from '../../../utils/links';

export function useCopyActions() {
  const device = useDevice();
  const { tell } = useOverlays();

  const copying = (text: string) => () => {
    device.copyText(text);
    tell('Copied.');
  };

  return {
    copyText: (text: string) =>
      text !== '' && { label: 'Copy text', icon: Copy, onPress: copying(text) },
    copyLink: (link: Link) => ({
      label: 'Copy link',
      icon: LinkIcon,
      onPress: copying(linkTo(link)),
    }),
  };
}
