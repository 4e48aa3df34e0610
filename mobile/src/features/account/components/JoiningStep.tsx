import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Frame } from '../../../components/Frame';
import { useOverlays } from '../../../components/overlays';
import { PillButton } from '../../../components/PillButton';
import { RoundButton } from '../../../components/RoundButton';
import { ScrollBody } from '../../../components/ScrollBody';
import { Typography } from '../../../components/Typography';
import { useSignOut } from '../lib/useSignOut';
import { DeleteAccountSheet } from './DeleteAccountSheet';

type JoiningStepProps = {
  number?: number;
  title: string;
  text: string;
  children?: ReactNode;
};

/** A step between signing up and the feed. Each has a way out. */
export function JoiningStep({
  number,
  title,
  text,
  children,
}: JoiningStepProps) {
  const signOut = useSignOut();
  const { menu, present } = useOverlays();

  const showMore = () =>
    menu('Account', [
      {
        label: 'Delete my account',
        icon: Trash,
        danger: true,
        onPress: () => present(close => <DeleteAccountSheet onClose={close} />),
      },
    ]);

  return (
    <Frame
      leading={null}
      title={
        number && (
          <Typography variant="overline" tone="lamp">
            Step {number} of 3
          </Typography>
        )
      }
      actions={
        <>
          <PillButton compact look="quiet" label="Sign out" onPress={signOut} />
          <RoundButton label="More" icon={Ellipsis} onPress={showMore} />
        </>
      }
    >
      <ScrollBody>
        <Typography role="heading" variant="display">
          {title}
        </Typography>
        <Typography tone="muted">{text}</Typography>
        {children}
      </ScrollBody>
    </Frame>
  );
}
