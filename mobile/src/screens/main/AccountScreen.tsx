import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import { Linking, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionLabel } from '../../components/SectionLabel';
import { useCommunity } from '../../config/community';
import { DeleteAccountSheet } from '../../features/account/components/DeleteAccountSheet';
import { useShowPolicy } from '../../features/account/lib/useShowPolicy';
import { useSignOut } from '../../features/account/lib/useSignOut';
import { useRoomDoor } from '../../features/rooms/lib/roomDoor';
import { useRoomMoves } from '../../features/rooms/lib/useRoomMoves';
import { Page } from '../../features/shell/components/Page';
import { useStored } from '../../store/hooks';
import type { ScreenProps } from '../../utils/routes';

export function AccountScreen({ navigation }: ScreenProps<'Settings'>) {
  const { contactEmail } = useCommunity();
  const { present, tellFailure } = useOverlays();
  const email = useStored(state => state.account.identity?.email);
  const showPolicy = useShowPolicy();
  const signOut = useSignOut();
  const door = useRoomDoor();
  const { leave } = useRoomMoves();
  const leaveAndSignOut = async () =>
    (await leave()) && door.left().then(signOut);

  const askToDelete = () =>
    present(close => <DeleteAccountSheet onClose={close} />);

  return (
    <Page title="Settings">
      <ScrollBody>
        <View>
          <SectionLabel>Safety</SectionLabel>
          <ListRow
            icon={Ban}
            title="Blocked members"
            onPress={() => navigation.navigate('Blocked')}
          />
          <ListRow
            icon={KeyRound}
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </View>
        <View>
          <SectionLabel>This community</SectionLabel>
          <ListRow
            icon={ScrollText}
            title="Community rules"
            onPress={() => showPolicy('rules')}
          />
          <ListRow
            icon={Lock}
            title="Privacy notice"
            onPress={() => showPolicy('privacy')}
          />
          <ListRow
            icon={Mail}
            title="Contact the operator"
            detail={contactEmail}
            onPress={() =>
              Linking.openURL(`mailto:${contactEmail}`).catch(tellFailure)
            }
          />
        </View>
        <View>
          <SectionLabel>Account</SectionLabel>
          <ListRow
            icon={LogOut}
            title="Sign out"
            detail={email}
            onPress={leaveAndSignOut}
          />
          <ListRow
            danger
            icon={Trash}
            title="Delete my account"
            onPress={askToDelete}
          />
        </View>
      </ScrollBody>
    </Page>
  );
}
