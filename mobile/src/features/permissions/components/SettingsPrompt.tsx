import Settings from 'lucide-react-native/icons/settings';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { useAction } from '../../../components/useAction';
import { useDevice } from '../../../device/device';

type SettingsPromptProps = { text: string };

/** Says what a refused permission is for, and leads to where it can be given. */
export function SettingsPrompt({ text }: SettingsPromptProps) {
  const { permissions } = useDevice();
  const open = useAction(() => permissions.openSettings());
  return (
    <Notice text={text} tone="lamp" icon={Settings}>
      <PillButton label="Open Settings" compact onPress={open.run} />
    </Notice>
  );
}
